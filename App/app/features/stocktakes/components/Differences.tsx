import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { StocktakeReport } from '@unbolt/data/stocktakes/schema';

import Badge from '@app/components/Badge';

const kinds = [
  { lines: 'shortages', tone: 'danger' },
  { lines: 'surpluses', tone: 'waiting' },
  { lines: 'unknownCodes', tone: 'secondary' },
] as const;

interface Props {
  report: StocktakeReport;
  /** Shown when there are none. */
  children?: ReactNode;
}

export default function Differences({ report, children }: Props) {
  const { t } = useTranslation();
  const found = kinds.filter(({ lines }) => report[lines].length > 0);
  if (found.length === 0) return children;
  return (
    <View style={styles.badges}>
      {found.map(({ lines, tone }) => (
        <Badge
          key={lines}
          tone={tone}
          label={t(`stocktakes.totals.${lines}`, {
            count: report[lines].length,
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: 4,
  },
});
