import { announceStep } from '../chats/dealsGroup';
import { refuse, refuseFields } from '../Problem';
import { requireNewIds } from '../records/requireNewIds';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import {
  refundOf,
  unpaidReturns,
  unreturnedLines,
  withReturns,
} from './amounts';
import { changeDeal, createDraft, futureDeadline, signature } from './drafts';
import {
  loadParts,
  releaseParts,
  reserveParts,
  sellParts,
  unsellParts,
} from './parts';
import { payBack, payFromBalance, payInMoney, undoMoney } from './payments';
import type { dealRoutes } from './routes';
import type { Deal, DealReturn } from './schema';
import { stepBack } from './stepBack';
import {
  advance,
  type DealAction,
  defaultDeadline,
  refusalParams,
  whyNot,
  whyPayoutStays,
} from './steps';

type Seen = Pick<Deal, 'id' | 'version'>;

function requireVersion(deal: Deal, seenVersion: number): Deal {
  return deal.version === seenVersion
    ? deal
    : refuse('deal_changed', { deal: deal.number });
}

const loadSeen = async (work: Work, { id, version }: Seen) =>
  requireVersion(await work.load('deal', id), version);

async function loadFor(work: Work, action: DealAction, seen: Seen) {
  const deal = await loadSeen(work, seen);
  const refusal = whyNot(deal, action, work);
  return refusal ? refuse(refusal, refusalParams(deal)) : deal;
}

const step = (work: Work, deal: Deal, patch: Partial<Deal>) =>
  announceStep(work, work.update('deal', deal, patch));

async function reserve(
  work: Work,
  deal: Deal,
  until = defaultDeadline(work.now),
): Promise<Deal> {
  const reservedUntil = futureDeadline(work, until);
  reserveParts(work, deal, await loadParts(work, deal.lines));
  return step(work, deal, {
    ...advance(deal, 'reserve', signature(work)),
    reservedUntil,
  });
}

export const dealCommands: CommandsFor<typeof dealRoutes> = {
  async saveDeal(work, { id, baseVersion, ...edit }) {
    const deal = await work.loadForEdit('deal', id, baseVersion);
    if (!deal) {
      if (edit.reservedUntil)
        refuseFields({ field: 'reservedUntil', code: 'read_only' });
      return createDraft(work, id, edit);
    }
    // Lines are sent whole, so a stale list would drop another clerk's lines.
    if (edit.lines && baseVersion) requireVersion(deal, baseVersion);
    return changeDeal(work, deal, edit);
  },

  async reserveItem(work, { itemId, dealId, customerId, reservedUntil }) {
    await requireNewIds(work, 'deal', 'dealId', [dealId]);
    const draft = await createDraft(work, dealId, {
      lines: [{ itemId }],
      customerId,
    });
    return reserve(work, draft, reservedUntil);
  },

  async reserveDeal(work, input) {
    const deal = await loadFor(work, 'reserve', input);
    return reserve(work, deal, input.reservedUntil);
  },

  async payDeal(work, { payMethod, ...input }) {
    const deal = await loadFor(work, 'pay', input);
    const payment =
      payMethod === 'balance'
        ? await payFromBalance(work, deal)
        : await payInMoney(work, deal, input);
    return step(work, deal, {
      ...advance(deal, 'pay', payment),
      payMethod,
    });
  },

  async issueDeal(work, input) {
    const deal = await loadFor(work, 'issue', input);
    sellParts(work, deal, await loadParts(work, deal.lines));
    return step(work, deal, {
      ...advance(deal, 'issue', signature(work)),
      issuedOn: work.today,
    });
  },

  async refundDeal(work, input) {
    const deal = await loadFor(work, 'refund', input);
    const items = await loadParts(work, unreturnedLines(deal));
    const refund = await payBack(work, deal, input, {
      amount: refundOf(deal),
      source: 'refund',
    });
    if (deal.status === 'paid') releaseParts(work, items);
    else await unsellParts(work, deal, items, 'returned');
    return step(work, deal, {
      ...advance(deal, 'refund', refund),
      refundDue: 0,
    });
  },

  async stepBackDeal(work, input) {
    const deal = await loadFor(work, 'stepBack', input);
    return announceStep(work, await stepBack(work, deal), { isBack: true });
  },

  async payOutDeal(work, { documentId, ...input }) {
    const deal = await loadFor(work, 'payOut', input);
    const due = unpaidReturns(deal).filter(
      each => !documentId || each.documentId === documentId,
    );
    if (due.length === 0) refuse('nothing_to_pay_out', { deal: deal.number });
    const returns: DealReturn[] = [];
    for (const each of deal.returns) {
      const payout = due.includes(each)
        ? await payBack(work, deal, input, {
            amount: each.amount,
            source: 'return_payout',
          })
        : each.payout;
      returns.push({ ...each, payout });
    }
    return work.update('deal', deal, withReturns(deal, returns));
  },

  async undoPayOut(work, { documentId, ...seen }) {
    const deal = await loadSeen(work, seen);
    const paid =
      deal.returns.find(each => each.documentId === documentId) ??
      refuse('not_found');
    const refusal = whyPayoutStays(deal, paid, work);
    if (refusal)
      refuse(refusal, { deal: deal.number, document: paid.documentNumber });
    if (paid.payout) await undoMoney(work, paid.payout);
    const returns = deal.returns.map(each =>
      each === paid ? { ...each, payout: null } : each,
    );
    return work.update('deal', deal, withReturns(deal, returns));
  },

  async archiveDeal(work, input) {
    const deal = await loadFor(work, 'archive', input);
    return work.update('deal', deal, { archived: true });
  },

  async restoreDeal(work, input) {
    return work.update('deal', await loadSeen(work, input), {
      archived: false,
    });
  },
};
