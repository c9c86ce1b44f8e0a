import type { FastifyInstance } from 'fastify';

import type { Api } from '@unbolt/data/api';

import { serveAttachments } from './features/attachments/serveAttachments';
import { accountHandlers } from './features/auth/accountHandlers';
import { authHandlers } from './features/auth/handlers';
import { buyerChatHandlers } from './features/buyerChat/handlers';
import { serveBuyerChat } from './features/buyerChat/serveBuyerChat';
import { serveRecordings } from './features/calls/serveRecordings';
import { serveGateway } from './features/channels/serveGateway';
import { serveFeeds } from './features/feeds/serveFeeds';
import { memberHandlers } from './features/members/handlers';
import { servePhotos } from './features/photos/servePhotos';
import { setupHandlers } from './features/setup/handlers';
import { kitPhotos } from './features/storefront/catalogue';
import { shopHandlers } from './features/storefront/handlers';
import { serveShopPages } from './features/storefront/servePages';
import type { HandlersFor } from './http/Handlers';
import type { Services } from './Services';

export const handlers: HandlersFor<Api> = {
  ...accountHandlers,
  ...authHandlers,
  ...buyerChatHandlers,
  ...memberHandlers,
  ...setupHandlers,
  ...shopHandlers,
};

/** What lies outside the JSON contract: files behind signed links, and outside protocols. */
export const endpoints: ((app: FastifyInstance, services: Services) => void)[] =
  [
    serveAttachments,
    serveFeeds,
    serveGateway,
    serveBuyerChat,
    serveShopPages,
    kitPhotos.serve,
    servePhotos,
    serveRecordings,
  ];
