import {
  mdiBullhornOutline,
  mdiEmailOutline,
  mdiPhoneOutline,
  mdiShoppingOutline,
  mdiTruckOutline,
} from '@mdi/js';

import type { ChannelKind } from '@unbolt/data/channels/schema';

export const channelIcons: Record<ChannelKind, string> = {
  mail: mdiEmailOutline,
  classifieds: mdiBullhornOutline,
  marketplace: mdiShoppingOutline,
  telephony: mdiPhoneOutline,
  carrier: mdiTruckOutline,
};
