import type { Item } from '@unbolt/data/items/schema';
import type { Shelf } from '@unbolt/data/warehouses/schema';

import { useReadOnce } from '@app/data/hooks/useReadOnce';
import { isSearchable } from '@app/features/search/hooks/useLookUp';

/** What bears a tag: a part, a shelf or neither. */
export interface Tagged {
  item?: Item;
  shelf?: Shelf;
}

/** By article or shelf code alone, never by a part number. It throws when there is no reply. */
export function useReadTag() {
  const readOnce = useReadOnce();
  return async (q: string): Promise<Tagged> => {
    if (!isSearchable(q)) return {};
    const [hit] = (await readOnce('search', { mode: 'home', q })).data;
    return hit?.kind === 'item' ? { item: hit.item } : { shelf: hit?.shelf };
  };
}
