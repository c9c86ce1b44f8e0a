import { withReturns } from '../deals/amounts';
import { signature } from '../deals/drafts';
import { linesOf, loadParts, sellParts, unsellParts } from '../deals/parts';
import type { Deal } from '../deals/schema';
import type { Item } from '../items/schema';
import { sum } from '../money';
import { refuse } from '../Problem';
import { type DocumentEffects, loadDeals, loadUnchangedParts } from './effects';
import { lineParams, whyNoReturn } from './rules';
import type { DocumentLine } from './schema';

const lineFor = ({ id, article, name }: Item, deal?: Deal): DocumentLine => {
  const sold = deal?.lines.find(line => line.itemId === id);
  return {
    itemId: id,
    article,
    name,
    dealId: deal?.id ?? null,
    dealNumber: deal?.number ?? null,
    ...(sold && { refundAmount: sold.price }),
  };
};

const dealIdIn = (
  lines: readonly { itemId: string; dealId?: string | null }[],
  item: Item,
) => lines.find(line => line.itemId === item.id)?.dealId;

/** A return moves goods, never money: each of its deals shows a refund due. */
export const returnEffects: DocumentEffects = {
  async describe(work, wanted, current) {
    const sales = (await loadParts(work, wanted, 'none')).map(item => ({
      item,
      dealId:
        dealIdIn(wanted, item) ??
        dealIdIn(current, item) ??
        (item.status === 'sold' ? item.dealId : null),
    }));
    const deals = await loadDeals(work, sales, 'none');
    return sales.map(({ item, dealId }) =>
      lineFor(
        item,
        deals.find(deal => deal.id === dealId),
      ),
    );
  },

  async post(work, document) {
    // Deals are locked before their parts, as in every command of a deal.
    await loadDeals(work, document.lines);
    const items = await loadParts(work, document.lines);
    for (const item of items) {
      const refusal = whyNoReturn(item, dealIdIn(document.lines, item));
      if (refusal) refuse(refusal, lineParams(item));
    }

    const lines = new Map(document.lines.map(line => [line.itemId, line]));
    for (const deal of await loadDeals(work, items)) {
      const sold = items.filter(item => item.dealId === deal.id);
      for (const item of await unsellParts(work, deal, sold, 'returned')) {
        lines.set(item.id, {
          ...lineFor(item, deal),
          itemVersion: item.version,
        });
      }
      const added = {
        ...signature(work),
        documentId: document.id,
        documentNumber: document.number,
        itemIds: sold.map(item => item.id),
        amount: sum(linesOf(deal, sold).map(line => line.price)),
        payout: null,
      };
      work.update('deal', deal, withReturns(deal, [...deal.returns, added]));
    }
    return [...lines.values()];
  },

  async cancel(work, document) {
    const deals = await loadDeals(work, document.lines);
    for (const { number, status, returns } of deals) {
      const params = { deal: number, document: document.number };
      if (
        returns.some(each => each.documentId === document.id && each.payout)
      ) {
        refuse('return_paid_out', params);
      }
      if (status === 'refunded') refuse('return_deal_refunded', params);
    }

    const items = await loadUnchangedParts(work, document);
    for (const deal of deals) {
      sellParts(
        work,
        deal,
        items.filter(item => dealIdIn(document.lines, item) === deal.id),
      );
      const others = deal.returns.filter(
        each => each.documentId !== document.id,
      );
      work.update('deal', deal, withReturns(deal, others));
    }
  },
};
