import { useTranslation } from 'react-i18next';

import { itemLabel, shelfLabel, tagLabel } from '@unbolt/data/labels/label';

import { useRead } from '@app/data/hooks/useRead';
import type { Language } from '@app/locales/createI18n';

export const SAMPLE_TAG = 'A0000';

/** One of the three. */
export interface Bearer {
  itemId?: string;
  shelfId?: string;
  tag?: string;
}

const byId = (id?: string) => (id ? { id } : null);

export function useLabel({ itemId, shelfId, tag }: Bearer) {
  const { i18n } = useTranslation();
  const item = useRead('getItem', byId(itemId)).data;
  const shelf = useRead('getShelf', byId(shelfId)).data;
  const warehouse = useRead('getWarehouse', byId(shelf?.warehouseId)).data;
  if (item) return itemLabel(item, i18n.language as Language);
  if (shelf) return shelfLabel(shelf, warehouse);
  return tag ? tagLabel(tag) : undefined;
}
