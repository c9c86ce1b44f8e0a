import { useTranslation } from 'react-i18next';

import { type ItemFields, marketplaces } from '@unbolt/data/items/schema';

import MoneyField from '@app/components/form/MoneyField';
import Group from '@app/components/Group';
import { useCan } from '@app/data/session/member';
import type { Form } from '@app/hooks/useForm';

export default function PriceFields({ form }: { form: Form<ItemFields> }) {
  const { t } = useTranslation();
  const seesCosts = useCan('costs.read');
  return (
    <>
      <Group caption={t('items.prices')}>
        <MoneyField label={t('items.fields.price')} {...form.field('price')} />
        <MoneyField
          label={t('items.fields.installPrice')}
          {...form.field('installPrice')}
        />
        {seesCosts && (
          <MoneyField label={t('items.fields.cost')} {...form.field('cost')} />
        )}
      </Group>
      <Group caption={t('items.fields.marketplacePrices')}>
        {marketplaces.map(name => (
          <MoneyField
            key={name}
            label={t(`items.marketplaces.${name}`)}
            placeholder={t('items.basePrice')}
            isOptional
            {...form.fieldAt<number | undefined>(`marketplacePrices.${name}`)}
          />
        ))}
      </Group>
    </>
  );
}
