import type { TFunction } from 'i18next';

import type { Item } from '@unbolt/data/items/schema';

/** "Door, front left". A name that says where the part sits is left as it is. */
export function partTitle(
  { name, frontRear, side }: Pick<Item, 'name' | 'frontRear' | 'side'>,
  t: TFunction,
): string {
  const position = [
    frontRear &&
      !/front|rear|перед|задн/i.test(name) &&
      t(`items.position.${frontRear}`),
    side &&
      !/left|right|(^|[\s,(])(лев|прав)/i.test(name) &&
      t(`items.position.${side}`),
  ]
    .filter(Boolean)
    .join(' ');
  return position ? `${name}, ${position}` : name;
}
