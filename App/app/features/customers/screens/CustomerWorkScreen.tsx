import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import ScreenTabs from '@app/components/page/ScreenTabs';
import { useRead } from '@app/data/hooks/useRead';
import CallsScreen from '@app/features/calls/screens/CallsScreen';
import { useUnreadCount } from '@app/features/inbox/hooks/useUnreadCount';
import InboxScreen from '@app/features/inbox/screens/InboxScreen';
import { useIsDesk } from '@app/hooks/useIsDesk';
import type { Routes } from '@app/routes';
import { GUTTER, usePalette } from '@app/theme';

import CustomersScreen from './CustomersScreen';

const views = { inbox: InboxScreen, calls: CallsScreen };

/** The inbox, the calls and the customers, as one window's tabs. */
export default function CustomerWorkScreen(
  params: NonNullable<Routes['Customers']>,
) {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const unread = useUnreadCount();
  const missed = useRead('countCallsToReturn', {}).data?.count;
  const Tab = params.tab ? views[params.tab] : CustomersScreen;
  const tabs = (
    <ScreenTabs
      current={params.tab}
      tabs={[
        { tab: 'inbox', label: t('inbox.title'), count: unread },
        { tab: 'calls', label: t('calls.title'), count: missed },
        { tab: undefined, label: t('customers.title') },
      ]}
    />
  );

  if (!isDesk) return <Tab {...params} tabs={tabs} />;
  return (
    <View style={[styles.window, { paddingTop: insets.top }]}>
      <View style={[styles.strip, { borderColor: hairline }]}>{tabs}</View>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <Tab {...params} />
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  strip: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
  },
});
