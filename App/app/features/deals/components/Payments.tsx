import { useTranslation } from 'react-i18next';

import { paymentsOf } from '@unbolt/data/deals/amounts';
import type { Deal } from '@unbolt/data/deals/schema';

import Group from '@app/components/Group';
import Summary from '@app/components/list/Summary';
import { useDesks } from '@app/features/cash/hooks/useDesks';
import { useFormat } from '@app/hooks/useFormat';

export default function Payments({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const { signedMoney, moment } = useFormat();
  const desks = useDesks();
  return (
    <Group caption={t('deals.payments')}>
      {paymentsOf(deal).map(
        ({ source, amount, at, cash, balanceEntryId }, index) => (
          <Summary
            key={index}
            title={t(`deals.sources.${source}`)}
            detail={`${moment(at)}\n${[
              cash && t(`cash.methods.${cash.method}`),
              desks.find(desk => desk.id === cash?.deskId)?.name,
              balanceEntryId &&
                t(cash ? 'deals.leftOnBalance' : 'deals.fromBalance'),
            ]
              .filter(Boolean)
              .join(' · ')}`}
            amount={signedMoney(amount)}
            amountInk={amount > 0 ? 'good' : undefined}
          />
        ),
      )}
    </Group>
  );
}
