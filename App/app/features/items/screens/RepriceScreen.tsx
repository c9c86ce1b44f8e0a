import { useTranslation } from 'react-i18next';

import * as z from 'zod';

import { money } from '@unbolt/data/fields';
import { pricePercent } from '@unbolt/data/items/routes';

import Chips from '@app/components/Chips';
import FormSheet from '@app/components/form/FormSheet';
import MoneyField from '@app/components/form/MoneyField';
import NumberField from '@app/components/form/NumberField';
import Group from '@app/components/Group';
import Text from '@app/components/Text';
import { useCommand } from '@app/data/hooks/useCommand';
import { useAnswer } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';

const ways = ['set', 'lower', 'raise'] as const;

interface Values {
  way: (typeof ways)[number];
  price: number | undefined;
  percent: number | null;
}

const upTo = (limit: number | null) =>
  z
    .int()
    .min(1)
    .max(Math.abs(limit ?? 0));

const schema = z.discriminatedUnion('way', [
  z.object({ way: z.literal('set'), price: money }),
  z.object({ way: z.literal('lower'), percent: upTo(pricePercent.minValue) }),
  z.object({ way: z.literal('raise'), percent: upTo(pricePercent.maxValue) }),
]);

export default function RepriceScreen({ ids }: { ids: string[] }) {
  const { t } = useTranslation();
  const answer = useAnswer('Reprice');
  const reprice = useCommand('repriceItems');
  const form = useForm<Values>({
    schema,
    initial: { way: 'set', price: undefined, percent: null },
    async onSubmit({ way, price, percent }) {
      const change =
        way === 'set'
          ? { price }
          : { percent: (percent ?? 0) * (way === 'lower' ? -1 : 1) };
      answer((await reprice.run({ ids, ...change })).data);
    },
  });

  return (
    <FormSheet
      title={t('items.repriceTitle', { count: ids.length })}
      form={form}
      needsConnection
      isThrowaway
    >
      <Chips
        chips={ways.map(way => ({
          label: t(`items.repriceWays.${way}`),
          isChecked: form.values.way === way,
          onPress: () => form.change({ way }),
        }))}
      />
      <Group footer={t('items.repriceHint')}>
        {form.values.way === 'set' ? (
          <MoneyField
            label={t('items.newPrice')}
            isOptional
            autoFocus
            {...form.field('price')}
          />
        ) : (
          <NumberField
            label={t('items.percent')}
            trailing={<Text ink="secondary">%</Text>}
            autoFocus
            {...form.field('percent')}
          />
        )}
      </Group>
    </FormSheet>
  );
}
