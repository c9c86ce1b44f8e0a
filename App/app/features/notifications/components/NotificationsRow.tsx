import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '@app/components/Row';

import { usePermission } from '../hooks/usePermission';

export default function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = usePermission();
  return (
    <Row
      label={t('notifications.title')}
      value={permission && t(`notifications.permission.${permission}`)}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
