import { StyleSheet, View } from 'react-native';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { RADIUS, TARGET, usePalette } from '@app/theme';

import CountBadge from '../CountBadge';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props<Tab> {
  tabs: { tab: Tab; label: string; count?: number }[];
  current: Tab;
}

/** Chooses the screen's `tab` parameter, and drops its others. */
export default function ScreenTabs<Tab>({ tabs, current }: Props<Tab>) {
  const { dispatch } = useNavigation();
  const { card, wash } = usePalette();
  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: card }]}>
      {tabs.map(({ tab, label, count }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={tab === current}
          onPress={() => dispatch(CommonActions.replaceParams({ tab }))}
          style={[
            styles.tab,
            tab === current && { backgroundColor: wash.accent },
          ]}
        >
          <Text ink={tab === current ? 'accent' : 'text'} weight="semibold">
            {label}
          </Text>
          <CountBadge count={count} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: 480,
    padding: 4,
    borderRadius: RADIUS,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TARGET,
    paddingHorizontal: 3,
    borderRadius: 9,
  },
});
