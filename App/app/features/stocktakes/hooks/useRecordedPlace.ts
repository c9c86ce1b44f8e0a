import { useTranslation } from 'react-i18next';

import type { Item } from '@unbolt/data/items/schema';

import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';

type Recorded = Pick<Item, 'status' | 'warehouseId' | 'shelfCode'>;

/** Words where a surplus should have been. */
export function useRecordedPlace() {
  const { t } = useTranslation();
  const { nameOf } = useWarehouses();
  return ({ status, warehouseId, shelfCode }: Recorded) =>
    status === 'sold' || status === 'written_off'
      ? t(`stocktakes.recorded.${status}`)
      : t(`stocktakes.recorded.${shelfCode ? 'onShelf' : 'noShelf'}`, {
          warehouse: nameOf(warehouseId) ?? '…',
          code: shelfCode,
        });
}
