import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useBackButton } from '@app/hooks/useBackButton';
import type { DetailPane } from '@app/hooks/useDetailPane';
import { useIsPainted } from '@app/hooks/useIsPainted';
import { useShortcut } from '@app/hooks/useShortcut';
import { usePalette } from '@app/theme';

import CrashNet from '../CrashNet';
import { ExitContext } from './exit';

export interface SplitViewProps {
  pane: DetailPane;
  /** The card's own screen. */
  card(props: { id: string }): ReactNode;
  children: ReactNode;
}

/** The list makes room in the frame that answers the tap, and the first card follows in the next. */
function AfterPaint({ children }: { children: ReactNode }) {
  return useIsPainted() && children;
}

/** A list with the open card beside it. */
export default function SplitView({
  pane,
  card: Card,
  children,
}: SplitViewProps) {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const close = pane.id ? pane.close : undefined;
  useShortcut('Escape', close);
  useBackButton(close);
  return (
    <View style={styles.split}>
      <View style={styles.list}>{children}</View>
      {pane.id ? (
        <View
          role="complementary"
          style={[styles.pane, { borderColor: hairline }]}
        >
          <ExitContext
            value={{
              kind: 'close',
              label: t('common.close'),
              leave: pane.close,
            }}
          >
            <AfterPaint>
              <CrashNet key={pane.id}>
                <Card id={pane.id} />
              </CrashNet>
            </AfterPaint>
          </ExitContext>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  pane: { width: 392, borderLeftWidth: 1, paddingTop: 8 },
});
