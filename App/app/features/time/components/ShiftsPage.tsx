import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@unbolt/data/time/schema';

import type { Column } from '@app/components/list/Column';
import type { ListPageProps } from '@app/components/list/ListPage';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import { useDetailPane } from '@app/hooks/useDetailPane';

import { useTimeWords } from '../hooks/useTimeWords';
import ShiftScreen from '../screens/ShiftScreen';
import ShiftBadge from './ShiftBadge';
import ShiftSummary from './ShiftSummary';

interface Props extends Pick<ListPageProps<Shift>, 'bar' | 'list' | 'empty'> {
  open: string | undefined;
  /** The shifts are not all one person's. */
  hasNames?: boolean;
}

const NamedSummary = ({ row }: { row: Shift }) => (
  <ShiftSummary row={row} hasName />
);

export default function ShiftsPage({ open, hasNames, ...page }: Props) {
  const { t } = useTranslation();
  const pane = useDetailPane('Shift', open);
  const words = useTimeWords();
  const columns = useMemo(
    (): Column<Shift>[] => [
      {
        title: t(hasNames ? 'time.member' : 'time.day'),
        render: shift =>
          hasNames ? (
            <TitleCell title={shift.userName} detail={words.day(shift.day)} />
          ) : (
            <TitleCell
              title={words.day(shift.day)}
              detail={words.reasons(shift)}
            />
          ),
      },
      {
        title: t('time.shift'),
        width: 210,
        needsWidth: 600,
        render: words.span,
      },
      {
        title: t('time.status'),
        width: 200,
        render: ({ status }) => <ShiftBadge status={status} />,
      },
      {
        title: t('time.worked'),
        width: 120,
        needsWidth: 700,
        isNumber: true,
        render: ({ minutes }) => (minutes > 0 ? words.duration(minutes) : ''),
      },
    ],
    [t, words, hasNames],
  );
  return (
    <SplitListPage
      pane={pane}
      card={ShiftScreen}
      {...page}
      keyOf={shift => shift.id}
      columns={columns}
      summary={hasNames ? NamedSummary : ShiftSummary}
    />
  );
}
