import type { Item } from '../items/schema';
import { isInYard } from '../items/state';
import { naturalOrder } from '../search/folding';
import { sortBy } from '../search/smallLists';
import { whereabouts } from './report';

/**
 * Copies that an import made of one code bear the same old tag, so each scan of
 * it counts one more of them: those of this shelf first, those gone last.
 */
export function copyToCount(
  shelfId: string,
  copies: readonly Item[],
  isCounted: (copy: Item) => boolean,
): Item | undefined {
  const distance = (copy: Item) =>
    whereabouts(copy) === shelfId ? 0 : isInYard(copy) ? 1 : 2;
  return sortBy(
    copies.filter(copy => !copy.deleted),
    copy =>
      [
        Number(isCounted(copy)),
        distance(copy),
        naturalOrder(copy.article),
      ].join(),
  )[0];
}
