import {
  type ComponentType,
  memo,
  useEffect,
  useReducer,
  useState,
} from 'react';
import type { ParamListBase, RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import FailedScreen from '@app/components/FailedScreen';
import Spinner from '@app/components/Spinner';
import { reportFault } from '@app/data/faults';
import { useDevice } from '@app/device/Device';
import type { Routes } from '@app/routes';

import ScreenFrame from './ScreenFrame';
import { screenNames, screens } from './screens';

export const Stack = createNativeStackNavigator();

type Screen = ComponentType<object>;

// Unlike with React.lazy, a screen that was fetched ahead shows on its first render.
const loaded = new Map<string, Screen>();

async function load(name: keyof Routes): Promise<void> {
  loaded.set(name, (await screens[name].load()).default as Screen);
}

/** Fetches the screens one by one, so that no tap waits for code. */
export async function loadScreensAhead(isWanted: () => boolean): Promise<void> {
  for (const name of screenNames) {
    // A screen that fails here is tried again when it is opened.
    if (isWanted()) await load(name).catch(() => {});
  }
}

interface BodyProps {
  screen: Screen;
  params?: Record<string, unknown>;
}

const haveSameValues = (before: BodyProps, after: BodyProps) =>
  before.screen === after.screen &&
  Object.keys({ ...before.params, ...after.params }).every(
    name => before.params?.[name] === after.params?.[name],
  );

// Returning to a section gives it new parameters that say the same. The screen
// itself is not wrapped, since React 19.2 leaves a memo's effect events stale.
const ScreenBody = memo(function ScreenBody({
  screen: Loaded,
  params,
}: BodyProps) {
  return <Loaded {...params} />;
}, haveSameValues);

function RoutedScreen({ route }: { route: RouteProp<ParamListBase> }) {
  const { releases } = useDevice().connection;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const [hasFailed, setHasFailed] = useState(false);
  const Loaded = loaded.get(route.name);
  useEffect(() => {
    if (Loaded || hasFailed) return;
    load(route.name as keyof Routes).then(redraw, (error: unknown) => {
      reportFault(error);
      setHasFailed(true);
    });
  }, [Loaded, hasFailed, route.name]);

  if (hasFailed && !Loaded) {
    // A new release replaces the old one's files, so only a reload finds the screen.
    const retry = releases?.reload ?? (() => setHasFailed(false));
    return (
      <FailedScreen failure={{ code: 'screen_missing' }} onRetry={retry} />
    );
  }
  const { id } = (route.params ?? {}) as { id?: string };
  return Loaded ? (
    <ScreenBody key={id} screen={Loaded} params={{ ...route.params }} />
  ) : (
    <Spinner />
  );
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
