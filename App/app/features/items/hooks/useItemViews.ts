import { useTranslation } from 'react-i18next';

import { carTitle } from '@unbolt/data/donors/car';
import {
  type Item,
  type ItemFields,
  marketplaces,
} from '@unbolt/data/items/schema';

import { asCode, asText, labelled } from '@app/features/history/FieldViews';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useFormat } from '@app/hooks/useFormat';

export type ShownItem = Omit<ItemFields, 'donorId' | 'shelfId'> &
  Pick<Item, 'car' | 'shelfCode'>;

export function useItemViews() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { nameOf } = useWarehouses();
  const asMoney = { show: (amount?: number) => (amount ? money(amount) : '') };
  const asLines = { show: (entries: string[]) => entries.join('\n') };

  return labelled<ShownItem>(field => t(`items.fields.${field}`), {
    name: asText,
    oemNumber: asCode,
    crossNumbers: { ...asLines, isCode: true },
    maker: asText,
    marking: asCode,
    condition: { show: condition => t(`items.condition.${condition}`) },
    side: { show: side => side && t(`items.side.${side}`) },
    frontRear: { show: end => end && t(`items.frontRear.${end}`) },
    applicability: asLines,
    car: { show: car => car && carTitle(car) },
    warehouseId: { show: nameOf },
    shelfCode: { show: code => code },
    price: asMoney,
    cost: asMoney,
    installPrice: asMoney,
    marketplacePrices: {
      show: prices =>
        marketplaces
          .flatMap(name => {
            const price = prices[name];
            return price === undefined
              ? []
              : `${t(`items.marketplaces.${name}`)} ${money(price)}`;
          })
          .join('\n'),
    },
    textBlock: asText,
    exportGroup: asText,
  });
}
