import { useTranslation } from 'react-i18next';

import type { Shelf } from '@unbolt/data/warehouses/schema';

import { useFailureText } from '@app/components/useFailureText';
import { failureOf } from '@app/data/Failure';
import { useDevice } from '@app/device/Device';
import { useReadTag } from '@app/features/scan/hooks/useReadTag';
import { shortCode } from '@app/features/scan/shortCode';

import { useWarehouses } from './useWarehouses';

interface Options {
  /** Only this warehouse's shelves will do. */
  warehouseId?: string;
  onShelf(shelf: Shelf): void;
  onMiss(why: string): void;
}

/** Handles a scan that should be a shelf's tag. */
export function useShelfScan({ warehouseId, onShelf, onMiss }: Options) {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  const { nameOf } = useWarehouses();
  const readTag = useReadTag();
  const word = useFailureText();

  /** The shelf, or why there is none. */
  async function find(read: string): Promise<Shelf | string> {
    const { item, shelf } = await readTag(read);
    if (item) return t('warehouses.isPart', { code: item.article });
    if (!shelf) return t('warehouses.unknown', { code: shortCode(read) });
    if (shelf.archived) return t('warehouses.shelfArchived');
    if (!warehouseId || shelf.warehouseId === warehouseId) return shelf;
    const name = nameOf(shelf.warehouseId);
    return t('warehouses.isElsewhere', { code: shelf.code, name });
  }

  return async (code: string) => {
    const found = await find(code).catch(error => word(failureOf(error)));
    buzz(typeof found === 'string' ? 'bad' : 'good');
    if (typeof found === 'string') onMiss(found);
    else onShelf(found);
  };
}
