import type { dealRoutes } from '@unbolt/data/deals/routes';
import { hasReceipt } from '@unbolt/data/deals/steps';
import { refuse } from '@unbolt/data/Problem';

import type { FilesFor } from '../../FileReply';
import { type PaperKind, paperText } from './paperText';

type DealFiles = FilesFor<typeof dealRoutes>;

const paper =
  (kind: PaperKind): DealFiles['getInvoice'] =>
  async ({ data }, { id, language }) => {
    const deal = await data.get('deal', id);
    if (kind === 'receipt' && !hasReceipt(deal)) {
      refuse('deal_not_paid', { deal: deal.number });
    }
    if (deal.lines.length === 0) refuse('deal_empty');
    const company = await data.get('company', data.companyId);
    const customer = deal.customerId
      ? await data.get('customer', deal.customerId)
      : undefined;
    // Loaded on first use, so that an idle server stays small.
    const { drawPaper } = await import('./drawPaper');
    return {
      name: `${kind}-${deal.number}.pdf`,
      content: await drawPaper(
        paperText(kind, language, { deal, company, customer }),
      ),
    };
  };

export const dealFiles: DealFiles = {
  getInvoice: paper('invoice'),
  getReceipt: paper('receipt'),
};
