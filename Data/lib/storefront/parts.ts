import type { Item } from '../items/schema';
import { requireInStock } from '../items/state';
import { refuse } from '../Problem';
import type { Work } from '../records/Work';
import type { KitPart } from './schema';

export const kitPartOf = ({
  id: itemId,
  article,
  name,
}: Pick<Item, 'id' | 'article' | 'name'>): KitPart => ({
  itemId,
  article,
  name,
});

export const pricedPartOf = (
  item: Pick<Item, 'id' | 'article' | 'name' | 'price'>,
) => ({
  ...kitPartOf(item),
  price: item.price,
});

/** Refuses by naming the first part that is not in stock, or is another car's. */
export async function loadKitParts(
  work: Work,
  donorId: string,
  itemIds: readonly string[],
) {
  const items = await work.loadMany('item', itemIds, 'none');
  return items.map(item => {
    const { article, name } = item;
    if (item.donorId !== donorId) refuse('kit_other_donor', { article, name });
    requireInStock(item);
    return kitPartOf(item);
  });
}
