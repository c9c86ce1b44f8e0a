import { StyleSheet, View } from 'react-native';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SecondTapCover from '@app/components/SecondTapCover';
import type { OpenEntrance } from '@app/hooks/useEntrances';
import { useIsDesk } from '@app/hooks/useIsDesk';

import { paneRouter } from './paneRouter';
import { screenNames, screens, tabOf } from './screens';
import Sidebar from './Sidebar';
import { cardScreens, Stack } from './stack';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const tabs = screenNames
  .filter(name => screens[name].entrance)
  .map(name => (
    <Tab.Screen key={name} name={tabOf(name)}>
      {() => (
        <Stack.Navigator
          initialRouteName={name}
          UNSTABLE_router={paneRouter}
          screenOptions={{ headerShown: false }}
        >
          {cardScreens}
        </Stack.Navigator>
      )}
    </Tab.Screen>
  ));

/** A stack for each entrance: a sidebar chooses among them on a desk, a tab bar on a phone. */
export default function Tabs() {
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();

  function renderBar({ state, navigation }: BottomTabBarProps) {
    const isCurrent = ({ screen }: OpenEntrance) =>
      state.routes[state.index]?.name === tabOf(screen);
    if (isDesk) return <Sidebar isCurrent={isCurrent} />;
    // A tab returns to where it was left; a second tap goes to its root.
    const choose = (entrance: OpenEntrance) =>
      isCurrent(entrance)
        ? entrance.open()
        : navigation.navigate(tabOf(entrance.screen));
    return <TabBar isCurrent={isCurrent} onChoose={choose} />;
  }

  return (
    <View id="tabs" style={styles.tabs}>
      <Tab.Navigator
        tabBar={renderBar}
        backBehavior="fullHistory"
        screenOptions={{
          headerShown: false,
          tabBarPosition: isDesk ? 'left' : 'bottom',
          // On a tablet no tab bar keeps the screens off the system's own.
          sceneStyle: { paddingBottom: isDesk ? bottom : 0 },
        }}
      >
        {tabs}
      </Tab.Navigator>
      <SecondTapCover />
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
