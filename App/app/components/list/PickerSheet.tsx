import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsDesk } from '@app/hooks/useIsDesk';

import Group from '../Group';
import Sheet from '../page/Sheet';
import SearchField from '../SearchField';
import RowList, { type RowListProps } from './RowList';

interface Props<Row> extends Omit<RowListProps<Row>, 'header'> {
  title: string;
  search: ComponentProps<typeof SearchField>;
  /** Rows above the list, such as "New…" and "None". */
  children?: ReactNode;
}

export default function PickerSheet<Row>({
  title,
  search,
  children,
  ...rows
}: Props<Row>) {
  const isDesk = useIsDesk();
  return (
    <Sheet title={title} size="list">
      <RowList
        {...rows}
        style={styles.rows}
        header={
          <>
            <SearchField autoFocus={isDesk} {...search} />
            <Group>{children}</Group>
          </>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: 12 } });
