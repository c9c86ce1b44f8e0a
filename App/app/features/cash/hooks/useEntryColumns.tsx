import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CashRow } from '@unbolt/data/cash/schema';

import type { Column } from '@app/components/list/Column';
import TitleCell from '@app/components/list/TitleCell';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';

import ReversalBadge from '../components/ReversalBadge';
import { useEntryWords } from './useEntryWords';

export function useEntryColumns() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEntryWords();
  return useMemo(
    (): Column<CashRow>[] => [
      {
        title: t('cash.time'),
        width: 160,
        needsWidth: 560,
        render: entry => format.moment(entry.at),
      },
      {
        title: t('cash.operation'),
        render: entry => (
          <TitleCell
            title={words.title(entry)}
            detail={words.about(entry)}
            mark={<ReversalBadge entry={entry} />}
            isGreyed={entry.isReversed}
          />
        ),
      },
      {
        title: t('cash.method'),
        width: 140,
        needsWidth: 700,
        render: entry => t(`cash.methods.${entry.method}`),
      },
      {
        title: t('cash.desk'),
        width: 140,
        needsWidth: 860,
        render: entry => entry.deskName,
      },
      {
        title: t('cash.author'),
        width: 160,
        needsWidth: 1040,
        render: entry => entry.authorName,
      },
      {
        title: t('cash.amount'),
        width: 140,
        isNumber: true,
        render: entry => (
          <Text weight="semibold" ink={words.ink(entry)}>
            {words.amount(entry)}
          </Text>
        ),
      },
    ],
    [t, format, words],
  );
}
