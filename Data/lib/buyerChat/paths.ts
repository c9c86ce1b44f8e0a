/** Server-sent events: one for each change of the buyer's chat, with no content. */
export const chatEventsPath = (slug: string) =>
  `/api/shops/${slug}/chat/events`;

export const chatFilePath = (
  slug: string,
  messageId: string,
  fileId: string,
  variant: string,
) => `/api/shops/${slug}/chat/files/${messageId}/${fileId}/${variant}`;
