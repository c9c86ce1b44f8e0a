import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '@app/components/list/ListGroup';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';

import ConversationSummary from './ConversationSummary';

/** A customer's latest conversations. With none it shows nothing. */
export default function CustomerConversations({
  customerId,
}: {
  customerId: string;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListGroup
      caption={t('inbox.conversations')}
      list={useList('listCustomerChats', { customerId, limit: 5 })}
      renderRow={chat => (
        <Touchable
          key={chat.id}
          onPress={() => navigate('Conversation', { id: chat.id })}
        >
          <ConversationSummary chat={chat} isOnCustomer />
        </Touchable>
      )}
    />
  );
}
