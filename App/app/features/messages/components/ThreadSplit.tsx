import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CrashNet from '@app/components/CrashNet';
import EmptyState, { type EmptyStateProps } from '@app/components/EmptyState';
import { ExitContext } from '@app/components/page/exit';
import { useBackButton } from '@app/hooks/useBackButton';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useShortcut } from '@app/hooks/useShortcut';
import { usePalette } from '@app/theme';

interface Props {
  /** The open chat's screen. */
  thread: ReactNode;
  /** Shown while none is open. */
  empty: EmptyStateProps;
  onClose(): void;
  /** The list of chats. */
  children: ReactNode;
}

/** On a desk, a narrow list with the open thread filling the rest. A phone has only the list. */
export default function ThreadSplit({
  thread,
  empty,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const { top } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  useShortcut('Escape', thread ? onClose : undefined);
  useBackButton(isDesk && thread ? onClose : undefined);
  if (!isDesk) return children;
  const exit = { kind: 'close', label: t('common.close') } as const;
  return (
    <View style={styles.split}>
      <View style={[styles.list, { borderColor: hairline, paddingTop: top }]}>
        {children}
      </View>
      <View style={styles.thread}>
        <ExitContext value={{ ...exit, leave: onClose }}>
          <CrashNet>{thread || <EmptyState {...empty} />}</CrashNet>
        </ExitContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: 372, borderRightWidth: 1 },
  thread: { flex: 1, justifyContent: 'center' },
});
