import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { sum } from '@unbolt/data/money';

export interface Column<Row, SortKey extends string = string> {
  title: string;
  /** Plain text is set on one line. */
  render(row: Row): ReactNode;
  /** Without a width, it shares the room that is left. */
  width?: number;
  isNumber?: boolean;
  isCode?: boolean;
  sortKey?: SortKey;
  /** Left out of a table narrower than this. In a crowded one, the neediest goes first. */
  needsWidth?: number;
}

export interface Sorting<SortKey extends string = string> {
  sort?: SortKey;
  descending?: boolean;
  onChange(sort: SortKey | undefined, descending: boolean): void;
}

/** For the main column, the checkbox and the row's padding. */
const LEAST_SPARE_WIDTH = 280;

const needOf = (column: Column<never>) => column.needsWidth ?? 0;

export const columnsUpTo = <Row>(
  columns: readonly Column<Row>[],
  need: number,
) => columns.filter(column => needOf(column) <= need);

/** The `needsWidth` of the neediest column that a table has room for. */
export function greatestNeedMet(
  columns: readonly Column<never>[],
  tableWidth: number,
): number {
  for (let limit = tableWidth; ;) {
    const fitting = columnsUpTo(columns, limit);
    const spare = tableWidth - sum(fitting.map(({ width = 0 }) => width));
    const need = Math.max(0, ...fitting.map(needOf));
    if (spare >= LEAST_SPARE_WIDTH || need === 0) return need;
    limit = need - 1;
  }
}

const cellStyles = new Map<string, ViewStyle>();

/** Made once, since the web works an inline style out again for every cell. */
export function cellStyle({
  width,
  isNumber,
}: Pick<Column<never>, 'width' | 'isNumber'>): ViewStyle {
  const key = `${width} ${isNumber}`;
  const style =
    cellStyles.get(key) ??
    StyleSheet.create({
      cell: {
        ...(width ? { width } : { flex: 1, minWidth: 0 }),
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: isNumber ? 'flex-end' : 'flex-start',
        paddingHorizontal: 8,
      },
    }).cell;
  cellStyles.set(key, style);
  return style;
}
