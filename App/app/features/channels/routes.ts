import type { Channel, ChannelKind } from '@unbolt/data/channels/schema';

import type { Screens } from '@app/routes';

declare module '@app/routes' {
  interface Routes {
    Channels: { open?: string } | undefined;
    Channel: { id: string };
    ChannelEditor: { kind: ChannelKind; id?: string; name?: string };
  }
  interface Answers {
    ChannelEditor: Channel;
  }
}

const right = 'channels.manage';

export const channelScreens = {
  Channels: {
    path: 'settings/channels',
    right,
    parent: 'Settings',
    load: () => import('./screens/ChannelsScreen'),
  },
  Channel: {
    path: 'settings/channels/:id',
    right,
    parent: 'Settings',
    load: () => import('./screens/ChannelScreen'),
  },
  ChannelEditor: {
    right,
    isModal: true,
    load: () => import('./screens/ChannelEditorScreen'),
  },
} satisfies Partial<Screens>;
