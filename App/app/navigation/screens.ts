import { type Section, sectionOf } from '@unbolt/data/rights';

import { analyticsScreens } from '@app/features/analytics/routes';
import { accountScreens } from '@app/features/auth/routes';
import { calendarScreens } from '@app/features/calendar/routes';
import { callScreens } from '@app/features/calls/routes';
import { cashScreens } from '@app/features/cash/routes';
import { channelScreens } from '@app/features/channels/routes';
import { chatScreens } from '@app/features/chats/routes';
import { commentScreens } from '@app/features/comments/routes';
import { composerScreens } from '@app/features/composer/routes';
import { customerScreens } from '@app/features/customers/routes';
import { dealScreens } from '@app/features/deals/routes';
import { deliveryScreens } from '@app/features/deliveries/routes';
import { documentScreens } from '@app/features/documents/routes';
import { donorScreens } from '@app/features/donors/routes';
import { feedScreens } from '@app/features/feeds/routes';
import { homeScreens } from '@app/features/home/routes';
import { importScreens } from '@app/features/imports/routes';
import { inboxScreens } from '@app/features/inbox/routes';
import { intakeScreens } from '@app/features/intakes/routes';
import { itemScreens } from '@app/features/items/routes';
import { labelScreens } from '@app/features/labels/routes';
import { memberScreens } from '@app/features/members/routes';
import { messageScreens } from '@app/features/messages/routes';
import { notificationScreens } from '@app/features/notifications/routes';
import { photoScreens } from '@app/features/photos/routes';
import { scanScreens } from '@app/features/scan/routes';
import { searchScreens } from '@app/features/search/routes';
import { settingsScreens } from '@app/features/settings/routes';
import { setupScreens } from '@app/features/setup/routes';
import { stocktakeScreens } from '@app/features/stocktakes/routes';
import { storefrontScreens } from '@app/features/storefront/routes';
import { syncScreens } from '@app/features/sync/routes';
import { taskScreens } from '@app/features/tasks/routes';
import { timeScreens } from '@app/features/time/routes';
import { warehouseScreens } from '@app/features/warehouses/routes';
import type { Entrance, Routes, Screens } from '@app/routes';

/** Every screen. Entrances appear in this order. */
export const screens: Screens = {
  ...homeScreens,
  ...itemScreens,
  ...commentScreens,
  ...photoScreens,
  ...composerScreens,
  ...searchScreens,
  ...scanScreens,
  ...donorScreens,
  ...importScreens,
  ...feedScreens,
  ...intakeScreens,
  ...warehouseScreens,
  ...labelScreens,
  ...documentScreens,
  ...stocktakeScreens,
  ...dealScreens,
  ...customerScreens,
  ...inboxScreens,
  ...callScreens,
  ...deliveryScreens,
  ...storefrontScreens,
  ...calendarScreens,
  ...cashScreens,
  ...analyticsScreens,
  ...chatScreens,
  ...messageScreens,
  ...memberScreens,
  ...accountScreens,
  ...setupScreens,
  ...taskScreens,
  ...timeScreens,
  ...channelScreens,
  ...notificationScreens,
  ...syncScreens,
  ...settingsScreens,
};

export const screenNames = Object.keys(screens) as (keyof Routes)[];

/** A section goes by the title of its first entrance. */
export const sectionTitles = new Map<Section, Entrance['title']>();
for (const name of screenNames) {
  const { entrance, right = 'member' } = screens[name];
  const section = sectionOf(right);
  if (entrance && section && !sectionTitles.has(section)) {
    sectionTitles.set(section, entrance.title);
  }
}

/** The root stack's first screen, which holds a tab for each entrance. */
export const TABS = 'Tabs';

export const tabOf = (screen: string) => `${screen}Tab`;
