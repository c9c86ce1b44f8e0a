import { useTranslation } from 'react-i18next';

import { mdiCarSide } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import type { IntakeSummary } from '@unbolt/data/intakes/routes';

import Summary from '@app/components/list/Summary';
import Thumbnail from '@app/components/Thumbnail';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useFormat } from '@app/hooks/useFormat';

import { useTally } from '../hooks/useTally';
import IntakeBadge from './IntakeBadge';

export default function IntakeRow({ row: intake }: { row: IntakeSummary }) {
  const { t } = useTranslation();
  const { dayOf } = useFormat();
  const { parts, points } = useTally(intake);
  const { donorNumber: number } = intake;
  return (
    <Summary
      picture={<Thumbnail icon={mdiCarSide} />}
      title={carTitle(intake.car)}
      mark={<QueuedBadge id={intake.id} />}
      detail={`${dayOf(intake.createdAt)} · ${intake.userName}`}
      codes={[
        number && t('donors.numbered', { number }),
        t('items.count', { count: parts }),
      ]
        .filter(Boolean)
        .join(' · ')}
      amount={t('intakes.pointCount', { count: points })}
      badges={<IntakeBadge intake={intake} />}
    />
  );
}
