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
  const when = [
    useFormat().moment(call.at),
    call.durationS && formatDuration(call.durationS),
  ];
  const [title = '', ...lines] = [
    [!isCallerKnown && callerOf(call, t)],
    when,
    [call.answeredByName, call.part?.name],
  ].flatMap(words => words.filter(Boolean).join(' · ') || []);
  return (
    <Summary
      picture={<CallIcon call={call} />}
      title={title}
      detail={lines.join('\n')}
      badges={<CallBadges call={call} />}
    />
  );
}
