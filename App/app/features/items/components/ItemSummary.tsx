import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { carLine } from '@unbolt/data/donors/car';
import type { Item } from '@unbolt/data/items/schema';
import { canReserve } from '@unbolt/data/items/state';

import Summary from '@app/components/list/Summary';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useFormat } from '@app/hooks/useFormat';

import { partTitle } from '../partTitle';
import ItemStatusBadge from './ItemStatusBadge';
import ItemThumbnail from './ItemThumbnail';

interface Props {
  row: Item;
  /** Why a search found it. It stands in for the badge of a part that is simply in stock. */
  reason?: ReactNode;
  /** In place of the card's price and status, as on a deal's line. */
  price?: number;
}

export default function ItemSummary({ row: item, reason, price }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const showsStatus = price === undefined && !(reason && canReserve(item));
  return (
    <Summary
      picture={<ItemThumbnail item={item} />}
      title={partTitle(item, t)}
      mark={<QueuedBadge id={item.id} />}
      detail={item.car ? carLine(item.car) : undefined}
      codes={[item.article || t('items.articlePending'), item.shelfCode]
        .filter(Boolean)
        .join(' · ')}
      amount={format.money(price ?? item.price)}
      isGreyed={item.deleted}
      badges={
        <>
          {reason}
          {showsStatus && <ItemStatusBadge item={item} />}
        </>
      }
    />
  );
}
