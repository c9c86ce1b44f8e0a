import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCashRegister, mdiPlus, mdiTrayArrowUp } from '@mdi/js';

import { changedFields } from '@unbolt/data/records/record';
import type { FileLanguage } from '@unbolt/data/route';

import Grid from '@app/components/Grid';
import SplitListPage from '@app/components/list/SplitListPage';
import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { usePeriod } from '@app/features/calendar/hooks/usePeriod';
import DealScreen from '@app/features/deals/screens/DealScreen';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useServerFile } from '@app/hooks/useServerFile';
import type { Routes } from '@app/routes';

import DeskTotals from '../components/DeskTotals';
import EntryFilters from '../components/EntryFilters';
import EntrySummary from '../components/EntrySummary';
import PeriodTotals from '../components/PeriodTotals';
import { type EntryFilter, entryFilterIn, noEntryFilter } from '../entryFilter';
import { useEntryColumns } from '../hooks/useEntryColumns';
import { useOpenEntry } from '../hooks/useOpenEntry';

export default function CashBookScreen(
  params: NonNullable<Routes['CashBook']>,
) {
  const { t, i18n } = useTranslation();
  const { navigate, dispatch } = useNavigation();
  const ask = useAsk();
  const format = useFormat();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const pane = useDetailPane('Deal', params.open);
  const openEntry = useOpenEntry(pane.open);
  const columns = useEntryColumns();
  const spreadsheet = useServerFile('exportCash');
  const { period, setPeriod, menuChip } = usePeriod(params, 'thisMonth');
  const filter = entryFilterIn(params);
  const entries = useList('listCash', { ...period, ...filter });
  // Asked apart: a list keeps its old reply while another period loads.
  const totals = useRead('listCash', { ...period, ...filter, limit: 1 }).data;
  const setFilter = (patch: EntryFilter) =>
    dispatch(CommonActions.setParams(patch));

  async function addEntry() {
    const entry = await ask('NewCashEntry', filter);
    if (!entry) return;
    // An entry that stayed out of sight would be typed in again.
    if (entry.day < period.from || entry.day > period.to) {
      setPeriod({ from: entry.day, to: entry.day });
    }
    const mismatch = changedFields<EntryFilter>(entry, filter);
    if (Object.keys(mismatch).length > 0) setFilter(noEntryFilter);
  }

  const exportEntries = () =>
    spreadsheet.fetchAnd(
      'save',
      { ...period, ...filter, language: i18n.language as FileLanguage },
      `cash-book-${period.from}-${period.to}.xlsx`,
    );

  return (
    <SplitListPage
      pane={pane}
      card={DealScreen}
      bar={{
        title: t('cash.title'),
        subtitle: format.period(period),
        actions: [
          { label: t('cash.desks'), onPress: () => navigate('Desks') },
          {
            label: t('cash.export'),
            icon: mdiTrayArrowUp,
            isBusy: spreadsheet.isFetching,
            isDisabled: !isOnline,
            onPress: exportEntries,
          },
          {
            label: t('cash.newEntry'),
            icon: mdiPlus,
            isPrimary: true,
            isDisabled: !isOnline,
            onPress: addEntry,
          },
        ],
      }}
      list={entries}
      keyOf={entry => entry.id}
      columns={columns}
      summary={EntrySummary}
      onOpen={openEntry}
      menuFor={entry => [
        {
          label: t('cash.details'),
          onPress: () => navigate('CashEntry', { id: entry.id }),
        },
      ]}
      empty={{
        icon: mdiCashRegister,
        title: t('cash.empty'),
        hint: t('cash.emptyHint'),
        actions: [
          Object.values(filter).some(Boolean) && {
            label: t('cash.clearFilters'),
            onPress: () => setFilter(noEntryFilter),
          },
        ],
      }}
    >
      <EntryFilters
        periodChip={menuChip}
        filter={filter}
        onChange={setFilter}
      />
      <Grid columns={isDesk && !pane.id ? 2 : 1}>
        <PeriodTotals totals={totals} onFilter={setFilter} />
        {totals && !pane.id && (
          <DeskTotals
            desks={totals.desks}
            onPick={deskId => setFilter({ deskId })}
          />
        )}
      </Grid>
    </SplitListPage>
  );
}
