import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Item } from '@unbolt/data/items/schema';
import { isInYard } from '@unbolt/data/items/state';

import Facts from '@app/components/Facts';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCan } from '@app/data/session/member';
import { factsOf } from '@app/features/history/FieldViews';

import { type ShownItem, useItemViews } from '../hooks/useItemViews';

/** The bar cuts a longer one short. */
const ARTICLE_IN_BAR = 12;

export default function ItemFacts({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const fact = factsOf<ShownItem>(useItemViews(), item);
  const canOpenDonor = useCan('donors.read');
  const [showsAllNumbers, setShowsAllNumbers] = useState(false);
  const { donorId, shelfId, warehouseId } = item;
  const [firstNumber, ...moreNumbers] = item.crossNumbers;

  return (
    <>
      <Facts
        caption={t('items.part')}
        facts={[
          item.article.length > ARTICLE_IN_BAR && {
            label: t('items.fields.article'),
            value: item.article,
            isCode: true,
          },
          isInYard(item) && {
            label: t('items.location'),
            value: `${fact('warehouseId').value ?? ''} · ${item.shelfCode ?? t('warehouses.noShelf')}`,
            onPress: () =>
              shelfId
                ? navigate('Shelf', { id: shelfId })
                : navigate('Warehouses', { id: warehouseId }),
          },
          {
            ...fact('car'),
            onPress:
              donorId && canOpenDonor
                ? () => navigate('Donor', { id: donorId })
                : undefined,
          },
          fact('oemNumber'),
          {
            ...fact('crossNumbers'),
            ...(moreNumbers.length > 0 &&
              !showsAllNumbers && {
                value: `${firstNumber} +${moreNumbers.length}`,
                onPress: () => setShowsAllNumbers(true),
              }),
          },
          ...(
            ['maker', 'marking', 'condition', 'side', 'frontRear'] as const
          ).map(fact),
        ]}
      />
      <Facts
        caption={t('items.selling')}
        facts={(
          ['installPrice', 'cost', 'marketplacePrices', 'exportGroup'] as const
        ).map(fact)}
      />
      <Group caption={t('items.fields.applicability')}>
        {item.applicability.map((car, index) => (
          <Row key={index} label={car} />
        ))}
      </Group>
      <Group caption={t('items.fields.textBlock')}>
        {item.textBlock ? <Row label={item.textBlock} /> : null}
      </Group>
    </>
  );
}
