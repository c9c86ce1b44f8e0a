import type { TFunction } from 'i18next';

import { carTitle } from '@unbolt/data/donors/car';
import type { Item } from '@unbolt/data/items/schema';

import { partTitle } from '@app/features/items/partTitle';

/** All that a customer is told of a part. */
export function partOffer(item: Item, price: string, t: TFunction): string {
  const { car, oemNumber, article } = item;
  const facts = { oemNumber, article, price };
  return [
    partTitle(item, t),
    car && [carTitle(car), car.body, car.engine].filter(Boolean).join(', '),
    ...(['oemNumber', 'article', 'price'] as const).map(
      field => facts[field] && `${t(`items.fields.${field}`)}: ${facts[field]}`,
    ),
  ]
    .filter(Boolean)
    .join('\n');
}
