import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import * as z from 'zod';

import { type Till, typedMoneyFields } from '@unbolt/data/cash/schema';

import Figures from '@app/components/Figures';
import FormSheet from '@app/components/form/FormSheet';
import MoneyField from '@app/components/form/MoneyField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import OfflineBanner from '@app/components/OfflineBanner';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import TillFields from '@app/features/cash/components/TillFields';
import { useBookOnce } from '@app/features/cash/hooks/useBookOnce';
import { useForm } from '@app/hooks/useForm';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import { useCustomer } from '../hooks/useCustomer';

const schema = z.object(typedMoneyFields);

const blank: Till & { note: string } = {
  method: 'cash',
  note: '',
};

export default function BalanceMoveScreen({
  id,
  command,
  amount = 0,
}: Routes['BalanceMove']) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const customer = useCustomer(id);
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const move = useCommand(command);
  const bookOnce = useBookOnce(`${command} ${id}`);
  const form = useForm({
    schema,
    initial: { ...blank, amount },
    async onSubmit(values) {
      await bookOnce(entryId => move.run({ ...values, id, entryId }));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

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
          <Figures
            figures={[
              {
                label: t('customers.balance'),
                value: money(customer.balance),
                detail: customer.name,
              },
            ]}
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
