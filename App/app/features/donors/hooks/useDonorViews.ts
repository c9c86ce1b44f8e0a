import { useTranslation } from 'react-i18next';

import type { DonorFields } from '@unbolt/data/donors/schema';

import { asCode, asText, labelled } from '@app/features/history/FieldViews';
import { useFormat } from '@app/hooks/useFormat';

export function useDonorViews() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return labelled<DonorFields>(field => t(`donors.fields.${field}`), {
    number: asCode,
    make: asText,
    model: asText,
    generation: asText,
    body: asCode,
    engine: asCode,
    year: { show: year => year?.toString() },
    plate: asCode,
    vin: asCode,
    color: asText,
    paintCode: asCode,
    steering: { show: side => side && t(`donors.steering.${side}`) },
    drive: { show: drive => drive && t(`donors.drive.${drive}`) },
    gearbox: { show: gearbox => gearbox && t(`donors.gearbox.${gearbox}`) },
    mileageKm: { show: km => (km === null ? '' : `${km} ${t('donors.km')}`) },
    trim: asText,
    comment: asText,
    note: asText,
    purchaseCost: { show: cost => (cost ? money(cost) : '') },
  });
}
