import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiArrowDown, mdiArrowUp } from '@mdi/js';

import type { Selection } from '@app/hooks/useSelection';
import { RADIUS, usePalette } from '@app/theme';

import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Checkbox from './Checkbox';
import { cellStyle, type Column, type Sorting } from './Column';

interface Props<Row> {
  columns: readonly Column<Row>[];
  sorting?: Sorting;
  selection?: Selection;
  loadedKeys: string[];
}

export default function TableHead<Row>({
  columns,
  sorting,
  selection,
  loadedKeys,
}: Props<Row>) {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();

  function renderTitle({ title, sortKey }: Column<Row>) {
    const isSorted = sortKey !== undefined && sortKey === sorting?.sort;
    const label = (
      <Text
        size="detail"
        weight="semibold"
        ink={isSorted ? 'accent' : 'secondary'}
        numberOfLines={1}
      >
        {title}
      </Text>
    );
    if (!sorting || !sortKey) return label;
    // Up, then down, then back to the list's own order.
    const sortNext = () =>
      isSorted && sorting.descending
        ? sorting.onChange(undefined, false)
        : sorting.onChange(sortKey, isSorted);
    return (
      <Touchable onPress={sortNext} style={styles.sort}>
        {label}
        {isSorted && (
          <Icon
            path={sorting.descending ? mdiArrowDown : mdiArrowUp}
            ink="accent"
            size={15}
          />
        )}
      </Touchable>
    );
  }

  return (
    <View
      role="row"
      style={[styles.head, { backgroundColor: card, borderColor: hairline }]}
    >
      {selection && (
        <View role="columnheader">
          <Checkbox
            label={t('common.selectAll')}
            isDisabled={loadedKeys.length === 0}
            isChecked={
              loadedKeys.length > 0 &&
              loadedKeys.every(key => selection.keys.has(key))
            }
            onPress={() => selection.toggle(loadedKeys)}
          />
        </View>
      )}
      {columns.map(column => (
        <View key={column.title} role="columnheader" style={cellStyle(column)}>
          {renderTitle(column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 40,
    paddingHorizontal: 8,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    borderBottomWidth: 1,
  },
  sort: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    margin: -6,
    padding: 6,
    borderRadius: 6,
  },
});
