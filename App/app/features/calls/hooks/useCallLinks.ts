import { useTranslation } from 'react-i18next';

import { mdiClose, mdiSwapHorizontal } from '@mdi/js';

import type { CallFields } from '@unbolt/data/calls/schema';

import type { Actions } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useAsk } from '@app/hooks/useAsk';

/** The ways to set whom and what a call was about, for its card and its form. */
export function useCallLinks(
  call: CallFields,
  change: (edit: Partial<CallFields>) => unknown,
) {
  const { t } = useTranslation();
  const ask = useAsk();
  const isOnline = useIsOnline();

  const replacing = (
    field: 'itemId' | 'dealId',
    pick: () => Promise<{ id: string } | undefined>,
  ): Actions => [
    isOnline && {
      label: t('calls.chooseAnother'),
      icon: mdiSwapHorizontal,
      async onPress() {
        const picked = await pick();
        if (picked) change({ [field]: picked.id });
      },
    },
    isOnline &&
      call[field] !== null && {
        label: t('common.clear'),
        icon: mdiClose,
        onPress: () => change({ [field]: null }),
      },
  ];

  return {
    partActions: replacing('itemId', () => ask('ItemPicker', {})),
    dealActions: replacing('dealId', () =>
      ask('DealPicker', { customerId: call.customerId ?? undefined }),
    ),
    async pickCustomer() {
      const customer = await ask('CustomerPicker', {
        chosenId: call.customerId,
        nobody: t('common.notSet'),
      });
      if (customer !== undefined) change({ customerId: customer?.id ?? null });
    },
    async addCustomer() {
      const customer = await ask('CustomerEditor', { typed: call.phone });
      if (customer) change({ customerId: customer.id });
    },
    async pickEmployee() {
      const member = await ask('MemberPicker', {
        chosenUserId: call.answeredBy,
        nobody: t('common.notSet'),
      });
      if (member !== undefined) change({ answeredBy: member?.userId ?? null });
    },
  };
}

export type CallLinks = ReturnType<typeof useCallLinks>;
