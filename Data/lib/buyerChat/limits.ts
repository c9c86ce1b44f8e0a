// Apart from the schemas, so that the public pages can use them without zod.

export const MAX_BUYER_TEXT = 2000;
export const MAX_BUYER_PHOTO_MB = 15;
export const MAX_BUYER_PHOTO_BYTES = MAX_BUYER_PHOTO_MB * 1024 * 1024;
