import type { TFunction } from 'i18next';

import { titleWithPosition } from '@unbolt/data/items/position';
import type { Item } from '@unbolt/data/items/schema';

export const partTitle = (
  part: Pick<Item, 'name' | 'frontRear' | 'side'>,
  t: TFunction,
) => titleWithPosition(part, position => t(`items.position.${position}`));
