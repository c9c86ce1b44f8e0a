import { useTranslation } from 'react-i18next';

import { mdiAccountGroupOutline, mdiPlusCircleOutline } from '@mdi/js';

import PickerSheet from '@app/components/list/PickerSheet';
import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';
import { useAnswer, useAsk } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

import CustomerSummary from '../components/CustomerSummary';

export default function CustomerPickerScreen({
  chosenId,
  nobody,
}: Routes['CustomerPicker']) {
  const { t } = useTranslation();
  const ask = useAsk();
  const answer = useAnswer('CustomerPicker');
  const [q, searchField] = useSearchText();

  async function create() {
    const customer = await ask('CustomerEditor', {
      typed: searchField.value.trim() || undefined,
    });
    if (customer) answer(customer);
  }

  return (
    <PickerSheet
      title={t('customers.pick')}
      search={{ placeholder: t('customers.search'), ...searchField }}
      list={useList('listCustomers', { q })}
      keyOf={customer => customer.id}
      renderRow={customer => (
        <Touchable
          aria-pressed={customer.id === chosenId}
          onPress={() => answer(customer)}
        >
          <CustomerSummary
            row={customer}
            isChecked={customer.id === chosenId}
          />
        </Touchable>
      )}
      empty={{
        icon: mdiAccountGroupOutline,
        title: t(q ? 'search.nothing' : 'customers.empty'),
      }}
    >
      <Row
        label={t('customers.new')}
        icon={mdiPlusCircleOutline}
        ink="accent"
        onPress={create}
      />
      <Row
        label={nobody ?? t('deals.walkIn')}
        isChecked={!chosenId}
        onPress={() => answer(null)}
      />
    </PickerSheet>
  );
}
