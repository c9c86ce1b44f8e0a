import { analytics } from './analytics';
import { attachments } from './attachments';
import { auth } from './auth';
import { calendar } from './calendar';
import { calls } from './calls';
import { cash } from './cash';
import { channels } from './channels';
import { chats } from './chats';
import { comments } from './comments';
import { common } from './common';
import { composer } from './composer';
import { customers } from './customers';
import { deals } from './deals';
import { deliveries } from './deliveries';
import { documents } from './documents';
import { donors } from './donors';
import { stockExports } from './exports';
import { failures } from './failures';
import { feeds } from './feeds';
import { history } from './history';
import { home } from './home';
import { imports } from './imports';
import { inbox } from './inbox';
import { intakes } from './intakes';
import { items } from './items';
import { labels } from './labels';
import { members } from './members';
import { messages } from './messages';
import { notifications } from './notifications';
import { photos } from './photos';
import { faults, problems } from './problems';
import { scan } from './scan';
import { search } from './search';
import { settings } from './settings';
import { setup } from './setup';
import { stocktakes } from './stocktakes';
import { storefront } from './storefront';
import { sync } from './sync';
import { tasks } from './tasks';
import { time } from './time';
import { warehouses } from './warehouses';
import { widget } from './widget';

export const en = {
  analytics,
  attachments,
  auth,
  calendar,
  calls,
  cash,
  channels,
  chats,
  comments,
  common,
  composer,
  customers,
  deals,
  deliveries,
  documents,
  donors,
  imports,
  inbox,
  intakes,
  exports: stockExports,
  feeds,
  history,
  home,
  items,
  labels,
  members,
  messages,
  notifications,
  photos,
  scan,
  search,
  settings,
  setup,
  stocktakes,
  storefront,
  sync,
  tasks,
  time,
  warehouses,
  widget,
  faults,
  problems: { ...problems, ...failures },
};
