import { useTranslation } from 'react-i18next';

import { mdiCarSide, mdiCheck } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import type { Donor } from '@unbolt/data/donors/schema';

import Icon from '@app/components/Icon';
import Summary from '@app/components/list/Summary';
import CardThumbnail from '@app/features/photos/components/CardThumbnail';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';

export default function DonorSummary({
  row: donor,
  isChecked,
}: {
  row: Donor;
  isChecked?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <Summary
      picture={<CardThumbnail card={donor} icon={mdiCarSide} />}
      title={carTitle(donor)}
      mark={<QueuedBadge id={donor.id} />}
      detail={[donor.body, donor.engine, donor.color]
        .filter(Boolean)
        .join(' · ')}
      codes={donor.vin || donor.plate}
      amount={donor.number && t('donors.numbered', { number: donor.number })}
      amountInk="secondary"
      badges={isChecked && <Icon path={mdiCheck} ink="accent" />}
    />
  );
}
