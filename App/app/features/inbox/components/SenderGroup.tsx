import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiAccountOutline,
  mdiAccountPlusOutline,
  mdiAccountQuestionOutline,
  mdiAccountSwitchOutline,
  mdiLinkVariant,
  mdiLinkVariantOff,
} from '@mdi/js';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Group from '@app/components/Group';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import Row, { type RowProps } from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import ContactRow from '@app/features/customers/components/ContactRow';
import { useFormat } from '@app/hooks/useFormat';

import type { Selling } from '../hooks/useSelling';
import { useSenderLinks } from '../hooks/useSenderLinks';

export default function SenderGroup({ chat, customer }: Selling) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const { oneOf } = useChoiceMenu();
  const links = useSenderLinks(chat);
  const isDisabled = !useIsOnline();
  const { customerId: id, customerName, contact } = chat;
  const known = chat.isUnproven ? undefined : customer;
  const action = (label: string, onPress: () => unknown, icon?: string) =>
    ({ label, onPress, icon, isDisabled, ink: 'accent' }) satisfies RowProps;

  const menuOf = (customerId: string) =>
    oneOf([
      {
        label: t('deals.openCustomer'),
        icon: mdiAccountOutline,
        onPress: () => navigate('Customer', { id: customerId }),
      },
      action(t('deals.changeCustomer'), links.pick, mdiAccountSwitchOutline),
      action(t('inbox.unlink'), links.unlink, mdiLinkVariantOff),
    ]);

  const givenName = contact?.name === customerName ? '' : contact?.name;
  const contacts = (['phone', 'email'] as const).flatMap(
    field => contact?.[field] || known?.[field] || [],
  );
  const facts = [
    { label: t('customers.fields.car'), value: known?.car },
    { label: t('customers.balance'), value: known && money(known.balance) },
  ];

  return (
    <>
      <Group caption={t(customerName ? 'chats.customer' : 'inbox.sender')}>
        {id && customerName && (
          <Row label={customerName} onPress={menuOf(id)} />
        )}
        {givenName ? (
          <Row label={t('customers.fields.name')} value={givenName} />
        ) : null}
        {contacts.map(each => (
          <ContactRow key={each} contact={each} />
        ))}
        {facts.map(fact => fact.value && <Row key={fact.label} {...fact} />)}
        {!id && (
          <Row
            {...action(t('customers.new'), links.add, mdiAccountPlusOutline)}
          />
        )}
        {!id && (
          <Row {...action(t('calls.link'), links.pick, mdiLinkVariant)} />
        )}
      </Group>
      {chat.isUnproven && customer && (
        <>
          <Banner
            tone="waiting"
            icon={mdiAccountQuestionOutline}
            title={t('inbox.isThis', { name: customer.name })}
            text={t('inbox.unprovenHint')}
          />
          <ButtonRow
            actions={[
              action(t('inbox.confirm'), links.confirm),
              action(t('inbox.deny'), links.unlink),
            ]}
          />
        </>
      )}
    </>
  );
}
