import type * as z from 'zod';

import { authRoutes } from './auth/routes';
import { cashRoutes } from './cash/routes';
import { commentRoutes } from './comments/routes';
import { companyRoutes } from './companies/routes';
import { dealRoutes } from './deals/routes';
import { donorRoutes } from './donors/routes';
import { historyRoutes } from './history/routes';
import { homeRoutes } from './home/routes';
import { itemRoutes } from './items/routes';
import type { Right } from './rights';
import { searchRoutes } from './search/routes';
import { syncRoutes } from './sync/routes';
import { warehouseRoutes } from './warehouses/routes';

/** The whole HTTP API. Server routes, OpenAPI and the app's hooks all come from it. */
export const api = {
  ...authRoutes,
  ...cashRoutes,
  ...commentRoutes,
  ...companyRoutes,
  ...dealRoutes,
  ...donorRoutes,
  ...historyRoutes,
  ...homeRoutes,
  ...itemRoutes,
  ...searchRoutes,
  ...syncRoutes,
  ...warehouseRoutes,
};

export type Api = typeof api;
export type RouteName = keyof Api;
export const routeNames = Object.keys(api) as RouteName[];

type NamesOf<Pattern> = {
  [Name in RouteName]: Api[Name] extends Pattern ? Name : never;
}[RouteName];

export type ReadName = NamesOf<{ method: 'GET'; access: Right }>;
export type CommandName = NamesOf<{ method: 'PUT' | 'POST'; access: Right }>;
export type AccountRouteName = Exclude<RouteName, ReadName | CommandName>;

/** What a client sends. */
export type Input<Name extends RouteName> = z.input<Api[Name]['input']>;
/** What a handler gets. */
export type ParsedInput<Name extends RouteName> = z.output<Api[Name]['input']>;
export type Reply<Name extends RouteName> = z.output<Api[Name]['reply']>;
