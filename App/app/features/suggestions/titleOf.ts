import type { TFunction } from 'i18next';

import type { Item } from '@unbolt/data/items/schema';
import type { Named } from '@unbolt/data/suggestions/suggestedParts';

import { partTitle } from '@app/features/items/partTitle';

/** A part that has no card yet is called as its card will be. */
export const titleOf = (part: Named, t: TFunction) =>
  partTitle(part as Item, t);
