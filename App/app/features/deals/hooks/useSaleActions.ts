import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiBookmarkOutline, mdiHandshakeOutline } from '@mdi/js';

import type { Item } from '@unbolt/data/items/schema';
import { canReserve } from '@unbolt/data/items/state';
import { newId } from '@unbolt/data/records/record';

import type { Actions } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useCan } from '@app/data/session/member';
import { selectUnsent } from '@app/data/syncStatus';

/** The selling buttons of an item's card. */
export function useSaleActions() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { tellFailure } = useNotices();
  const reserveItem = useCommand('reserveItem');
  const canSell = useCan('deals.work');
  const isOnline = useIsOnline();
  const unsent = useSelector(selectUnsent);
  // One for each state of a card, so that a retry is the same request.
  const dealIds = useRef<Record<string, string>>({});

  async function reserve({ id: itemId, version }: Item) {
    const dealId = (dealIds.current[`${itemId} ${version}`] ??= newId());
    const { id } = await reserveItem.run({ itemId, dealId });
    navigate('Deal', { id });
  }

  return (item: Item): Actions => {
    if (!canSell) return [];
    const { dealId, dealNumber: number } = item;
    return [
      canReserve(item) && {
        label: t('deals.reserve'),
        icon: mdiBookmarkOutline,
        isPrimary: true,
        isBusy: reserveItem.isRunning,
        // The server has yet to hear of this part, or of its new price.
        isDisabled:
          !isOnline || unsent.some(({ record }) => record.id === item.id),
        onPress: () => reserve(item).catch(tellFailure),
      },
      dealId !== null && {
        label: t('deals.numbered', { number }),
        icon: mdiHandshakeOutline,
        isPrimary: item.status === 'reserved',
        onPress: () => navigate('Deal', { id: dealId }),
      },
    ];
  };
}
