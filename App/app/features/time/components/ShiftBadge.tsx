import { useTranslation } from 'react-i18next';

import type { ShiftStatus } from '@unbolt/data/time/schema';

import Badge from '@app/components/Badge';

import { shiftTones } from '../shiftTones';

export default function ShiftBadge({ status }: { status: ShiftStatus }) {
  const { t } = useTranslation();
  return (
    <Badge tone={shiftTones[status]} label={t(`time.statuses.${status}`)} />
  );
}
