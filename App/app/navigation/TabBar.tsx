import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EntranceBadge from '@app/components/EntranceBadge';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { type OpenEntrance, useEntrances } from '@app/hooks/useEntrances';
import { usePalette } from '@app/theme';

interface Props {
  isCurrent(entrance: OpenEntrance): boolean;
  onChoose(entrance: OpenEntrance): void;
}

export default function TabBar({ isCurrent, onChoose }: Props) {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const tabs = useEntrances()
    .filter(({ tabPosition }) => tabPosition !== undefined)
    .sort((a, b) => (a.tabPosition ?? 0) - (b.tabPosition ?? 0));
  // A section that a link opened has no tab of its own, and belongs under More.
  const current = tabs.find(isCurrent) ?? tabs.at(-1);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, borderColor: hairline, paddingBottom: bottom },
      ]}
    >
      {tabs.map(tab => {
        const isActive = tab === current;
        const ink = isActive ? 'accent' : 'secondary';
        return (
          <Touchable
            key={tab.screen}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => onChoose(tab)}
          >
            <Icon
              path={(isActive && tab.activeIcon) || tab.icon}
              ink={ink}
              size={26}
            />
            <Text
              size="tiny"
              ink={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(tab.title)}
            </Text>
            <View style={styles.badge}>
              <EntranceBadge useBadge={tab.useBadge} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 5 },
});
