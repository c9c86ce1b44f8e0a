import type { Shift } from '@unbolt/data/time/schema';

import Summary from '@app/components/list/Summary';

import { useTimeWords } from '../hooks/useTimeWords';
import ShiftBadge from './ShiftBadge';

interface Props {
  row: Shift;
  hasName?: boolean;
}

export default function ShiftSummary({ row: shift, hasName }: Props) {
  const words = useTimeWords();
  const day = words.day(shift.day);
  const when = hasName ? `${day} · ${words.span(shift)}` : words.span(shift);
  return (
    <Summary
      title={hasName ? shift.userName : day}
      detail={`${when}\n${words.reasons(shift)}`.trim()}
      amount={shift.minutes > 0 ? words.duration(shift.minutes) : undefined}
      badges={<ShiftBadge status={shift.status} />}
    />
  );
}
