import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { carLine } from '@unbolt/data/donors/car';
import type { ItemSort } from '@unbolt/data/items/filters';
import type { Item } from '@unbolt/data/items/schema';

import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useFormat } from '@app/hooks/useFormat';

import ItemStatusBadge from '../components/ItemStatusBadge';
import ItemThumbnail from '../components/ItemThumbnail';
import { partTitle } from '../partTitle';

export function useItemColumns() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    (): Column<Item, ItemSort>[] => [
      {
        title: t('items.fields.article'),
        sortKey: 'article',
        width: 80,
        needsWidth: 440,
        isCode: true,
        render: item => item.article || '…',
      },
      {
        title: t('items.part'),
        sortKey: 'name',
        render: item => (
          <TitleCell
            picture={<ItemThumbnail item={item} size={40} />}
            title={partTitle(item, t)}
            detail={item.car ? carLine(item.car) : undefined}
            mark={<QueuedBadge id={item.id} />}
            isGreyed={item.deleted}
          />
        ),
      },
      {
        title: t('items.fields.oemNumber'),
        width: 124,
        needsWidth: 760,
        isCode: true,
        render: item => item.oemNumber,
      },
      {
        title: t('items.added'),
        sortKey: 'createdAt',
        width: 124,
        needsWidth: 1020,
        render: item => format.dayOf(item.createdAt),
      },
      {
        title: t('items.fields.shelfCode'),
        sortKey: 'shelf',
        width: 72,
        needsWidth: 620,
        isCode: true,
        render: item => item.shelfCode,
      },
      {
        title: t('items.fields.status'),
        width: 96,
        needsWidth: 480,
        render: item => <ItemStatusBadge item={item} />,
      },
      {
        title: t('items.fields.price'),
        sortKey: 'price',
        width: 104,
        isNumber: true,
        render: item => format.money(item.price),
      },
    ],
    [format, t],
  );
}
