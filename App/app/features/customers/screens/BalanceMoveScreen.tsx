import { useTranslation } from 'react-i18next';

import type { Till } from '@unbolt/data/cash/schema';
import { newId } from '@unbolt/data/records/record';

import FormSheet from '@app/components/form/FormSheet';
import MoneyField from '@app/components/form/MoneyField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import OfflineBanner from '@app/components/OfflineBanner';
import { useIsOnline } from '@app/data/connectivity';
import TillFields from '@app/features/cash/components/TillFields';
import TotalRow from '@app/features/deals/components/TotalRow';
import { useCommandForm } from '@app/hooks/useCommandForm';
import type { Routes } from '@app/routes';

import { useCustomer } from '../hooks/useCustomer';

const blank: Till & { amount: number; note: string } = {
  amount: 0,
  method: 'cash',
  note: '',
};

export default function BalanceMoveScreen({
  id,
  command,
}: Routes['BalanceMove']) {
  const { t } = useTranslation();
  const customer = useCustomer(id);
  const isOnline = useIsOnline();
  const form = useCommandForm(command, { id, entryId: newId() }, blank);

  return (
    <FormSheet
      form={form}
      title={t(`customers.${command}.title`)}
      submitLabel={t(`customers.${command}.action`)}
      isDisabled={!isOnline}
    >
      {!form.failure && <OfflineBanner />}
      <Group>
        {customer && (
          <TotalRow
            label={t('customers.balance')}
            detail={customer.name}
            amount={customer.balance}
          />
        )}
        <MoneyField
          label={t('customers.amount')}
          autoFocus
          {...form.field('amount')}
        />
      </Group>
      <TillFields method={form.field('method')} desk={form.field('deskId')} />
      <Group>
        <TextField label={t('customers.fields.note')} {...form.field('note')} />
      </Group>
    </FormSheet>
  );
}
