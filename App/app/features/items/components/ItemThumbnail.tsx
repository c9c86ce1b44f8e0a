import type { Item } from '@unbolt/data/items/schema';

import CardThumbnail from '@app/features/photos/components/CardThumbnail';

import { partIcon } from '../partIcon';

export default function ItemThumbnail({
  item,
  size,
}: {
  item: Item;
  size?: number;
}) {
  return <CardThumbnail card={item} icon={partIcon(item.name)} size={size} />;
}
