import { sum } from '../money';
import type { Deal, DealReturn } from './schema';

type Returns = Pick<Deal, 'status' | 'returns'>;

const amountOf = (returns: DealReturn[]) =>
  sum(returns.map(each => each.amount));

/** The return that took a line back, if one did. */
export const returnOf = ({ returns }: Deal, itemId: string) =>
  returns.find(each => each.itemIds.includes(itemId));

export const unreturnedLines = (deal: Deal) =>
  deal.lines.filter(line => !returnOf(deal, line.itemId));

/** A refund settles every return, and one of free parts needs no payout. */
export const unpaidReturns = ({ status, returns }: Returns) =>
  status === 'refunded'
    ? []
    : returns.filter(each => !each.payout && each.amount > 0);

export const refundDueOf = (deal: Returns) => amountOf(unpaidReturns(deal));

/** What a refund would pay now: the total less earlier payouts. */
export const refundOf = ({ total, returns }: Deal) =>
  total - amountOf(returns.filter(each => each.payout));

/** The patch that gives a deal these returns. */
export const withReturns = ({ status }: Deal, returns: DealReturn[]) => ({
  returns,
  refundDue: refundDueOf({ status, returns }),
});
