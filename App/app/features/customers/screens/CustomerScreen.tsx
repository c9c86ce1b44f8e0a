import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiArchiveArrowDownOutline,
  mdiArchiveArrowUpOutline,
  mdiArchiveOutline,
} from '@mdi/js';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Facts from '@app/components/Facts';
import FailureBanner from '@app/components/FailureBanner';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import CustomerCalls from '@app/features/calls/components/CustomerCalls';
import CustomerDeliveries from '@app/features/deliveries/components/CustomerDeliveries';
import CustomerConversations from '@app/features/inbox/components/CustomerConversations';
import { useFormat } from '@app/hooks/useFormat';
import { useRefusal } from '@app/hooks/useRefusal';
import type { Routes } from '@app/routes';

import CustomerDeals from '../components/CustomerDeals';
import Ledger from '../components/Ledger';

const facts = ['phone', 'email', 'car'] as const;

export default function CustomerScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const { failure, attempt } = useRefusal();
  const read = useRead('getCustomer', { id });
  const save = useCommand('saveCustomer');
  const isOnline = useIsOnline();
  const hasDeals = useCan('deals.work');
  const customer = read.data;
  if (!customer) return <PendingPage read={read} />;

  const { archived, balance, note } = customer;
  const archiving = {
    label: t(archived ? 'common.unarchive' : 'common.archive'),
    icon: archived ? mdiArchiveArrowUpOutline : mdiArchiveArrowDownOutline,
    isDisabled: !isOnline,
    onPress: () => attempt(() => save.run({ id, archived: !archived })),
  };
  const move = (command: Routes['BalanceMove']['command']) => ({
    label: t(`customers.${command}.action`),
    onPress: () => attempt(() => navigate('BalanceMove', { id, command })),
  });

  return (
    <Page
      title={customer.name}
      actions={[
        {
          label: t('common.edit'),
          isDisabled: !isOnline,
          onPress: () => navigate('CustomerEditor', { id }),
        },
      ]}
      menu={[archiving]}
    >
      <FailureBanner failure={failure} />
      <Columns>
        <>
          <Figures
            figures={[{ label: t('customers.balance'), value: money(balance) }]}
          />
          {archived ? (
            <Banner
              tone="secondary"
              icon={mdiArchiveOutline}
              text={t('customers.isArchived')}
            />
          ) : (
            <ButtonRow
              actions={[
                {
                  ...move('topUpBalance'),
                  isPrimary: true,
                  isDisabled: !isOnline,
                },
                {
                  ...move('withdrawBalance'),
                  isDisabled: !isOnline || balance === 0,
                },
              ]}
            />
          )}
          <Facts
            facts={facts.map(field => ({
              label: t(`customers.fields.${field}`),
              value: customer[field],
            }))}
          />
          <Group caption={t('customers.fields.note')}>
            {note ? <Row label={note} /> : null}
          </Group>
          {hasDeals && <CustomerDeals customer={customer} />}
        </>
        <>
          <CustomerConversations customerId={id} />
          <CustomerDeliveries customerId={id} />
          <CustomerCalls customerId={id} />
          <Ledger customerId={id} />
        </>
      </Columns>
    </Page>
  );
}
