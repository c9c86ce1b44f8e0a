import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiBookshelf } from '@mdi/js';

import { isInYard } from '@unbolt/data/items/state';
import type { Hit } from '@unbolt/data/search/schema';

import Badge from '@app/components/Badge';
import type { Column } from '@app/components/list/Column';
import type { ListPageProps } from '@app/components/list/ListPage';
import SplitListPage from '@app/components/list/SplitListPage';
import Summary from '@app/components/list/Summary';
import Thumbnail from '@app/components/Thumbnail';
import ItemSummary from '@app/features/items/components/ItemSummary';
import { useItemActions } from '@app/features/items/hooks/useItemActions';
import { useItemColumns } from '@app/features/items/hooks/useItemColumns';
import ItemCardScreen from '@app/features/items/screens/ItemCardScreen';
import PartialCopyBanner from '@app/features/sync/components/PartialCopyBanner';
import { useDetailPane } from '@app/hooks/useDetailPane';

interface Props extends Pick<
  ListPageProps<Hit>,
  'bar' | 'list' | 'empty' | 'sorting' | 'selection' | 'children'
> {
  openId: string | undefined;
}

const keyOf = (hit: Hit) => (hit.kind === 'item' ? hit.item.id : hit.shelf.id);

const hasReason = (hit?: Hit) =>
  hit?.kind === 'item' && hit.reason !== 'filter';

function Reason({ hit }: { hit: Hit }) {
  const { t } = useTranslation();
  const reason = hit.kind === 'item' ? hit.reason : 'shelf';
  return (
    reason !== 'filter' && (
      <Badge tone="accent" label={t(`search.reasons.${reason}`)} />
    )
  );
}

function HitSummary({ row }: { row: Hit }) {
  const reason = <Reason hit={row} />;
  return row.kind === 'item' ? (
    <ItemSummary row={row.item} reason={hasReason(row) && reason} />
  ) : (
    <Summary
      picture={<Thumbnail icon={mdiBookshelf} />}
      title={row.shelf.code}
      badges={reason}
    />
  );
}

/** Any list of parts: the stock, a shelf, a donor's parts or a pick list. */
export default function HitsPage({ openId, ...page }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pane = useDetailPane('Item', openId);
  const actionsFor = useItemActions();
  const itemColumns = useItemColumns();
  const showsReasons = page.list.data?.some(hasReason);

  const columns = useMemo(() => {
    const shared = itemColumns.map((column): Column<Hit> => ({
      ...column,
      render: hit =>
        hit.kind === 'item'
          ? column.render(hit.item)
          : column.width
            ? ''
            : hit.shelf.code,
    }));
    const reason: Column<Hit> = {
      title: t('search.match'),
      width: 116,
      needsWidth: 560,
      render: hit => <Reason hit={hit} />,
    };
    return showsReasons
      ? [...shared.slice(0, -2), reason, ...shared.slice(-2)]
      : shared;
  }, [itemColumns, showsReasons, t]);

  return (
    <SplitListPage
      pane={pane}
      card={ItemCardScreen}
      {...page}
      keyOf={keyOf}
      columns={columns}
      summary={HitSummary}
      isSelectable={hit => hit.kind === 'item' && isInYard(hit.item)}
      onOpen={hit =>
        hit.kind === 'item'
          ? pane.open(hit.item.id)
          : navigation.navigate('Shelf', { id: hit.shelf.id })
      }
      menuFor={hit =>
        hit.kind === 'item' ? Object.values(actionsFor(hit.item)).flat() : []
      }
    >
      <PartialCopyBanner />
      {page.children}
    </SplitListPage>
  );
}
