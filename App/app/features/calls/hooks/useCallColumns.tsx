import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Call } from '@unbolt/data/calls/schema';

import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import { formatDuration } from '@app/features/attachments/duration';
import { useFormat } from '@app/hooks/useFormat';

import CallBadges from '../components/CallBadges';
import CallIcon from '../components/CallIcon';
import { callerOf } from '../kinds';

export function useCallColumns() {
  const { t } = useTranslation();
  const { moment } = useFormat();
  return useMemo(
    (): Column<Call>[] => [
      {
        title: t('calls.fields.customerId'),
        render: call => (
          <TitleCell
            picture={<CallIcon call={call} />}
            title={callerOf(call, t)}
            detail={call.customerId ? call.phone : undefined}
          />
        ),
      },
      {
        title: t('calls.call'),
        width: 130,
        render: call => <CallBadges call={call} align="flex-start" />,
      },
      {
        title: t('calls.fields.itemId'),
        width: 220,
        needsWidth: 1000,
        render: call => call.part?.name,
      },
      {
        title: t('calls.fields.answeredBy'),
        width: 170,
        needsWidth: 800,
        render: call => call.answeredByName,
      },
      {
        title: t('calls.fields.durationS'),
        width: 90,
        needsWidth: 720,
        render: ({ durationS }) => (durationS ? formatDuration(durationS) : ''),
      },
      {
        title: t('calls.fields.at'),
        width: 160,
        needsWidth: 520,
        render: call => moment(call.at),
      },
    ],
    [t, moment],
  );
}
