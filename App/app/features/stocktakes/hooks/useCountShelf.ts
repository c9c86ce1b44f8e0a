import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiClipboardCheckOutline } from '@mdi/js';

import type { Shelf } from '@unbolt/data/warehouses/schema';

import type { Action } from '@app/components/Action';
import { useCan } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';
import { useFormat } from '@app/hooks/useFormat';

/** What a shelf shows of stocktakes, to a member who does them. */
export function useCountShelf() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { dayOf } = useFormat();
  const ask = useAsk();
  const canCount = useCan('stocktake.work');
  return {
    canCount,
    lastCounted: ({ countedAt }: Shelf) =>
      countedAt
        ? t('stocktakes.countedOn', { day: dayOf(countedAt) })
        : t('stocktakes.neverCounted'),
    countAction: ({ id, archived }: Shelf): Action | false =>
      canCount &&
      !archived && {
        label: t('stocktakes.count'),
        icon: mdiClipboardCheckOutline,
        onPress: () => navigate('ShelfCount', { id }),
      },
    async pickAndCount() {
      const shelf = await ask('ShelfPicker', {});
      if (shelf) navigate('ShelfCount', { id: shelf.id });
    },
  };
}
