import { useMemo } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiAccountGroupOutline, mdiPlus } from '@mdi/js';

import type { Customer } from '@unbolt/data/customers/schema';

import Chips from '@app/components/Chips';
import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useImportAction } from '@app/features/imports/hooks/useImportAction';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import { useLinkedSearch } from '@app/hooks/useLinkedSearch';

import CustomerSummary from '../components/CustomerSummary';
import type { TabProps } from '../TabProps';
import CustomerScreen from './CustomerScreen';

const flags = ['hasBalance', 'archived'] as const;

export default function CustomersScreen(params: TabProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { dispatch } = useNavigation();
  const ask = useAsk();
  const importing = useImportAction();
  const pane = useDetailPane('Customer', params.open);
  const [q, searchField] = useLinkedSearch(params.q);
  const flag = flags.find(each => each === params.only);
  const filter = { q, ...(flag && { [flag]: true }) };
  const customers = useList('listCustomers', filter);
  const totals = useRead('countCustomers', filter).data;
  const newCustomer = {
    label: t('customers.new'),
    icon: mdiPlus,
    isPrimary: true,
    async onPress() {
      const customer = await ask('CustomerEditor', {
        typed: searchField.value.trim() || undefined,
      });
      if (customer) pane.open(customer.id);
    },
  };

  const columns = useMemo(
    (): Column<Customer>[] => [
      {
        title: t('customers.fields.name'),
        render: ({ name, car, archived }) => (
          <TitleCell title={name} detail={car} isGreyed={archived} />
        ),
      },
      {
        title: t('customers.fields.email'),
        width: 260,
        needsWidth: 900,
        render: customer => customer.email,
      },
      {
        title: t('customers.fields.phone'),
        width: 180,
        needsWidth: 520,
        render: customer => customer.phone,
      },
      {
        title: t('customers.balance'),
        width: 140,
        isNumber: true,
        render: ({ balance }) => (balance ? money(balance) : ''),
      },
    ],
    [t, money],
  );

  return (
    <SplitListPage
      pane={pane}
      card={CustomerScreen}
      bar={{
        title: t('customers.title'),
        subtitle: totals?.balance
          ? t('customers.held', { amount: money(totals.balance) })
          : undefined,
        actions: [importing, newCustomer],
      }}
      list={customers}
      keyOf={customer => customer.id}
      columns={columns}
      summary={CustomerSummary}
      empty={{
        icon: mdiAccountGroupOutline,
        title: t(q || flag ? 'search.nothing' : 'customers.empty'),
        hint: flag ? undefined : t('customers.emptyHint'),
        actions: [!flag && newCustomer],
      }}
    >
      {params.tabs}
      <SearchField placeholder={t('customers.search')} {...searchField} />
      <Chips
        chips={[undefined, ...flags].map(each => ({
          label: t(each ? `customers.filters.${each}` : 'common.all'),
          isChecked: each === flag,
          onPress: () => dispatch(CommonActions.setParams({ only: each })),
        }))}
      />
    </SplitListPage>
  );
}
