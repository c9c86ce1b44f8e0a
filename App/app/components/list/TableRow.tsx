import { memo } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@app/theme';

import Text from '../Text';
import Touchable from '../Touchable';
import Checkbox from './Checkbox';
import { cellStyle, type Column } from './Column';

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
      {columns.map(column => {
        const content = column.render(row);
        return (
          <View key={column.title} role="cell" style={cellStyle(column)}>
            {typeof content === 'object' && content ? (
              content
            ) : (
              <Text
                size={column.isCode ? 'detail' : 'body'}
                isCode={column.isCode}
                weight={column.isNumber ? 'semibold' : undefined}
                numberOfLines={1}
              >
                {(content ?? '') === '' ? '–' : content}
              </Text>
            )}
          </View>
        );
      })}
    </Touchable>
  );
}

export default memo(TableRow) as typeof TableRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 8,
  },
});
