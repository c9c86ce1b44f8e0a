import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiHandshakeOutline } from '@mdi/js';
import * as z from 'zod';

import { dealFilterFields } from '@unbolt/data/deals/routes';

import Chips from '@app/components/Chips';
import SplitListPage from '@app/components/list/SplitListPage';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useLinkedSearch } from '@app/hooks/useLinkedSearch';
import type { Routes } from '@app/routes';

import DealSummary from '../components/DealSummary';
import { useDealChips } from '../hooks/useDealChips';
import { useDealColumns } from '../hooks/useDealColumns';
import { useNewDeal } from '../hooks/useNewDeal';
import DealScreen from './DealScreen';

const filterSchema = z.object(dealFilterFields).omit({ q: true });

export default function DealsScreen(params: NonNullable<Routes['Deals']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pane = useDetailPane('Deal', params.card, 'card');
  const [q, searchField] = useLinkedSearch(params.q);
  const filter = filterSchema.safeParse(params).data ?? {};
  const deals = useList('listDeals', { ...filter, q });
  const count = useRead('countOpenDeals', {}).data?.count;
  const columns = useDealColumns();
  const [newDeal] = useNewDeal(pane.open, filter.customerId);
  const chips = useDealChips(
    filter,
    patch => navigation.dispatch(CommonActions.setParams(patch)),
    deals.data,
  );
  const isNarrowed = [q, ...Object.values(filter)].some(Boolean);

  return (
    <SplitListPage
      pane={pane}
      card={DealScreen}
      bar={{
        title: t('deals.title'),
        subtitle: count ? t('deals.openCount', { count }) : undefined,
        actions: [newDeal],
      }}
      list={deals}
      keyOf={deal => deal.id}
      columns={columns}
      summary={DealSummary}
      empty={{
        icon: mdiHandshakeOutline,
        title: t(isNarrowed ? 'search.nothing' : 'deals.empty'),
        hint: t(isNarrowed ? 'deals.nothingHint' : 'deals.emptyHint'),
        actions: [!isNarrowed && newDeal],
      }}
    >
      <SearchField placeholder={t('deals.search')} {...searchField} />
      <Chips chips={chips} />
    </SplitListPage>
  );
}
