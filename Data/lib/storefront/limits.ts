// Apart from the schemas, so that the public pages can use them without zod.

export const requestLengths = { name: 100, contact: 200, comment: 2000 };

export const MAX_SEARCH_LENGTH = 80;
