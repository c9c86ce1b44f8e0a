import { useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { Selection } from '@app/hooks/useSelection';

import {
  type Column,
  columnsUpTo,
  greatestNeedMet,
  type Sorting,
} from './Column';
import RowList, { type RowListProps } from './RowList';
import TableHead from './TableHead';
import TableRow from './TableRow';

export interface TableProps<Row> extends Pick<
  RowListProps<Row>,
  'list' | 'keyOf' | 'empty'
> {
  /** Memoize them, so that a live change redraws only its row. */
  columns: readonly Column<Row>[];
  sorting?: Sorting;
  selection?: Selection;
  isSelectable?(row: Row): boolean;
  /** The row whose card is in the pane. */
  openKey?: string;
  onOpen(row: Row): void;
  onMenu?(event: GestureResponderEvent, row: Row): void;
}

export default function Table<Row>({
  columns,
  sorting,
  selection,
  isSelectable = () => true,
  openKey,
  onOpen,
  onMenu,
  ...rows
}: TableProps<Row>) {
  const [width, setWidth] = useState(Infinity);
  // Most changes of width leave the same columns, and must redraw no row.
  const need = greatestNeedMet(columns, width);
  const fitting = useMemo(() => columnsUpTo(columns, need), [columns, need]);
  const { list, keyOf } = rows;
  const hasRows = Boolean(list.data?.length);

  return (
    <View
      role={hasRows ? 'table' : undefined}
      style={styles.table}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {hasRows && (
        <TableHead
          columns={fitting}
          sorting={sorting}
          selection={selection}
          loadedKeys={
            (selection && list.data?.filter(isSelectable).map(keyOf)) ?? []
          }
        />
      )}
      <RowList
        {...rows}
        isTable
        renderRow={row => (
          <TableRow
            row={row}
            rowKey={keyOf(row)}
            columns={fitting}
            isOpen={keyOf(row) === openKey}
            isSelected={selection?.keys.has(keyOf(row)) ?? false}
            isSelectable={isSelectable(row)}
            onOpen={onOpen}
            onMenu={onMenu}
            onToggle={selection?.toggle}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ table: { flex: 1 } });
