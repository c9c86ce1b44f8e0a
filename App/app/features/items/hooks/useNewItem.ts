import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlus } from '@mdi/js';

import type { Action } from '@app/components/Action';
import { useCan } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

/** The "New item" action, for those who may. It ends on the new card. */
export function useNewItem(
  preset: Routes['ItemEditor'],
  open?: (id: string) => void,
): Action | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  return (
    useCan('stock.edit') && {
      label: t('items.new'),
      icon: mdiPlus,
      isPrimary: true,
      async onPress() {
        const item = await ask('ItemEditor', preset);
        if (!item) return;
        if (open) open(item.id);
        else navigation.navigate('Item', { id: item.id });
      },
    }
  );
}
