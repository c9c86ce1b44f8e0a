import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPhoneOutline, mdiPlus } from '@mdi/js';

import { type CallView, callViews } from '@unbolt/data/calls/routes';

import Chips from '@app/components/Chips';
import SplitListPage from '@app/components/list/SplitListPage';
import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import type { TabProps } from '@app/features/customers/TabProps';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useLinkedSearch } from '@app/hooks/useLinkedSearch';

import CallSummary from '../components/CallSummary';
import { useCallBack } from '../hooks/useCallBack';
import { useCallColumns } from '../hooks/useCallColumns';
import CallScreen from './CallScreen';

const kindViews = callViews.filter(view => view !== 'to_call_back');

function emptyTitle(q?: string, only?: CallView) {
  if (!q && only === 'to_call_back') return 'calls.noneToReturn';
  return q || only ? 'search.nothing' : 'calls.empty';
}

export default function CallsScreen(params: TabProps) {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const { filterChip } = useChoiceMenu();
  const ask = useAsk();
  const pane = useDetailPane('Call', params.open);
  const [q, searchField] = useLinkedSearch(params.q);
  const only = callViews.find(view => view === params.only);
  const count = useRead('countCallsToReturn', {}).data?.count;
  const isNarrowed = Boolean(q || only);
  const show = (view?: CallView) =>
    dispatch(CommonActions.setParams({ only: view }));
  const chipOf = (view?: CallView) => ({
    label: t(view ? `calls.views.${view}` : 'common.all'),
    isChecked: view === only,
    onPress: () => show(view),
  });
  const chips = [
    chipOf(),
    chipOf('to_call_back'),
    filterChip(t('calls.kind'), {
      options: optionsOf(kindViews, view => t(`calls.views.${view}`)),
      value: kindViews.find(view => view === only),
      onChange: show,
    }),
  ];

  const logCall = {
    label: t('calls.log'),
    icon: mdiPlus,
    isPrimary: true,
    async onPress() {
      const call = await ask('CallEditor', {});
      if (call) pane.open(call.id);
    },
  };

  return (
    <SplitListPage
      pane={pane}
      card={CallScreen}
      bar={{
        title: t('calls.title'),
        subtitle: count ? t('calls.toReturn', { count }) : undefined,
        actions: [logCall],
      }}
      list={useList('listCalls', { q, only })}
      keyOf={call => call.id}
      columns={useCallColumns()}
      summary={CallSummary}
      menuFor={useCallBack()}
      empty={{
        icon: mdiPhoneOutline,
        title: t(emptyTitle(q, only)),
        hint: isNarrowed ? undefined : t('calls.emptyHint'),
        actions: [!isNarrowed && logCall],
      }}
    >
      {params.tabs}
      <SearchField placeholder={t('calls.search')} {...searchField} />
      <Chips chips={chips} />
    </SplitListPage>
  );
}
