import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlusCircleOutline } from '@mdi/js';

import type { Till } from '@unbolt/data/cash/schema';
import { shortfall } from '@unbolt/data/customers/balance';
import { payMethods } from '@unbolt/data/deals/schema';

import Figures from '@app/components/Figures';
import SegmentedField from '@app/components/form/SegmentedField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import Row from '@app/components/Row';
import TillFields from '@app/features/cash/components/TillFields';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import { useCommandForm } from '@app/hooks/useCommandForm';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import DealSheet from '../components/DealSheet';

const inCash: Till & { payMethod: (typeof payMethods)[number] } = {
  payMethod: 'cash',
  method: 'cash',
};

export default function PayScreen({ deal }: Routes['Pay']) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const { id, version, number, total } = deal;
  const customer = useCustomer(deal.customerId);
  const form = useCommandForm('payDeal', { id, version }, inCash);
  const lacking = customer ? shortfall(customer, total) : 0;

  return (
    <DealSheet
      deal={deal}
      form={form}
      title={t('deals.payTitle', { number })}
      submitLabel={t('deals.pay')}
    >
      <Group>
        <Figures
          figures={[
            {
              label: t('deals.toPay'),
              value: money(total),
              detail: deal.customerName ?? t('deals.walkIn'),
            },
          ]}
        />
        {customer && (
          <SegmentedField
            label={t('deals.payWith')}
            options={optionsOf(payMethods, way => t(`deals.payMethods.${way}`))}
            {...form.field('payMethod')}
          />
        )}
      </Group>
      {customer && form.values.payMethod === 'balance' ? (
        <Group>
          <Row label={t('customers.balance')} value={money(customer.balance)} />
          {lacking ? (
            <Row
              label={t('deals.lacking')}
              ink="danger"
              value={money(lacking)}
            />
          ) : (
            <Row
              label={t('deals.remains')}
              value={money(customer.balance - total)}
            />
          )}
          {lacking > 0 && (
            <Row
              label={t('deals.topUp', { amount: money(lacking) })}
              icon={mdiPlusCircleOutline}
              ink="accent"
              onPress={() =>
                navigate('BalanceMove', {
                  id: customer.id,
                  command: 'topUpBalance',
                  amount: lacking,
                })
              }
            />
          )}
        </Group>
      ) : (
        <TillFields method={form.field('method')} desk={form.field('deskId')} />
      )}
    </DealSheet>
  );
}
