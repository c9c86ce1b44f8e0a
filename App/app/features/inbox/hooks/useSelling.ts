import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCubeSend, mdiHandshakeOutline } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';
import type { Item } from '@unbolt/data/items/schema';
import { canReserve } from '@unbolt/data/items/state';

import type { Actions } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useChatTitle } from '@app/features/chats/hooks/useChatTitle';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import { useNewDeal } from '@app/features/deals/hooks/useNewDeal';
import { useAsk } from '@app/hooks/useAsk';

import { useSenderLinks } from './useSenderLinks';

interface Ways {
  openDeal(id: string): void;
  /** Uncovers the thread. */
  showThread(): void;
}

/** Who asks, about which part, and the ways to sell it to them. */
export function useSelling(chat: ChatRow, { openDeal, showThread }: Ways) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirm } = usePrompts();
  const ask = useAsk();
  const links = useSenderLinks(chat);
  const [newDeal, startDeal] = useNewDeal(openDeal);
  const isOnline = useIsOnline();
  const hasStock = useCan('stock.read');
  const hasDeals = useCan('deals.work');
  const recipient = useChatTitle()(chat);
  const customer = useCustomer(chat.customerId);
  const itemId = hasStock ? chat.itemId : null;
  const part = useRead('getItem', itemId ? { id: itemId } : null);

  /** Without a customer, a deal would not be listed beside its conversation. */
  async function identify() {
    if (!chat.customerId) return links.add();
    if (!chat.isUnproven) return chat;
    const isSure = await confirm({
      title: t('inbox.isThis', { name: customer?.name ?? recipient }),
      text: t('inbox.unprovenHint'),
      action: t('inbox.confirm'),
    });
    return isSure ? links.confirm() : undefined;
  }

  async function sell() {
    const isForSale = itemId && (!part.data || canReserve(part.data));
    const lines = isForSale ? [{ itemId }] : [];
    const known = await identify();
    if (known) await startDeal({ customerId: known.customerId, lines });
  }

  function sendPart(item: Item) {
    showThread();
    navigate('SendPart', { chatId: chat.id, recipient, item });
  }

  const actions: Actions = [
    hasDeals && { ...newDeal, icon: mdiHandshakeOutline, onPress: sell },
    hasStock && {
      label: t('inbox.sendPart'),
      icon: mdiCubeSend,
      isDisabled: !isOnline,
      async onPress() {
        const item = await ask('ItemPicker', {});
        if (item) sendPart(item);
      },
    },
  ];

  return { chat, customer, part, actions, sendPart, openDeal };
}

export type Selling = ReturnType<typeof useSelling>;
