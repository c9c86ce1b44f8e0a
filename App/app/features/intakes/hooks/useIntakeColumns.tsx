import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiCarSide } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import type { IntakeSummary } from '@unbolt/data/intakes/routes';

import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import Thumbnail from '@app/components/Thumbnail';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useFormat } from '@app/hooks/useFormat';

import IntakeBadge from '../components/IntakeBadge';
import TallyCell from '../components/TallyCell';

export function useIntakeColumns() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    (): Column<IntakeSummary>[] => [
      {
        title: t('donors.car'),
        render: ({ id, car, donorNumber: number }) => (
          <TitleCell
            picture={<Thumbnail icon={mdiCarSide} size={40} />}
            title={carTitle(car)}
            mark={<QueuedBadge id={id} />}
            detail={[number && t('donors.numbered', { number }), car.body]
              .filter(Boolean)
              .join(' · ')}
          />
        ),
      },
      {
        title: t('intakes.begun'),
        width: 180,
        render: ({ createdAt }) => format.moment(createdAt),
      },
      {
        title: t('intakes.begunBy'),
        width: 190,
        needsWidth: 860,
        render: ({ userName }) => userName,
      },
      ...(['parts', 'points'] as const).map(figure => ({
        title: t(`intakes.${figure}`),
        width: 90,
        isNumber: true,
        render: (intake: IntakeSummary) => (
          <TallyCell intake={intake} of={figure} />
        ),
      })),
      {
        title: t('items.fields.status'),
        width: 130,
        render: intake => <IntakeBadge intake={intake} />,
      },
    ],
    [t, format],
  );
}
