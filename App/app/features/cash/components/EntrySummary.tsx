import { useTranslation } from 'react-i18next';

import type { CashRow } from '@unbolt/data/cash/schema';

import Summary from '@app/components/list/Summary';
import { useFormat } from '@app/hooks/useFormat';

import { useEntryWords } from '../hooks/useEntryWords';
import ReversalBadge from './ReversalBadge';

export default function EntrySummary({ row }: { row: CashRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEntryWords();
  const till = [
    format.moment(row.at),
    t(`cash.methods.${row.method}`),
    row.deskName,
  ].join(' · ');
  const isNamedByNote = row.source === 'manual' && row.note !== '';
  return (
    <Summary
      title={isNamedByNote ? row.note : words.title(row)}
      detail={isNamedByNote ? till : `${till}\n${words.about(row)}`.trim()}
      amount={words.amount(row)}
      amountInk={words.ink(row)}
      badges={<ReversalBadge entry={row} />}
      isGreyed={row.isReversed}
    />
  );
}
