import type { Message } from './schema';

const QUOTE_LENGTH = 200;

/** What a reply keeps of the message that it answers. */
export const quoting = ({ id, authorName, text, attachments }: Message) => ({
  replyToId: id,
  quote: {
    authorName,
    text: Array.from(text).slice(0, QUOTE_LENGTH).join(''),
    attachmentType: attachments[0]?.type ?? null,
  },
});
