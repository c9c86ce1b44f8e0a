import {
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import type { Routes } from '@app/routes';

import { screenNames, screens, tabOf, TABS } from './screens';

type Route = InitialState['routes'][number];

// A card can sit in any tab's stack, but it has one URL whichever that is.
const paths = {
  screens: Object.fromEntries(
    screenNames.flatMap(name => {
      const { path } = screens[name];
      return path === undefined ? [] : [[name, path]];
    }),
  ),
};

/** The screen in front, passing over those that have no URL. */
function linkedRoute({ routes, index }: InitialState): Route | undefined {
  for (const route of routes.slice(0, (index ?? routes.length) + 1).reverse()) {
    if (route.state) return linkedRoute(route.state);
    if (route.name in paths.screens) return route;
    const root = screenNames.find(name => tabOf(name) === route.name);
    if (root) return { name: root };
  }
  return undefined;
}

export function stateFor({ name, params }: Route) {
  const {
    entrance,
    isModal,
    parent = 'Home',
    parentParams,
  } = screens[name as keyof Routes];
  const route = { name, params };
  const root = entrance ? route : { name: parent, params: parentParams };
  const stack = entrance || isModal ? [root] : [root, route];
  const tabs = {
    name: TABS,
    state: { routes: [{ name: tabOf(root.name), state: { routes: stack } }] },
  };
  const routes = isModal ? [tabs, route] : [tabs];
  return { routes, index: routes.length - 1 };
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['unbolt://'],
  getStateFromPath: path =>
    stateFor(getStateFromPath(path, paths)?.routes[0] ?? { name: 'Home' }),
  getPathFromState(state) {
    const { name, params } = linkedRoute(state) ?? { name: 'Home' };
    const path = getPathFromState({ routes: [{ name, params }] }, paths);
    // An optional last segment leaves its slash behind, before a query.
    return path.replace(/(.)\/\?/, '$1?');
  },
};
