import { requireInStock, requireUndeleted } from '../items/state';
import type { Work } from '../records/Work';
import { refundDueOf, unreturnedLines } from './amounts';
import { signature } from './drafts';
import {
  loadParts,
  releaseParts,
  reserveParts,
  sellParts,
  unsellParts,
} from './parts';
import { undoMoney } from './payments';
import type { Deal } from './schema';
import { lastStep, retreat } from './steps';

/** Pops the deal's last step and inverts its effects. */
export async function stepBack(work: Work, deal: Deal): Promise<Deal> {
  const earlier = retreat(deal, signature(work));
  const restore = (patch: Partial<Deal>) =>
    work.update('deal', deal, { ...earlier, ...patch });
  const items = await loadParts(work, unreturnedLines(deal));
  await undoMoney(work, lastStep(deal));

  switch (deal.status) {
    case 'refunded':
      items.forEach(requireInStock);
      if (earlier.status === 'issued') sellParts(work, deal, items);
      else reserveParts(work, deal, items);
      return restore({ refundDue: refundDueOf({ ...deal, ...earlier }) });
    case 'issued':
      items.forEach(requireUndeleted);
      await unsellParts(work, deal, items, 'reserved');
      return restore({ issuedOn: null });
    case 'paid':
      return restore({ payMethod: null });
    default:
      releaseParts(work, items);
      return restore({ reservedUntil: null });
  }
}
