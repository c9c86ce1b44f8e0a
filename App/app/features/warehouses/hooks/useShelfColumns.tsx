import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiBookshelf, mdiPrinterOutline } from '@mdi/js';

import type { Reply } from '@unbolt/data/api';

import Button from '@app/components/Button';
import IconButton from '@app/components/IconButton';
import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import Thumbnail from '@app/components/Thumbnail';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import Verdict from '@app/features/stocktakes/components/Verdict';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useFormat } from '@app/hooks/useFormat';

import { useShelfActions } from './useShelfActions';

export type ShelfRow = Reply<'listShelves'>['data'][number];

function LatestVerdict({ id }: { id: string }) {
  const stocktake = useRead('getStocktake', { id }).data;
  return stocktake && <Verdict stocktake={stocktake} />;
}

function ShelfButtons({ shelf }: { shelf: ShelfRow }) {
  const { count, print } = useShelfActions()(shelf);
  return (
    <>
      {count && <Button isPlain {...count} />}
      {print && <IconButton {...print} icon={mdiPrinterOutline} />}
    </>
  );
}

export function useShelfColumns() {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const canCount = useCan('stocktake.work');
  const canEdit = useCan('stock.edit');
  return useMemo(() => {
    const columns: (Column<ShelfRow> | false)[] = [
      {
        title: t('items.fields.shelfCode'),
        render: ({ id, code }) => (
          <TitleCell
            picture={<Thumbnail icon={mdiBookshelf} size={36} />}
            title={code}
            mark={<QueuedBadge id={id} />}
          />
        ),
      },
      {
        title: t('warehouses.parts'),
        width: 130,
        render: shelf => shelf.itemCount || '',
      },
      canCount && {
        title: t('stocktakes.lastCounted'),
        width: 200,
        render: ({ countedAt }) => countedAt && moment(countedAt),
      },
      canCount && {
        title: t('stocktakes.result'),
        width: 380,
        needsWidth: 1080,
        render: ({ stocktakeId }) =>
          stocktakeId && <LatestVerdict id={stocktakeId} />,
      },
      canEdit && {
        title: t('warehouses.actions'),
        width: 220,
        isNumber: true,
        render: shelf => <ShelfButtons shelf={shelf} />,
      },
    ];
    return columns.filter(column => column !== false);
  }, [t, moment, canCount, canEdit]);
}
