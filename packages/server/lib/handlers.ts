import type { FastifyInstance } from 'fastify';

import type { Api } from '@unbolt/data/api';

import { serveAttachments } from './features/attachments/serveAttachments';
import { authHandlers } from './features/auth/handlers';
import { servePhotos } from './features/photos/servePhotos';
import type { HandlersFor } from './http/Handlers';
import type { Services } from './Services';

export const handlers: HandlersFor<Api> = {
  ...authHandlers,
};

/** What lies outside the JSON contract: files behind signed links, and outside protocols. */
export const endpoints: ((app: FastifyInstance, services: Services) => void)[] =
  [serveAttachments, servePhotos];
