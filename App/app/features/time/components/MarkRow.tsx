import { useTranslation } from 'react-i18next';

import { mdiLogin, mdiLogout } from '@mdi/js';

import type { Shift, TimeMark } from '@unbolt/data/time/schema';

import Badge from '@app/components/Badge';
import Icon from '@app/components/Icon';
import Summary from '@app/components/list/Summary';

import { useTimeWords } from '../hooks/useTimeWords';
import ShiftBadge from './ShiftBadge';
import Verdict from './Verdict';

export default function MarkRow({
  mark,
  shift,
}: {
  mark: TimeMark;
  shift: Shift;
}) {
  const { t } = useTranslation();
  const words = useTimeWords();
  const { type, state, warehouseName, distanceM } = mark;
  const place =
    warehouseName !== null && distanceM !== null
      ? words.distanceFrom(warehouseName, distanceM)
      : t(mark.manual ? 'time.manual' : 'time.noPosition');
  const statuses = {
    pending: shift.status,
    accepted: 'closed',
    rejected: 'rejected',
  } as const;
  const isFlagged = mark.offsite && shift.status === 'flagged';
  return (
    <>
      <Summary
        picture={<Icon path={type === 'in' ? mdiLogin : mdiLogout} size={22} />}
        title={`${t(`time.types.${type}`)} ${words.clock(mark)}`}
        detail={place}
        isGreyed={state === 'rejected'}
        badges={
          <>
            {!isFlagged && <ShiftBadge status={statuses[state]} />}
            {mark.offsite && <Badge tone="waiting" label={t('time.offsite')} />}
          </>
        }
      />
      <Verdict mark={mark} />
    </>
  );
}
