import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCashRefund, mdiUndo } from '@mdi/js';

import { unpaidReturns } from '@unbolt/data/deals/amounts';
import type { Deal, DealReturn } from '@unbolt/data/deals/schema';
import { whyPayoutStays } from '@unbolt/data/deals/steps';

import Group from '@app/components/Group';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useCan } from '@app/data/session/member';
import { useAsker } from '@app/hooks/useAsker';
import { useFormat } from '@app/hooks/useFormat';
import type { Attempt } from '@app/hooks/useRefusal';

export default function Returns({
  deal,
  attempt,
}: {
  deal: Deal;
  attempt: Attempt;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirm } = usePrompts();
  const { money, moment } = useFormat();
  const asker = useAsker();
  const isOnline = useIsOnline();
  const hasDocuments = useCan('documents.work');
  const undoPayOut = useCommand('undoPayOut');
  const due = unpaidReturns(deal);

  async function undo({ documentId, amount }: DealReturn) {
    const isSure = await confirm({
      title: t('deals.undo.payout.title'),
      text: t('deals.undo.payout.text', { amount: money(amount) }),
      action: t('deals.undoPayout'),
    });
    const { id, version } = deal;
    if (isSure) await undoPayOut.run({ id, version, documentId });
  }

  return (
    <Group caption={t('deals.returns')}>
      {deal.returns.map(each => {
        const { documentId: id, documentNumber: number } = each;
        const isDue = due.includes(each);
        return [
          <Row
            key={id}
            label={t('deals.returnNumbered', { number })}
            detail={`${moment(each.at)} · ${t(isDue ? 'deals.status.refundDue' : 'deals.settled')}`}
            value={money(each.amount)}
            onPress={
              hasDocuments ? () => navigate('Document', { id }) : undefined
            }
          />,
          isDue && due.length > 1 && (
            <Row
              key="payOut"
              label={t('deals.payOutThis')}
              icon={mdiCashRefund}
              ink="accent"
              isDisabled={!isOnline}
              onPress={() => navigate('PayOut', { deal, only: each })}
            />
          ),
          !whyPayoutStays(deal, each, asker) && (
            <Row
              key="undo"
              label={t('deals.undoPayout')}
              icon={mdiUndo}
              ink="accent"
              isDisabled={!isOnline}
              onPress={() => attempt(() => undo(each))}
            />
          ),
        ];
      })}
    </Group>
  );
}
