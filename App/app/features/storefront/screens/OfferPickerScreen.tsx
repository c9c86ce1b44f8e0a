import { useTranslation } from 'react-i18next';

import { mdiCarCog } from '@mdi/js';

import ListRow from '@app/components/list/ListRow';
import PickerSheet from '@app/components/list/PickerSheet';
import { useList } from '@app/data/hooks/useList';
import { useAnswer } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';

import OfferSummary from '../components/OfferSummary';

export default function OfferPickerScreen() {
  const { t } = useTranslation();
  const answer = useAnswer('KitOfferPicker');
  const [q, searchField] = useSearchText();
  return (
    <PickerSheet
      title={t('storefront.offer.pick')}
      search={{ placeholder: t('storefront.offer.search'), ...searchField }}
      list={useList('listKitOffers', { q, complete: true })}
      keyOf={offer => offer.id}
      renderRow={offer => (
        <ListRow row={offer} summary={OfferSummary} onOpen={answer} />
      )}
      empty={{
        icon: mdiCarCog,
        title: t(q ? 'search.nothing' : 'storefront.offer.empty'),
      }}
    />
  );
}
