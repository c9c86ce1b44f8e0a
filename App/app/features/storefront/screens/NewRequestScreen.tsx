import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@unbolt/data/api';
import { carTitle } from '@unbolt/data/donors/car';
import { newId } from '@unbolt/data/records/record';

import FormSheet from '@app/components/form/FormSheet';
import PickerField from '@app/components/form/PickerField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer, useAsk } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

const schema = api.addKitRequest.input;

export default function NewRequestScreen({ offerId }: Routes['NewKitRequest']) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const ask = useAsk();
  const answer = useAnswer('NewKitRequest');
  const add = useCommand('addKitRequest');
  const [id] = useState(() => newId());
  const form = useForm({
    schema,
    initial: { id, offerId, name: '', contact: '', comment: '' },
    onSubmit: values => add.run(schema.parse(values)).then(answer),
  });
  const kit = form.field('offerId');
  const offer = useRead(
    'getKitOffer',
    kit.value ? { id: kit.value } : null,
  ).data;
  const field = (name: 'name' | 'contact' | 'comment') => ({
    label: t(`storefront.request.fields.${name}`),
    ...form.field(name),
  });

  async function pickOffer() {
    const picked = await ask('KitOfferPicker', undefined);
    if (picked) kit.onChange(picked.id);
  }

  return (
    <FormSheet title={t('storefront.request.new')} form={form} needsConnection>
      <Group>
        <PickerField
          label={offer?.title ?? t('storefront.kit')}
          detail={offer && carTitle(offer.car)}
          value={offer ? money(offer.price) : t('common.select')}
          error={kit.error}
          onPress={pickOffer}
        />
      </Group>
      <Group>
        <TextField
          autoFocus={Boolean(offerId)}
          autoCapitalize="words"
          {...field('name')}
        />
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          {...field('contact')}
        />
        <TextField multiline {...field('comment')} />
      </Group>
    </FormSheet>
  );
}
