export const fileVariants = ['content', 'thumbnail'] as const;
export type FileVariant = (typeof fileVariants)[number];

export const ATTACHMENT_PATH = '/api/files/:chatId/:messageId/:id/:variant';

/** From the server's origin, with the grant of the message's chat. It needs no header. */
export const attachmentUrl = (
  grant: string,
  message: { id: string; chatId: string },
  fileId: string,
  variant: FileVariant = 'content',
) =>
  `/api/files/${message.chatId}/${message.id}/${fileId}/${variant}?grant=${encodeURIComponent(grant)}`;
