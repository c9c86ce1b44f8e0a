import { type ComponentType, use } from 'react';
import type { ParamListBase, RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from '@app/routes';

import ScreenFrame from './ScreenFrame';
import { screenNames, screens } from './screens';

export const Stack = createNativeStackNavigator();

type Screen = ComponentType<object>;

// Unlike React.lazy, a screen that was fetched ahead shows without suspending.
const loaded = new Map<string, Screen>();
const loading = new Map<string, Promise<void>>();

function load(name: keyof Routes): Promise<void> {
  const request =
    loading.get(name) ??
    screens[name].load().then(module => {
      loaded.set(name, module.default as Screen);
    });
  loading.set(name, request);
  return request;
}

/** Fetches the screens one by one, so that no tap waits for code. */
export async function loadScreensAhead(isWanted: () => boolean): Promise<void> {
  for (const name of screenNames) {
    if (!isWanted()) return;
    await load(name).catch(() => loading.delete(name));
  }
}

function RoutedScreen({ route }: { route: RouteProp<ParamListBase> }) {
  if (!loaded.has(route.name)) use(load(route.name as keyof Routes));
  const Loaded = loaded.get(route.name) as Screen;
  const { id } = (route.params ?? {}) as { id?: string };
  return <Loaded key={id} {...route.params} />;
}

const stackScreens = (isModal: boolean) =>
  screenNames
    .filter(name => Boolean(screens[name].isModal) === isModal)
    .map(name => (
      <Stack.Screen
        key={name}
        name={name}
        component={RoutedScreen}
        layout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      />
    ));

export const cardScreens = stackScreens(false);
export const modalScreens = stackScreens(true);
