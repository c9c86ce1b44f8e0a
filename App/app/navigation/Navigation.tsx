import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { can, sectionGroups, sectionOf } from '@unbolt/data/rights';

import type { Bookmark } from '@app/data/session/Bookmark';
import { useMember } from '@app/data/session/member';
import HandScans from '@app/features/scan/components/HandScans';
import {
  EntrancesContext,
  type OpenEntrance,
  SectionTitlesContext,
} from '@app/hooks/useEntrances';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { usePalette } from '@app/theme';

import { linking, stateFor } from './linking';
import { screenNames, screens, sectionTitles, tabOf, TABS } from './screens';
import { loadScreensAhead, modalScreens, Stack } from './stack';
import Tabs from './Tabs';
import { useFollowTap } from './useFollowTap';

export default function Navigation({ bookmark }: { bookmark: Bookmark }) {
  const container = useNavigationContainerRef<ParamListBase>();
  const member = useMember();
  const isDesk = useIsDesk();
  const palette = usePalette();
  const { dark } = useTheme();
  useFollowTap(container);

  const entrances = useMemo(
    () =>
      screenNames.flatMap((screen): OpenEntrance[] => {
        const { entrance, right = 'member' } = screens[screen];
        if (!entrance || !can(member, right)) return [];
        const section = sectionOf(right);
        const { params } = entrance;
        const open = () =>
          isDesk || entrance.tabPosition !== undefined
            ? container.navigate(tabOf(screen), { screen, params, pop: true })
            : container.navigate<string>(screen, params);
        return [
          {
            ...entrance,
            screen,
            open,
            group: section && sectionGroups[section],
          },
        ];
      }),
    [container, isDesk, member],
  );

  useEffect(() => {
    // A phone's bundle holds every screen already.
    if (Platform.OS !== 'web') return undefined;
    let isWanted = true;
    void loadScreensAhead(() => isWanted);
    return () => void (isWanted = false);
  }, []);

  const home = bookmark.startsAtHome ? stateFor({ name: 'Home' }) : undefined;
  const colors = { ...DefaultTheme.colors, background: palette.page };
  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      initialState={bookmark.placeToResume() ?? home}
      onReady={() => bookmark.moveTo(container.getRootState())}
      onStateChange={state => bookmark.moveTo(state)}
      theme={{ ...DefaultTheme, dark, colors }}
      documentTitle={{
        formatter: options =>
          [options?.title, 'Unbolt'].filter(Boolean).join(' · '),
      }}
    >
      <SectionTitlesContext value={sectionTitles}>
        <EntrancesContext value={entrances}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={TABS} component={Tabs} />
            <Stack.Group
              screenOptions={{
                presentation:
                  Platform.OS === 'web' ? 'transparentModal' : 'modal',
              }}
            >
              {modalScreens}
            </Stack.Group>
          </Stack.Navigator>
        </EntrancesContext>
      </SectionTitlesContext>
      <HandScans />
    </NavigationContainer>
  );
}
