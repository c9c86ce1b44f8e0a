import type { Api } from '@unbolt/data/api';

import { attachmentUploads } from './features/attachments/uploads';
import { channelServerCommands } from './features/channels/commands';
import { importUploads } from './features/imports/uploads';
import { inboxServerCommands } from './features/inbox/commands';
import { memberCommands } from './features/members/commands';
import { photoUploads } from './features/photos/uploads';
import { siteCommands } from './features/storefront/commands';
import type { ServerCommandsFor } from './write/ServerCommands';

export const serverCommands: ServerCommandsFor<Api> = {
  ...attachmentUploads,
  ...channelServerCommands,
  ...importUploads,
  ...inboxServerCommands,
  ...memberCommands,
  ...photoUploads,
  ...siteCommands,
};
