import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiRss } from '@mdi/js';

import type { Action } from '@app/components/Action';
import { useCan } from '@app/data/session/member';

export function useFeedsAction(): Action | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Feeds');
  return (
    useCan('stock.manage') && {
      label: t('feeds.entrance'),
      icon: mdiRss,
      onPress,
    }
  );
}
