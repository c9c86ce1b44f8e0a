import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from './Clock';
import type { Database } from './database/connect';
import type { Notifications } from './database/Notifications';
import type { Gatekeeper } from './features/auth/Gatekeeper';
import type { Sessions } from './features/auth/Sessions';
import type { MediaGrants } from './media/MediaGrants';
import type { MediaStore } from './media/MediaStore';
import type { Outbound } from './Outbound';
import type { WritePath } from './write/WritePath';

/** What one server process has, for the handlers and jobs that need more than a company's rows. */
export interface Services {
  database: Database;
  notifications: Notifications;
  clock: Clock;
  media: MediaStore;
  grants: MediaGrants;
  outbound: Outbound;
  writePath: WritePath;
  sessions: Sessions;
  gatekeeper: Gatekeeper;
  secretKey: string;
  /** The address that users open, with no slash at its end. */
  publicUrl(): string;
  importThread?: URL;
  log: FastifyBaseLogger;
}
