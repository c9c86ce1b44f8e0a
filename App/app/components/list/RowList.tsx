import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';

import type { List } from '@app/data/hooks/useList';
import { useIsPainted } from '@app/hooks/useIsPainted';
import { GUTTER, RADIUS, usePalette } from '@app/theme';

import EmptyState, { type EmptyStateProps } from '../EmptyState';
import Pending from '../Pending';

export interface RowListProps<Row> {
  list: List<Row>;
  keyOf(row: Row): string;
  renderRow(row: Row): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** The rows continue a table's head, so they have no margin and a square top. */
  isTable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const FOR_ARROW_KEYS = { dataSet: { row: '' } };
/** As on a phone. The web's default would draw half as many rows again. */
const DRAW_DISTANCE = 250;
const NO_ANCHORING = { disabled: true };

/** Any number of rows on one inset card, with the list's loading, empty and failed states. */
export default function RowList<Row>({
  list,
  keyOf,
  renderRow,
  empty,
  header,
  isTable,
  style,
}: RowListProps<Row>) {
  const { card, hairline } = usePalette();
  const scroller = useRef<FlashListRef<Row>>(null);
  // Rows from the cache come as the server's do, after the page or the chip has answered.
  const isPainted = useIsPainted(list.key);
  const shown = useRef<Row[]>(undefined);
  const data = isPainted ? list.data : shown.current;
  useEffect(() => void (shown.current = data));
  const rows = data ?? [];
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.key]);

  const divider = useMemo(
    () => (
      <View
        style={[
          styles.divider,
          !isTable && styles.inset,
          { backgroundColor: hairline },
        ]}
      />
    ),
    [isTable, hairline],
  );

  return (
    <FlashList
      ref={scroller}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View
          {...FOR_ARROW_KEYS}
          style={[
            styles.row,
            { backgroundColor: card },
            index === 0 && !isTable && styles.first,
            index === rows.length - 1 && styles.last,
          ]}
        >
          {index > 0 && divider}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        data ? <EmptyState {...empty} /> : <Pending read={list} />
      }
      ListFooterComponent={
        data && list.hasMore ? (
          <View role={isTable ? 'row' : undefined}>
            <View role={isTable ? 'cell' : undefined}>
              <Pending read={{ ...list, retry: list.loadMore }} />
            </View>
          </View>
        ) : null
      }
      drawDistance={DRAW_DISTANCE}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[
        styles.content,
        !isTable && styles.margins,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  margins: { paddingHorizontal: GUTTER },
  header: { gap: 12, paddingBottom: 12 },
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  divider: { height: StyleSheet.hairlineWidth },
  inset: { marginLeft: GUTTER },
});
