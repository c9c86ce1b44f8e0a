import type { ComponentType } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import { usePalette } from '@app/theme';

import Touchable from '../Touchable';
import { memoRow } from './memoRow';

interface Props<Row> {
  row: Row;
  summary: ComponentType<{ row: Row }>;
  /** Its card or thread is beside the list. */
  isOpen?: boolean;
  onOpen(row: Row): void;
  onMenu?(event: GestureResponderEvent, row: Row): void;
}

/** A record's summary, made tappable. Give it the same functions each time, so that a live change redraws only its row. */
function ListRow<Row>({
  row,
  summary: RowSummary,
  isOpen,
  onOpen,
  onMenu,
}: Props<Row>) {
  const { wash } = usePalette();
  return (
    <Touchable
      aria-current={isOpen}
      style={[styles.row, isOpen && { backgroundColor: wash.accent }]}
      onPress={() => onOpen(row)}
      onMenu={onMenu && (event => onMenu(event, row))}
    >
      <RowSummary row={row} />
    </Touchable>
  );
}

export default memoRow(ListRow);

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
