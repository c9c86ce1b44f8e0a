import { useTranslation } from 'react-i18next';

import type { Call } from '@unbolt/data/calls/schema';

import Summary from '@app/components/list/Summary';
import { formatDuration } from '@app/features/attachments/duration';
import { useFormat } from '@app/hooks/useFormat';

import { callerOf } from '../kinds';
import CallBadges from './CallBadges';
import CallIcon from './CallIcon';

interface Props {
  row: Call;
  /** Among one customer's calls, the time leads instead of the name. */
  isCallerKnown?: boolean;
}

export default function CallSummary({ row: call, isCallerKnown }: Props) {
  const { t } = useTranslation();
  const [title = '', ...details] = [
    !isCallerKnown && callerOf(call, t),
    useFormat().moment(call.at),
    call.durationS && formatDuration(call.durationS),
    call.answeredByName,
    call.part?.name,
  ].flatMap(word => word || []);
  return (
    <Summary
      picture={<CallIcon call={call} />}
      title={title}
      detail={details.join(' · ')}
      badges={<CallBadges call={call} isStacked />}
    />
  );
}
