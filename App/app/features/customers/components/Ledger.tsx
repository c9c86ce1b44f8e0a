import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiUndo } from '@mdi/js';

import { whyBalanceStays } from '@unbolt/data/customers/balance';
import type { BalanceRow } from '@unbolt/data/customers/schema';

import FailureBanner from '@app/components/FailureBanner';
import IconButton from '@app/components/IconButton';
import ListGroup from '@app/components/list/ListGroup';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';
import { useAsker } from '@app/hooks/useAsker';
import { useFormat } from '@app/hooks/useFormat';
import { useRefusal } from '@app/hooks/useRefusal';

export default function Ledger({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirm } = usePrompts();
  const { money, signedMoney, moment } = useFormat();
  const { failure, attempt } = useRefusal();
  const asker = useAsker();
  const isOnline = useIsOnline();
  const hasDeals = useCan('deals.work');
  const entries = useList('listBalanceEntries', { id: customerId, limit: 10 });
  const reversal = useCommand('reverseBalanceEntry');

  const sourceOf = (row: BalanceRow) =>
    t(`customers.sources.${row.source}`, { number: row.dealNumber });

  async function reverse(row: BalanceRow) {
    const isSure = await confirm({
      title: t('customers.reverseTitle'),
      text: t('customers.reverseText', {
        entry: sourceOf(row),
        amount: signedMoney(row.amount),
      }),
      action: t('customers.reverse'),
      isDestructive: true,
    });
    if (isSure) await reversal.run({ id: customerId, entryId: row.id });
  }

  function renderRow(row: BalanceRow) {
    const { dealId } = row;
    return (
      <Row
        key={row.id}
        label={
          row.reversesId
            ? t('customers.reversalOf', { entry: sourceOf(row) })
            : sourceOf(row)
        }
        detail={[
          `${moment(row.createdAt)} · ${row.authorName}`,
          t('deals.balanceIs', { amount: money(row.balanceAfter) }),
          row.note,
        ]
          .filter(Boolean)
          .join('\n')}
        value={signedMoney(row.amount)}
        isStruck={row.isReversed}
        onPress={
          dealId && hasDeals
            ? () => navigate('Deal', { id: dealId })
            : undefined
        }
        trailing={
          !whyBalanceStays(row, asker) && (
            <IconButton
              icon={mdiUndo}
              label={t('customers.reverse')}
              isDisabled={!isOnline}
              onPress={() => attempt(() => reverse(row))}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <FailureBanner failure={failure} />
      <ListGroup
        caption={t('customers.ledger')}
        list={entries}
        renderRow={renderRow}
      />
    </>
  );
}
