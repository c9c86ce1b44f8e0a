import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlus } from '@mdi/js';

import { useIsOnline } from '@app/data/connectivity';

export function useAddShift(userId?: string) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return {
    label: t('time.addShift'),
    icon: mdiPlus,
    isDisabled: !useIsOnline(),
    onPress: () => navigate('EnterShift', { userId }),
  };
}
