import { bookCash, reverseCash } from '../cash/bookCash';
import type { CashEntry, Till } from '../cash/schema';
import { moveBalance, reverseBalance } from '../customers/balance';
import type { BalanceEntry, Customer } from '../customers/schema';
import { refuse } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { signature } from './drafts';
import type { Deal, MoneyMove } from './schema';

async function throughTill(
  work: Work,
  { id: dealId, customerId }: Deal,
  till: Till,
  movement: Pick<CashEntry, 'direction' | 'amount' | 'source'>,
) {
  const { id, amount, method, deskId } = await bookCash(work, till, {
    ...movement,
    dealId,
    customerId,
  });
  return { id, amount, method, deskId };
}

const customerOf = (work: Work, { customerId, number }: Deal) =>
  work.load(
    'customer',
    customerId ?? refuse('deal_needs_customer', { deal: number }),
  );

function throughBalance(
  work: Work,
  deal: Deal,
  customer: Customer,
  movement: Pick<BalanceEntry, 'amount' | 'source' | 'cashEntryId'>,
): string {
  const id = newId();
  moveBalance(work, customer, {
    ...movement,
    id,
    dealId: deal.id,
    dealNumber: deal.number,
  });
  return id;
}

export async function payInMoney(
  work: Work,
  deal: Deal,
  till: Till,
): Promise<MoneyMove> {
  const cash = await throughTill(work, deal, till, {
    direction: 'in',
    amount: deal.total,
    source: 'payment',
  });
  return { ...signature(work), cash };
}

export async function payFromBalance(
  work: Work,
  deal: Deal,
): Promise<MoneyMove> {
  const customer = await customerOf(work, deal);
  if (deal.total === 0) return signature(work);
  const balanceEntryId = throughBalance(work, deal, customer, {
    amount: -deal.total,
    source: 'payment',
    cashEntryId: null,
  });
  return { ...signature(work), balanceEntryId };
}

/** Money always goes out. Left on the balance, it comes straight back as a top-up. */
export async function payBack(
  work: Work,
  deal: Deal,
  till: Till & { toBalance: boolean },
  { amount, source }: Pick<CashEntry, 'amount' | 'source'>,
): Promise<MoneyMove> {
  const customer = till.toBalance && (await customerOf(work, deal));
  const cash = await throughTill(work, deal, till, {
    direction: 'out',
    amount,
    source,
  });
  if (!customer || amount === 0) return { ...signature(work), cash };

  const topUp = await throughTill(work, deal, till, {
    direction: 'in',
    amount,
    source: 'top_up',
  });
  const balanceEntryId = throughBalance(work, deal, customer, {
    amount,
    source: 'refund',
    cashEntryId: topUp.id,
  });
  return { ...signature(work), cash, balanceEntryId };
}

export async function undoMoney(
  work: Work,
  { cash, balanceEntryId }: MoneyMove,
): Promise<void> {
  if (balanceEntryId) await reverseBalance(work, balanceEntryId);
  if (cash) await reverseCash(work, cash.id);
}
