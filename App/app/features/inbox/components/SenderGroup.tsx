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
import Facts from '@app/components/Facts';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import type { RowProps } from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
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

  const identity =
    id && customerName
      ? {
          label: customerName,
          onPress: oneOf([
            {
              label: t('deals.openCustomer'),
              icon: mdiAccountOutline,
              onPress: () => navigate('Customer', { id }),
            },
            action(
              t('deals.changeCustomer'),
              links.pick,
              mdiAccountSwitchOutline,
            ),
            action(t('inbox.unlink'), links.unlink, mdiLinkVariantOff),
          ]),
        }
      : { label: t('customers.fields.name'), value: contact?.name };

  return (
    <>
      <Facts
        caption={t(customerName ? 'chats.customer' : 'inbox.sender')}
        facts={[
          identity,
          ...(['phone', 'email'] as const).map(field => ({
            label: t(`customers.fields.${field}`),
            value: contact?.[field] || known?.[field],
          })),
          { label: t('customers.fields.car'), value: known?.car },
          known && {
            label: t('customers.balance'),
            value: money(known.balance),
          },
          !id && action(t('customers.new'), links.add, mdiAccountPlusOutline),
          !id && action(t('calls.link'), links.pick, mdiLinkVariant),
        ]}
      />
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
