import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiInboxOutline } from '@mdi/js';

import CountBadge from '@app/components/CountBadge';
import Group from '@app/components/Group';
import Row from '@app/components/Row';

import { useUnreadCount } from '../hooks/useUnreadCount';

/** The way to the inbox from the team's chats, where there is no sidebar. */
export default function InboxRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Group>
      <Row
        label={t('inbox.entrance')}
        icon={mdiInboxOutline}
        mark={<CountBadge count={useUnreadCount()} />}
        onPress={() => navigate('Customers', { tab: 'inbox' })}
      />
    </Group>
  );
}
