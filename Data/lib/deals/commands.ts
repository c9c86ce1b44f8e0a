import { bookCash } from '../cash/bookCash';
import { newId } from '../records/record';
import { requireNewIds } from '../records/requireNewIds';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { changeLines, createDraft, signature } from './drafts';
import { loadParts, reserveParts, sellParts } from './parts';
import type { dealRoutes } from './routes';
import type { Deal } from './schema';
import {
  advance,
  type DealAction,
  defaultDeadline,
  requireAllowed,
} from './steps';

async function loadFor(
  work: Work,
  action: DealAction,
  { id, version }: Pick<Deal, 'id' | 'version'>,
): Promise<Deal> {
  const deal = await work.load('deal', id);
  requireAllowed(deal, action, version);
  return deal;
}

async function reserve(work: Work, deal: Deal): Promise<Deal> {
  reserveParts(work, deal, await loadParts(work, deal.lines));
  return work.update('deal', deal, {
    ...advance(deal, 'reserve', signature(work)),
    reservedUntil: defaultDeadline(work.now),
  });
}

export const dealCommands: CommandsFor<typeof dealRoutes> = {
  async saveDeal(work, { id, baseVersion, lines }) {
    const deal = await work.loadForEdit('deal', id, baseVersion);
    if (!deal) return createDraft(work, id, lines ?? []);
    return lines ? changeLines(work, deal, lines) : deal;
  },

  async reserveItem(work, { itemId, dealId }) {
    await requireNewIds(work, 'deal', 'dealId', [dealId]);
    return reserve(work, await createDraft(work, dealId, [{ itemId }]));
  },

  async reserveDeal(work, input) {
    return reserve(work, await loadFor(work, 'reserve', input));
  },

  async payDeal(work, input) {
    const deal = await loadFor(work, 'pay', input);
    const { id, amount, method, deskId } = await bookCash(work, input, {
      direction: 'in',
      amount: deal.total,
      source: 'payment',
      dealId: deal.id,
      customerId: deal.customerId,
    });
    const cash = { id, amount, method, deskId };
    return work.update('deal', deal, {
      ...advance(deal, 'pay', { ...signature(work), cash }),
      payMethod: input.payMethod,
    });
  },

  async issueDeal(work, input) {
    const deal = await loadFor(work, 'issue', input);
    const day = work.today;
    sellParts(work, await loadParts(work, deal.lines));
    work.createMany(
      'revenueEntry',
      deal.lines.map(({ itemId, price }) => ({
        id: newId(),
        dealId: deal.id,
        itemId,
        clerkId: work.actor.userId,
        amount: price,
        day,
      })),
    );
    return work.update('deal', deal, {
      ...advance(deal, 'issue', signature(work)),
      issuedOn: day,
    });
  },
};
