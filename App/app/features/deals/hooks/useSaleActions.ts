import { useTranslation } from 'react-i18next';

import type { Item } from '@unbolt/data/items/schema';
import { canReserve } from '@unbolt/data/items/state';
import { newId } from '@unbolt/data/records/record';

import type { Actions } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useCan } from '@app/data/session/member';

/** The selling buttons of an item's card. */
export function useSaleActions() {
  const { t } = useTranslation();
  const { tellFailure } = useNotices();
  const reserve = useCommand('reserveItem');
  const canSell = useCan('deals.work');
  const isOnline = useIsOnline();

  return (item: Item): Actions => [
    canSell &&
      canReserve(item) && {
        label: t('deals.reserve'),
        isPrimary: true,
        isBusy: reserve.isRunning,
        isDisabled: !isOnline,
        onPress: () =>
          reserve.run({ itemId: item.id, dealId: newId() }).catch(tellFailure),
      },
  ];
}
