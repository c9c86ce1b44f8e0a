import { useTranslation } from 'react-i18next';

import type { Chat } from '@unbolt/data/chats/schema';

import { useAsk } from '@app/hooks/useAsk';

import { useChatChange } from './useChatChange';

/** The ways to say who a sender is. Each gives the changed chat, unless it was cancelled. */
export function useSenderLinks({ id, customerId, contact }: Chat) {
  const { t } = useTranslation();
  const { change } = useChatChange();
  const ask = useAsk();
  return {
    confirm: () => change({ id, customerId }),
    unlink: () => change({ id, customerId: null }),
    async add() {
      const customer = await ask('CustomerEditor', { ...contact });
      return customer && change({ id, customerId: customer.id });
    },
    async pick() {
      const customer = await ask('CustomerPicker', {
        chosenId: customerId,
        nobody: t('common.notSet'),
      });
      if (customer === undefined) return undefined;
      return change({ id, customerId: customer?.id ?? null });
    },
  };
}
