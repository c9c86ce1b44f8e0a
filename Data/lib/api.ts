import type * as z from 'zod';

import { analyticsRoutes } from './analytics/routes';
import { attachmentRoutes } from './attachments/routes';
import { accountRoutes, authRoutes } from './auth/routes';
import { buyerChatRoutes } from './buyerChat/routes';
import { callRoutes } from './calls/routes';
import { cashRoutes } from './cash/routes';
import { channelRoutes } from './channels/routes';
import { chatRoutes } from './chats/routes';
import { commentRoutes } from './comments/routes';
import { companyRoutes } from './companies/routes';
import { customerRoutes } from './customers/routes';
import { dealRoutes } from './deals/routes';
import { deliveryRoutes } from './deliveries/routes';
import { documentRoutes } from './documents/routes';
import { donorRoutes } from './donors/routes';
import { exportRoutes } from './exports/routes';
import { feedRoutes } from './feeds/routes';
import { historyRoutes } from './history/routes';
import { homeRoutes } from './home/routes';
import { importRoutes } from './imports/routes';
import { inboxRoutes } from './inbox/routes';
import { intakeRoutes } from './intakes/routes';
import { itemRoutes } from './items/routes';
import { labelRoutes } from './labels/routes';
import { memberRoutes } from './members/routes';
import { notificationRoutes } from './notifications/routes';
import { photoRoutes } from './photos/routes';
import type { Right } from './rights';
import { searchRoutes } from './search/routes';
import { setupRoutes } from './setup/routes';
import { stocktakeRoutes } from './stocktakes/routes';
import { storefrontRoutes } from './storefront/routes';
import { shopRoutes } from './storefront/shopRoutes';
import { suggestionRoutes } from './suggestions/routes';
import { syncRoutes } from './sync/routes';
import { taskRoutes } from './tasks/routes';
import { timeRoutes } from './time/routes';
import { warehouseRoutes } from './warehouses/routes';

/** The whole HTTP API. Server routes, OpenAPI and the app's hooks all come from it. */
export const api = {
  ...accountRoutes,
  ...analyticsRoutes,
  ...attachmentRoutes,
  ...authRoutes,
  ...buyerChatRoutes,
  ...callRoutes,
  ...cashRoutes,
  ...channelRoutes,
  ...chatRoutes,
  ...commentRoutes,
  ...companyRoutes,
  ...customerRoutes,
  ...dealRoutes,
  ...deliveryRoutes,
  ...documentRoutes,
  ...donorRoutes,
  ...historyRoutes,
  ...exportRoutes,
  ...feedRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...inboxRoutes,
  ...intakeRoutes,
  ...itemRoutes,
  ...labelRoutes,
  ...memberRoutes,
  ...photoRoutes,
  ...searchRoutes,
  ...setupRoutes,
  ...shopRoutes,
  ...stocktakeRoutes,
  ...storefrontRoutes,
  ...suggestionRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...timeRoutes,
  ...notificationRoutes,
  ...warehouseRoutes,
};

export type Api = typeof api;
export type RouteName = keyof Api;
export const routeNames = Object.keys(api) as RouteName[];

type NamesOf<Pattern> = {
  [Name in RouteName]: Api[Name] extends Pattern ? Name : never;
}[RouteName];

/** Reads that reply with a file instead of JSON. */
export type FileRouteName = NamesOf<{ mediaType: string }>;
export type ReadName = Exclude<
  NamesOf<{ method: 'GET'; access: Right }>,
  FileRouteName
>;
/** Members' writes whose body is a file instead of JSON. */
export type UploadName = NamesOf<{ maxBytes: number; access: Right }>;
export type CommandName = Exclude<
  NamesOf<{ method: 'PUT' | 'POST'; access: Right }>,
  UploadName | FileRouteName
>;
/** Writes whose commands are the server's own. */
export type ServerCommandName = UploadName | NamesOf<{ isServerOnly: true }>;
export type SharedCommandName = Exclude<CommandName, ServerCommandName>;
export type MemberRouteName = NamesOf<{ access: Right }>;
export type AccountRouteName = Exclude<RouteName, MemberRouteName>;

export const isFileRoute = (name: RouteName): name is FileRouteName =>
  'mediaType' in api[name];

export const isUpload = (name: RouteName): name is UploadName =>
  'maxBytes' in api[name];

export const isServerCommand = (name: RouteName): name is ServerCommandName =>
  isUpload(name) || 'isServerOnly' in api[name];

/** What a client sends. */
export type Input<Name extends RouteName> = z.input<Api[Name]['input']>;
/** What a handler gets. */
export type ParsedInput<Name extends RouteName> = z.output<Api[Name]['input']>;
export type Reply<Name extends RouteName> = z.output<Api[Name]['reply']>;
