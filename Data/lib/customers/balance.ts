import { reverseCash } from '../cash/bookCash';
import { type Asker, mayUndoMoney, whyRowStays } from '../cash/undoing';
import { refuse, refuseFields } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import type { BalanceEntry, BalanceRow, Customer } from './schema';

/** What a balance lacks to cover an amount; 0 when it is enough. */
export const shortfall = (
  { balance }: Pick<Customer, 'balance'>,
  amount: number,
) => Math.max(amount - balance, 0);

/** Why this member cannot reverse a row of a customer's ledger, if they cannot. */
export const whyBalanceStays = (row: BalanceRow, asker: Asker) =>
  whyRowStays(row) ??
  (mayUndoMoney(asker, { by: row.authorId, at: row.createdAt })
    ? undefined
    : 'undo_needs_manager');

export function requireActive({ archived, name }: Customer, field: string) {
  if (archived) refuseFields({ field, code: 'archived', value: name });
}

type Movement = Pick<BalanceEntry, 'id' | 'amount' | 'source'> &
  Partial<BalanceEntry>;

/** The only way that a balance changes, so it is always the sum of its ledger. */
export function moveBalance(
  work: Work,
  before: Customer,
  movement: Movement,
): Customer {
  const lacking = shortfall(before, -movement.amount);
  if (lacking > 0) {
    const code = movement.reversesId ? 'balance_spent' : 'balance_too_low';
    refuse(code, { name: before.name, lacking });
  }
  const customer = work.update('customer', before, {
    balance: before.balance + movement.amount,
    // Money that the company owes is never out of sight.
    archived: false,
  });
  work.create('balanceEntry', {
    note: '',
    dealId: null,
    dealNumber: null,
    cashEntryId: null,
    reversesId: null,
    ...movement,
    customerId: customer.id,
    customerVersion: customer.version,
    balanceAfter: customer.balance,
    authorId: work.actor.userId,
    authorName: work.actor.name,
  });
  return customer;
}

/** Reverses a row of the ledger, and the cash entry that came with it. */
export async function reverseBalance(
  work: Work,
  entryId: string,
): Promise<Customer> {
  const entry = await work.load('balanceEntry', entryId, 'none');
  const customer = moveBalance(
    work,
    await work.load('customer', entry.customerId),
    {
      ...entry,
      id: newId(),
      amount: -entry.amount,
      reversesId: entry.id,
    },
  );
  if (entry.cashEntryId) await reverseCash(work, entry.cashEntryId);
  return customer;
}
