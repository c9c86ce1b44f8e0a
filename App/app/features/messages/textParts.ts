import { dealNumbersIn } from '@unbolt/data/chats/dealNumbers';
import type { Chat, Message } from '@unbolt/data/chats/schema';

export interface TextPart {
  text: string;
  url?: string;
  dealId?: string;
}

const WEB_ADDRESS = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)"'»])/;

/** Cuts a text at its web addresses and at the numbers of these deals. */
export function textParts(
  text: string,
  chat: Pick<Chat, 'kind' | 'circle'>,
  deals: Message['deals'],
): TextPart[] {
  return text.split(WEB_ADDRESS).flatMap((piece, index) => {
    if (index % 2 === 1) return { text: piece, url: piece };
    const parts: TextPart[] = [];
    let done = 0;
    for (const { number, start, end } of dealNumbersIn(piece, chat)) {
      const dealId = deals.find(deal => deal.number === number)?.id;
      if (!dealId) continue;
      parts.push(
        { text: piece.slice(done, start) },
        { text: piece.slice(start, end), dealId },
      );
      done = end;
    }
    return [...parts, { text: piece.slice(done) }].filter(part => part.text);
  });
}
