import { sql, type SqlBool } from 'kysely';

import type { ParsedInput } from '@unbolt/data/api';
import {
  MAX_BUYER_PHOTO_BYTES,
  MAX_BUYER_PHOTO_MB,
} from '@unbolt/data/buyerChat/limits';
import type { buyerChatRoutes } from '@unbolt/data/buyerChat/routes';
import { buyerMessageOf } from '@unbolt/data/buyerChat/schema';
import { receiveMessage } from '@unbolt/data/channels/receive';
import type { Message } from '@unbolt/data/chats/schema';
import { refuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { phoneAndEmail } from '@unbolt/data/storefront/schema';

import { bytesOf } from '../../bytesOf';
import { boundedBody } from '../../http/boundedBody';
import type { Exchange, HandlersFor } from '../../http/Handlers';
import { limitSending } from '../../http/visitorLimit';
import { picturesOf, storeAttachment } from '../attachments/storeAttachment';
import { enterChat, newSecret, remember, secretOf } from './buyers';

const hourly = (of: string, perVisitor: number, perCompany: number) => ({
  of,
  minutes: 60,
  perVisitor,
  perCompany,
});

const paces = {
  chats: hourly('buyer chats', 10, 300),
  messages: hourly('buyer messages', 120, 3000),
  photos: hourly('buyer photos', 30, 300),
};

/** `prepare` runs only for a message that is neither a repeat nor past a limit. */
async function takeIn(
  exchange: Exchange,
  { slug, key, name, contact = '' }: ParsedInput<'sendBuyerPhoto'>,
  prepare: (
    companyId: string,
  ) => Promise<Pick<Message, 'text' | 'attachments'>>,
) {
  const { data, externalId, messages } = await enterChat(exchange, slug);
  const sent = await messages?.where('externalId', '=', key).executeTakeFirst();
  if (sent) return buyerMessageOf(slug, sent);

  const { companyId } = data;
  if (!messages) await limitSending(exchange, companyId, paces.chats);
  await limitSending(exchange, companyId, paces.messages);
  const content = await prepare(companyId);
  const { message } = await exchange.writePath.transactFor(companyId, work =>
    receiveMessage(
      work,
      {
        kind: 'customer',
        channelId: null,
        externalId,
        contact: { name, ...phoneAndEmail(contact) },
      },
      { externalId: key, ...content },
    ),
  );
  return buyerMessageOf(slug, message);
}

export const buyerChatHandlers: HandlersFor<typeof buyerChatRoutes> = {
  async listBuyerMessages(exchange, { slug, limit, cursor }) {
    const secret = secretOf(exchange.request) ?? newSecret();
    const { messages } = await enterChat(exchange, slug, secret);
    remember(exchange, secret);
    if (!messages) return { data: [], nextCursor: null };

    const placeOf = (id: string) =>
      messages.clearSelect().select(['createdAt', 'id']).where('id', '=', id);
    const found = await (
      cursor
        ? messages.where(sql<SqlBool>`("createdAt", id) <= ${placeOf(cursor)}`)
        : messages
    )
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute();
    return {
      data: found.slice(0, limit).map(each => buyerMessageOf(slug, each)),
      nextCursor: found[limit]?.id ?? null,
    };
  },

  sendBuyerMessage: (exchange, { text, ...sending }) =>
    takeIn(exchange, sending, async () => ({ text, attachments: [] })),

  sendBuyerPhoto: (exchange, sending) =>
    takeIn(exchange, sending, async companyId => {
      const { headers, raw } = exchange.request;
      if (Number(headers['content-length']) > MAX_BUYER_PHOTO_BYTES) {
        refuse('photo_too_large', { limit: MAX_BUYER_PHOTO_MB });
      }
      await limitSending(exchange, companyId, paces.photos);
      // Refused unless it is a photo: a stranger's other files are never kept.
      const { display } = await picturesOf(
        await bytesOf(boundedBody(raw, MAX_BUYER_PHOTO_BYTES)),
      );
      const photo = await storeAttachment(exchange.media, companyId, {
        id: newId(),
        name: 'photo.jpg',
        content: display,
      });
      return { text: '', attachments: [photo] };
    }),
};
