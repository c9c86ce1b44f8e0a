import { sum } from '../money';
import type { Deal, DealReturn, DealStatus } from './schema';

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

/** The money that stands, oldest first. What went back to the customer is negative. */
export function paymentsOf(deal: Deal) {
  const steps = (status: DealStatus) =>
    deal.history.filter(step => step.status === status);
  return [
    ...steps('paid').map(step => ({
      ...step,
      source: 'payment' as const,
      amount: deal.total,
    })),
    ...deal.returns
      .flatMap(({ payout, amount }) =>
        payout
          ? { ...payout, source: 'return_payout' as const, amount: -amount }
          : [],
      )
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
    ...steps('refunded').map(step => ({
      ...step,
      source: 'refund' as const,
      amount: -refundOf(deal),
    })),
  ];
}
