import SplitView, { type SplitViewProps } from '../page/SplitView';
import ListPage, { type ListPageProps } from './ListPage';

interface Props<Row>
  extends
    Omit<SplitViewProps, 'children'>,
    Omit<ListPageProps<Row>, 'openKey' | 'onOpen'> {
  /** For rows that do something other than open the card with their key. */
  onOpen?(row: Row): void;
}

/** A list whose rows open their card: beside it on a desk, over it on a phone. */
export default function SplitListPage<Row>({
  pane,
  card,
  ...page
}: Props<Row>) {
  return (
    <SplitView pane={pane} card={card}>
      <ListPage
        openKey={pane.id}
        onOpen={row => pane.open(page.keyOf(row))}
        {...page}
      />
    </SplitView>
  );
}
