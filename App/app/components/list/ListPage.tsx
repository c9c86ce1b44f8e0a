import type { ComponentType, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import useLatestCallback from 'use-latest-callback';

import { usePalette } from '@app/theme';

import { type Actions, offered } from '../Action';
import { useIsWide } from '../page/exit';
import PageBar, { type PageBarProps } from '../page/PageBar';
import PageHead from '../page/PageHead';
import { usePrompts } from '../prompts/prompts';
import ListRow from './ListRow';
import RowList from './RowList';
import Table, { type TableProps } from './Table';

export interface ListPageProps<Row> extends Omit<TableProps<Row>, 'onMenu'> {
  bar: PageBarProps;
  /** A row on a phone. */
  summary: ComponentType<{ row: Row }>;
  /** Offered on a long press or a right click. */
  menuFor?(row: Row): Actions;
  /** Above the rows: search, filters, figures. */
  children?: ReactNode;
}

/** A screen that is a list: rows on a phone, and a table on a desk. */
export default function ListPage<Row>({
  bar,
  summary,
  menuFor,
  children,
  ...table
}: ListPageProps<Row>) {
  const { page } = usePalette();
  const { showMenu } = usePrompts();
  const isWide = useIsWide();
  const onOpen = useLatestCallback(table.onOpen);
  const showRowMenu = useLatestCallback(
    (event: GestureResponderEvent, row: Row) => {
      const actions = offered(menuFor?.(row));
      if (actions.length > 0) showMenu(event, actions);
    },
  );
  const onMenu = menuFor && showRowMenu;
  const header = (
    <>
      <PageHead {...bar} />
      {children}
    </>
  );

  return (
    <View style={[styles.page, { backgroundColor: page }]}>
      <PageBar {...bar} />
      {isWide ? (
        <View style={styles.desk}>
          {header}
          <Table {...table} onOpen={onOpen} onMenu={onMenu} />
        </View>
      ) : (
        <RowList
          list={table.list}
          keyOf={table.keyOf}
          empty={table.empty}
          header={header}
          renderRow={row => (
            <ListRow
              row={row}
              summary={summary}
              onOpen={onOpen}
              onMenu={onMenu}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  desk: { flex: 1, gap: 12, paddingHorizontal: 24 },
});
