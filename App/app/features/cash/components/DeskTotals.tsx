import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { CashTotals } from '@unbolt/data/cash/routes';

import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useFormat } from '@app/hooks/useFormat';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useIsLargeText } from '@app/hooks/useIsLargeText';
import { GUTTER, RADIUS, TARGET, usePalette } from '@app/theme';

interface Props {
  desks: CashTotals['desks'];
  onPick(deskId: string): void;
}

/** The money in each desk before and after the period. */
export default function DeskTotals({ desks, onPick }: Props) {
  const { t } = useTranslation();
  const { card } = usePalette();
  const isLargeText = useIsLargeText();
  const { money } = useFormat();
  const isCompact = useIsDesk();
  const nameStyle = [styles.name, isLargeText && styles.alone];

  const rows = desks.map(({ deskId, name, ...ends }) => {
    const [opening, closing] = [money(ends.opening), money(ends.closing)];
    return (
      <Touchable
        key={deskId}
        aria-label={t('cash.deskTotals', { name, opening, closing })}
        onPress={() => onPick(deskId)}
        style={[styles.line, !isCompact && styles.target]}
      >
        <Text numberOfLines={2} style={nameStyle}>
          {name}
        </Text>
        <Text ink="secondary" maxFontSizeMultiplier={1.5} style={styles.amount}>
          {opening}
        </Text>
        <Text
          weight="semibold"
          maxFontSizeMultiplier={1.5}
          style={styles.amount}
        >
          {closing}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <View aria-hidden style={styles.line}>
        {(['desk', 'opening', 'closing'] as const).map(column => (
          <Text
            key={column}
            size="detail"
            ink="secondary"
            style={column === 'desk' ? nameStyle : styles.amount}
          >
            {t(`cash.${column}`)}
          </Text>
        ))}
      </View>
      {isCompact ? (
        <ScrollView style={styles.aboveTable}>{rows}</ScrollView>
      ) : (
        rows
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 8, borderRadius: RADIUS },
  // Many desks must not push the entries off the screen.
  aboveTable: { maxHeight: 126 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: GUTTER,
  },
  target: { minHeight: TARGET },
  name: { flex: 4 },
  alone: { minWidth: '100%' },
  amount: { flex: 5, fontSize: 14, textAlign: 'right' },
});
