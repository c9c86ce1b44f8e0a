import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiTagPlusOutline } from '@mdi/js';

import { LABELS_PER_SHEET } from '@unbolt/data/labels/schema';

import type { Action } from '@app/components/Action';

const source = { of: 'tags', count: LABELS_PER_SHEET } as const;

export function useBlankTags(): Action {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return {
    label: t('labels.printTags'),
    icon: mdiTagPlusOutline,
    onPress: () => navigate('PrintLabels', { source }),
  };
}
