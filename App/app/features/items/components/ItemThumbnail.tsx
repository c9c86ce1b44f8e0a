import type { Item } from '@unbolt/data/items/schema';

import Thumbnail from '@app/components/Thumbnail';

import { partIcon } from '../partIcon';

export default function ItemThumbnail({
  item,
  size,
}: {
  item: Item;
  size?: number;
}) {
  return <Thumbnail icon={partIcon(item.name)} size={size} />;
}
