import type { ComponentType } from 'react';

import type { ParseKeys } from 'i18next';

import type { Right } from '@unbolt/data/rights';

/** Each screen's parameters. A feature adds its own in its `routes.ts`. */
export interface Routes {
  Home: undefined;
}

/** What each picker and editor hands back to `useAsk`. Features add to it likewise. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Answers {}

/** Makes a screen the root of a stack, reached from the sidebar, tab bar, tiles or More. */
export interface Entrance {
  title: ParseKeys;
  icon: string;
  /** Shown while it is the current one. */
  activeIcon?: string;
  /** Its place in the phone's tab bar. Without one, it is listed under More. */
  tabPosition?: number;
  /** The parameters that the screen opens with. */
  params?: object;
  /** How many things wait there, such as unread messages. */
  useBadge?(): number | undefined;
  /** It has no place in the sidebar. */
  isPhoneOnly?: boolean;
  /** Gives it a tile on Home, with a live count if there is a hook for one. */
  tile?: { tint: string; useCount?(): number | undefined };
}

export interface ScreenRules<Params = never> {
  /** The screen gets its parameters as props. */
  load(): Promise<{ default: ComponentType<Params> }>;
  /** A picker has none, and leaves the URL of the screen beneath it. */
  path?: string;
  right?: Right;
  /** Editors and pickers cover the tabs. */
  isModal?: boolean;
  /** The screen with an entrance that a link to this one opens on top of. Home by default. */
  parent?: keyof Routes;
  parentParams?: object;
  entrance?: Entrance;
}

export type Screens = {
  [Name in keyof Routes]: ScreenRules<
    Routes[Name] extends undefined ? object : NonNullable<Routes[Name]>
  >;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
