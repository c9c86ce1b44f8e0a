import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import TitleCell from '@app/components/list/TitleCell';
import Text from '@app/components/Text';
import { GUTTER } from '@app/theme';

import { type LineProps, useLineLook } from '../hooks/useLineLook';

const codeWidths = { article: 84, oemNumber: 132, shelf: 64 };
const codeColumns = Object.keys(codeWidths) as (keyof typeof codeWidths)[];

/** A deal's line as a row of a table, under `LineHeadings`. */
export default function LineCells(props: LineProps) {
  const { codes, amount, badges, ...part } = useLineLook(props);
  return (
    <View style={styles.row}>
      <TitleCell {...part} />
      {codeColumns.map(column => (
        <Text
          key={column}
          size="detail"
          isCode
          style={{ width: codeWidths[column] }}
        >
          {codes[column] || '–'}
        </Text>
      ))}
      <View style={styles.price}>
        <Text weight="bold" ink={part.isGreyed ? 'secondary' : 'text'}>
          {amount}
        </Text>
        {badges}
      </View>
    </View>
  );
}

export function LineHeadings() {
  const { t } = useTranslation();
  const heading = {
    size: 'detail',
    weight: 'semibold',
    ink: 'secondary',
  } as const;
  return (
    <View aria-hidden style={styles.row}>
      <Text {...heading} style={styles.part}>
        {t('deals.line.part')}
      </Text>
      {codeColumns.map(column => (
        <Text key={column} {...heading} style={{ width: codeWidths[column] }}>
          {t(`deals.line.${column}`)}
        </Text>
      ))}
      <View style={styles.price}>
        <Text {...heading}>{t('deals.line.price')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 40,
    paddingHorizontal: GUTTER,
    paddingVertical: 3,
  },
  part: { flex: 1 },
  price: { minWidth: 120, alignItems: 'flex-end' },
});
