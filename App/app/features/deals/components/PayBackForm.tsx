import { useTranslation } from 'react-i18next';

import type { Till } from '@unbolt/data/cash/schema';
import type { Deal } from '@unbolt/data/deals/schema';

import Figures from '@app/components/Figures';
import SwitchField from '@app/components/form/SwitchField';
import Group from '@app/components/Group';
import { useCan } from '@app/data/session/member';
import TillFields from '@app/features/cash/components/TillFields';
import { useCommandForm } from '@app/hooks/useCommandForm';
import { useFormat } from '@app/hooks/useFormat';

import DealSheet from './DealSheet';

interface Props {
  command: 'refundDeal' | 'payOutDeal';
  deal: Deal;
  amount: number;
  documentId?: string;
}

/** Gives money back, in hand or onto the customer's balance. */
export default function PayBackForm({
  command,
  deal,
  amount,
  documentId,
}: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const hasCustomers = useCan('customers.work');
  const { id, version, number, customerName } = deal;
  const form = useCommandForm<typeof command, Till & { toBalance: boolean }>(
    command,
    { id, version, ...(documentId && { documentId }) },
    {
      method: deal.history.find(step => step.cash)?.cash?.method ?? 'cash',
      toBalance: false,
    },
  );

  return (
    <DealSheet
      deal={deal}
      form={form}
      title={t(`deals.${command}.title`, { number })}
      submitLabel={t(`deals.${command}.action`)}
    >
      <Group footer={t(`deals.${command}.hint`)}>
        <Figures
          figures={[
            {
              label: t('deals.toPayBack'),
              value: money(amount),
              detail: customerName ?? t('deals.walkIn'),
            },
          ]}
        />
      </Group>
      <TillFields method={form.field('method')} desk={form.field('deskId')} />
      {hasCustomers && customerName !== null && (
        <Group footer={t('deals.toBalanceHint')}>
          <SwitchField
            label={t('deals.toBalance')}
            {...form.field('toBalance')}
          />
        </Group>
      )}
    </DealSheet>
  );
}
