import type { Item } from './schema';

type Position = NonNullable<Item['frontRear' | 'side']>;

/** "Door, front left". A name that says where the part sits is left as it is. */
export function titleWithPosition(
  { name, frontRear, side }: Pick<Item, 'name' | 'frontRear' | 'side'>,
  word: (position: Position) => string,
): string {
  const position = [
    frontRear && !/front|rear|перед|задн/i.test(name) && word(frontRear),
    side && !/left|right|(^|[\s,(])(лев|прав)/i.test(name) && word(side),
  ]
    .filter(Boolean)
    .join(' ');
  return position ? `${name}, ${position}` : name;
}
