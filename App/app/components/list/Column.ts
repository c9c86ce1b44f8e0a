import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface Column<Row, SortKey extends string = string> {
  title: string;
  /** Plain text is set on one line. */
  render(row: Row): ReactNode;
  /** Without a width, it shares the room that is left. */
  width?: number;
  isNumber?: boolean;
  isCode?: boolean;
  sortKey?: SortKey;
  /** Left out of a table narrower than this. */
  needsWidth?: number;
}

export interface Sorting<SortKey extends string = string> {
  sort?: SortKey;
  descending?: boolean;
  onChange(sort: SortKey | undefined, descending: boolean): void;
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
