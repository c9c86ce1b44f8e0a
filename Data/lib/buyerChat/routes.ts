import { requiredText, text } from '../fields';
import { pageOf, route } from '../route';
import { requestLengths } from '../storefront/limits';
import { contact } from '../storefront/schema';
import { attemptKey, publicPaging } from '../storefront/shopRoutes';
import { slug } from '../storefront/site';
import { MAX_BUYER_PHOTO_BYTES, MAX_BUYER_TEXT } from './limits';
import { buyerMessageSchema } from './schema';

const sending = {
  slug,
  key: attemptKey,
  name: text(requestLengths.name).default(''),
  contact: contact.optional(),
};

/** A buyer is known by the cookie that the first of these sets. */
export const buyerChatRoutes = {
  listBuyerMessages: route({
    method: 'GET',
    path: '/shops/:slug/chat/messages',
    summary: "A buyer's own chat with a company, newest first",
    access: 'anyone',
    input: { slug, ...publicPaging(50) },
    reply: pageOf(buyerMessageSchema),
  }),
  sendBuyerMessage: route({
    method: 'PUT',
    path: '/shops/:slug/chat/messages/:key',
    summary: 'Write to a company, as a buyer',
    access: 'anyone',
    input: { ...sending, text: requiredText(MAX_BUYER_TEXT) },
    reply: buyerMessageSchema,
  }),
  sendBuyerPhoto: {
    ...route({
      method: 'PUT',
      path: '/shops/:slug/chat/photos/:key',
      summary: 'Send a company a JPEG, PNG or WebP photo, as a buyer',
      access: 'anyone',
      input: sending,
      reply: buyerMessageSchema,
    }),
    maxBytes: MAX_BUYER_PHOTO_BYTES,
  },
};
