import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiTrayArrowDown } from '@mdi/js';

import type { Action } from '@app/components/Action';
import { useCan } from '@app/data/session/member';

export function useImportAction(): Action | false {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    useCan('stock.manage') && {
      label: t('imports.title'),
      icon: mdiTrayArrowDown,
      onPress: () => navigate('Imports'),
    }
  );
}
