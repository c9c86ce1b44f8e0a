import { useTranslation } from 'react-i18next';

import { carTitle } from '@unbolt/data/donors/car';
import { type OfferRow, offerState } from '@unbolt/data/storefront/schema';

import Summary from '@app/components/list/Summary';
import { useFormat } from '@app/hooks/useFormat';

import KitBadge from './KitBadge';
import OfferCover from './OfferCover';

export default function OfferSummary({ row: offer }: { row: OfferRow }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const count = offer.itemIds.length;
  return (
    <Summary
      picture={<OfferCover offer={offer} />}
      title={offer.title}
      detail={`${carTitle(offer.car)}\n${t('storefront.partCount', { count })}`}
      amount={money(offer.price)}
      badges={<KitBadge state={offerState(offer)} />}
      isGreyed={offer.archived}
    />
  );
}
