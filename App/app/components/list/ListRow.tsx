import { type ComponentType, memo } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import Touchable from '../Touchable';

interface Props<Row> {
  row: Row;
  summary: ComponentType<{ row: Row }>;
  onOpen(row: Row): void;
  onMenu?(event: GestureResponderEvent, row: Row): void;
}

/** A record's summary, made tappable. */
function ListRow<Row>({
  row,
  summary: RowSummary,
  onOpen,
  onMenu,
}: Props<Row>) {
  return (
    <Touchable
      style={styles.row}
      onPress={() => onOpen(row)}
      onMenu={onMenu && (event => onMenu(event, row))}
    >
      <RowSummary row={row} />
    </Touchable>
  );
}

export default memo(ListRow) as typeof ListRow;

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
