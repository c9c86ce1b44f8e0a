import { useTranslation } from 'react-i18next';

import { mdiHistory } from '@mdi/js';

import {
  blankDelivery,
  type Delivery,
  deliveryFields,
} from '@unbolt/data/deliveries/schema';
import { id } from '@unbolt/data/fields';
import { foldWords } from '@unbolt/data/search/folding';

import Chips from '@app/components/Chips';
import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';
import { useEditor } from '@app/hooks/useEditor';

interface Props {
  title: string;
  delivery: Delivery | undefined;
  dealId: string;
  customerId: string | null | undefined;
  onSaved(delivery: Delivery): void;
}

const SUGGESTED = 6;

export default function DeliveryForm({
  title,
  delivery,
  dealId,
  customerId,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const form = useEditor('saveDelivery', {
    fields: { ...deliveryFields, dealId: id },
    record: delivery,
    blank: { ...blankDelivery, dealId: '' },
    preset: { dealId },
    onSaved,
  });
  const field = (name: keyof typeof deliveryFields) => ({
    label: t(`deliveries.fields.${name}`),
    ...form.field(name),
  });

  const { carrier, address } = form.values;
  const carriers = useRead('listCarriers', {}).data?.data ?? [];
  const suggested = carriers.includes(carrier)
    ? carriers
    : carriers.filter(each => foldWords(each).includes(foldWords(carrier)));
  const lastAddress = useRead(
    'listDeliveries',
    customerId ? { customerId, limit: 5 } : null,
  ).data?.data.find(earlier => earlier.address)?.address;

  return (
    <FormSheet title={title} form={form} needsConnection>
      <Group>
        <TextField autoCapitalize="words" {...field('carrier')} />
      </Group>
      {suggested.length > 0 && (
        <Chips
          chips={suggested.slice(0, SUGGESTED).map(label => ({
            label,
            isChecked: label === carrier,
            onPress: () => form.change({ carrier: label }),
          }))}
        />
      )}
      <Group>
        <TextField isCode {...field('tracking')} />
        <TextField multiline {...field('address')} />
        {lastAddress && !address && (
          <Row
            label={t('deliveries.sameAddress')}
            detail={lastAddress}
            icon={mdiHistory}
            ink="accent"
            onPress={() => form.change({ address: lastAddress })}
          />
        )}
        <TextField multiline {...field('note')} />
      </Group>
    </FormSheet>
  );
}
