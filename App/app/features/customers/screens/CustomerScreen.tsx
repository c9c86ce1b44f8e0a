import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiArchiveArrowDownOutline,
  mdiArchiveArrowUpOutline,
  mdiArchiveOutline,
} from '@mdi/js';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import { useIsWide } from '@app/components/page/exit';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import CustomerCalls from '@app/features/calls/components/CustomerCalls';
import { useNewDeal } from '@app/features/deals/hooks/useNewDeal';
import CustomerDeliveries from '@app/features/deliveries/components/CustomerDeliveries';
import CustomerConversations from '@app/features/inbox/components/CustomerConversations';
import { useRefusal } from '@app/hooks/useRefusal';

import ContactRow from '../components/ContactRow';
import CustomerBalance from '../components/CustomerBalance';
import CustomerDeals from '../components/CustomerDeals';
import Ledger from '../components/Ledger';

export default function CustomerScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  const { failure, attempt } = useRefusal();
  const read = useRead('getCustomer', { id });
  const save = useCommand('saveCustomer');
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const hasDeals = useCan('deals.work');
  const [newDeal] = useNewDeal(dealId => navigate('Deal', { id: dealId }), id);
  const customer = read.data;
  if (!customer) return <PendingPage read={read} />;

  const { archived, phone, email, car, note } = customer;
  const ledger = <Ledger customerId={id} />;
  const archiving = {
    label: t(archived ? 'common.unarchive' : 'common.archive'),
    icon: archived ? mdiArchiveArrowUpOutline : mdiArchiveArrowDownOutline,
    isDisabled: !isOnline,
    onPress: () => attempt(() => save.run({ id, archived: !archived })),
  };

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
          {archived ? (
            <Banner
              tone="secondary"
              icon={mdiArchiveOutline}
              text={t('customers.isArchived')}
            />
          ) : (
            <ButtonRow actions={[hasDeals && newDeal]} />
          )}
          <Group>
            {phone ? <ContactRow contact={phone} /> : null}
            {email ? <ContactRow contact={email} /> : null}
            {car ? <Row label={t('customers.fields.car')} value={car} /> : null}
          </Group>
          <Group caption={t('customers.fields.note')}>
            {note ? <Row label={note} /> : null}
          </Group>
          <CustomerBalance customer={customer} attempt={attempt} />
          {isWide && ledger}
        </>
        <>
          {hasDeals && <CustomerDeals customer={customer} isListOnly />}
          <CustomerConversations customerId={id} />
          <CustomerDeliveries customerId={id} />
          <CustomerCalls customerId={id} />
          {!isWide && ledger}
        </>
      </Columns>
    </Page>
  );
}
