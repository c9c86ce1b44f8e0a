import { useTranslation } from 'react-i18next';

import { carTitle } from '@unbolt/data/donors/car';
import {
  blankOffer,
  offerFields,
  type OfferRow,
} from '@unbolt/data/storefront/schema';

import FormSheet from '@app/components/form/FormSheet';
import MoneyField from '@app/components/form/MoneyField';
import SwitchField from '@app/components/form/SwitchField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import DonorField from '@app/features/donors/components/DonorField';
import { useAnswer } from '@app/hooks/useAsk';
import { useEditor } from '@app/hooks/useEditor';

import PartsField from './PartsField';

interface Props {
  title: string;
  offer: OfferRow | undefined;
  donorId?: string;
}

export default function OfferForm({ title, offer, donorId }: Props) {
  const { t } = useTranslation();
  const form = useEditor('saveKitOffer', {
    fields: offerFields,
    record: offer,
    blank: { ...blankOffer, donorId: null as string | null },
    preset: { donorId },
    onSaved: useAnswer('KitOfferEditor'),
  });
  const donor = form.field('donorId');

  return (
    <FormSheet title={title} form={form} needsConnection>
      <Group footer={t('storefront.offer.reservesNothing')}>
        {offer ? (
          <Row
            label={t('storefront.offer.donor')}
            value={carTitle(offer.car)}
          />
        ) : (
          <DonorField
            {...donor}
            onChange={id =>
              id !== donor.value && form.change({ donorId: id, itemIds: [] })
            }
          />
        )}
        {donor.value && (
          <PartsField
            donorId={donor.value}
            known={offer?.parts}
            {...form.field('itemIds')}
          />
        )}
      </Group>
      <Group>
        <TextField
          label={t('storefront.offer.title')}
          placeholder={t('storefront.offer.titleExample')}
          {...form.field('title')}
        />
        <MoneyField
          label={t('storefront.offer.price')}
          {...form.field('price')}
        />
        <TextField
          multiline
          label={t('storefront.offer.description')}
          {...form.field('description')}
        />
      </Group>
      <Group>
        <SwitchField
          label={t('storefront.offer.publish')}
          {...form.field('published')}
        />
        <SwitchField
          label={t('storefront.offer.showsCar')}
          detail={t('storefront.offer.showsCarHint')}
          {...form.field('showsCar')}
        />
      </Group>
    </FormSheet>
  );
}
