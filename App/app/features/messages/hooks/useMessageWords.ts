import { useTranslation } from 'react-i18next';

import type { TFunction } from 'i18next';

import type { Message } from '@unbolt/data/chats/schema';

type Quote = NonNullable<Message['quote']>;

export function messageWords(t: TFunction) {
  /** A deal's own line is stored with the bare number first, so that each reader gets it in their language. */
  function textOf({ text, dealStep, deals: [deal] }: Message): string {
    if (!dealStep || !deal) return text;
    const { status, isBack } = dealStep;
    const step = t(isBack ? 'messages.stepBack' : `messages.step.${status}`, {
      number: deal.number,
      status: t(`deals.status.${status}`),
    });
    return text.replace(/.*/, step);
  }

  const inOneLine = ({ text, attachmentType }: Omit<Quote, 'authorName'>) =>
    [attachmentType && t(`attachments.types.${attachmentType}`)]
      .concat(text.split('\n'))
      .filter(Boolean)
      .join(' · ');

  const previewOf = (message: Message) =>
    inOneLine({
      text: textOf(message),
      attachmentType: message.attachments[0]?.type ?? null,
    });

  return { textOf, inOneLine, previewOf };
}

export const useMessageWords = () => messageWords(useTranslation().t);
