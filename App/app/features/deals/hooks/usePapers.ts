import { useTranslation } from 'react-i18next';

import { mdiFileDocumentOutline, mdiReceiptTextOutline } from '@mdi/js';

import type { Deal } from '@unbolt/data/deals/schema';
import { hasReceipt } from '@unbolt/data/deals/steps';

import type { Action } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useServerFile } from '@app/hooks/useServerFile';

const papers = {
  invoice: { route: 'getInvoice', icon: mdiFileDocumentOutline },
  receipt: { route: 'getReceipt', icon: mdiReceiptTextOutline },
} as const;

function usePaper({ id, number }: Deal, paper: keyof typeof papers): Action {
  const { t } = useTranslation();
  const { route, icon } = papers[paper];
  const { fetchAnd, isFetching } = useServerFile(route);
  return {
    label: t(`deals.${paper}.print`),
    icon,
    isBusy: isFetching,
    isDisabled: !useIsOnline(),
    onPress: () =>
      fetchAnd('print', { id }, t(`deals.${paper}.file`, { number })),
  };
}

export function usePapers(deal: Deal) {
  const invoice = usePaper(deal, 'invoice');
  const receipt = usePaper(deal, 'receipt');
  return {
    invoice: deal.lines.length > 0 && invoice,
    receipt: hasReceipt(deal) && receipt,
  };
}
