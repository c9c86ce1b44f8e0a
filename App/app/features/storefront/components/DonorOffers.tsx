import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlusCircleOutline } from '@mdi/js';

import Group from '@app/components/Group';
import ListRow from '@app/components/list/ListRow';
import Row from '@app/components/Row';
import { useList } from '@app/data/hooks/useList';
import { useAsk } from '@app/hooks/useAsk';

import OfferSummary from './OfferSummary';

export default function DonorOffers({ donorId }: { donorId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const offers = useList('listKitOffers', { donorId });
  const open = (offer?: { id: string }) =>
    offer && navigate('KitOffer', { id: offer.id });
  return (
    <Group caption={t('storefront.offer.ofDonor')}>
      {offers.data?.map(offer => (
        <ListRow
          key={offer.id}
          row={offer}
          summary={OfferSummary}
          onOpen={open}
        />
      ))}
      <Row
        label={t('storefront.offer.fromDonor')}
        icon={mdiPlusCircleOutline}
        ink="accent"
        onPress={() => ask('KitOfferEditor', { donorId }).then(open)}
      />
    </Group>
  );
}
