import { StyleSheet, View } from 'react-native';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CountBadge from '@app/components/CountBadge';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { RADIUS, TARGET, usePalette } from '@app/theme';

import { useNewRequests } from '../hooks/useNewRequests';

export const tabs = ['offers', 'requests', 'orders'] as const;

export default function StorefrontTabs({
  current,
}: {
  current: (typeof tabs)[number];
}) {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const { card, wash } = usePalette();
  const waiting = useNewRequests();
  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: card }]}>
      {tabs.map(tab => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === current}
          onPress={() => dispatch(CommonActions.replaceParams({ tab }))}
          style={[
            styles.tab,
            tab === current && { backgroundColor: wash.accent },
          ]}
        >
          <Text ink={tab === current ? 'accent' : 'text'} weight="semibold">
            {t(`storefront.tabs.${tab}`)}
          </Text>
          {tab === 'requests' && <CountBadge count={waiting} />}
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
    paddingHorizontal: 8,
    borderRadius: 9,
  },
});
