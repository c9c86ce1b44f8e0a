import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@app/theme';

import Touchable from '../Touchable';
import Checkbox from './Checkbox';
import type { Column } from './Column';
import { memoRow } from './memoRow';
import TableCell from './TableCell';

interface Props<Row> {
  row: Row;
  rowKey: string;
  columns: readonly Column<Row>[];
  isOpen: boolean;
  isSelected: boolean;
  isSelectable: boolean;
  onOpen(row: Row): void;
  onMenu?(event: GestureResponderEvent, row: Row): void;
  onToggle?(keys: string[]): void;
}

function TableRow<Row>({
  row,
  rowKey,
  columns,
  isOpen,
  isSelected,
  isSelectable,
  onOpen,
  onMenu,
  onToggle,
}: Props<Row>) {
  const { t } = useTranslation();
  const { wash } = usePalette();
  return (
    <Touchable
      role="row"
      onPress={() => onOpen(row)}
      onMenu={onMenu && (event => onMenu(event, row))}
      style={[
        styles.row,
        (isOpen || isSelected) && { backgroundColor: wash.accent },
      ]}
    >
      {onToggle && (
        <View role="cell">
          <Checkbox
            label={t('common.select')}
            isChecked={isSelected}
            isDisabled={!isSelectable && !isSelected}
            onPress={() => onToggle([rowKey])}
          />
        </View>
      )}
      {columns.map(column => (
        <TableCell key={column.title} row={row} column={column} />
      ))}
    </Touchable>
  );
}

export default memoRow(TableRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 8,
  },
});
