import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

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

export function columnsFitting<Row>(
  columns: readonly Column<Row>[],
  tableWidth: number,
) {
  const needOf = (column: Column<Row>) => column.needsWidth ?? 0;
  for (let limit = tableWidth; ;) {
    const fitting = columns.filter(column => needOf(column) <= limit);
    const spare = tableWidth - sum(fitting.map(({ width = 0 }) => width));
    limit = Math.max(...fitting.map(needOf)) - 1;
    if (spare >= LEAST_SPARE_WIDTH || limit < 0) return fitting;
  }
}

export const cellStyle = ({
  width,
  isNumber,
}: Pick<Column<never>, 'width' | 'isNumber'>): ViewStyle => ({
  ...(width ? { width } : { flex: 1, minWidth: 0 }),
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: isNumber ? 'flex-end' : 'flex-start',
  paddingHorizontal: 8,
});
