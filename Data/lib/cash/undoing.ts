import type { Membership } from '../companies/schema';
import { dayOf } from '../days';
import { can } from '../rights';
import type { CashRow } from './schema';

/** Who is asking, and when. A command's `Work` is one. */
export interface Asker {
  actor: Pick<Membership, 'userId' | 'role' | 'enabledSections' | 'timeZone'>;
  now: Date | string;
}

/** A manager undoes any move of money; a clerk only their own, on the same day. */
export const mayUndoMoney = (
  { actor, now }: Asker,
  { by, at }: { by: string; at: string },
) =>
  can(actor, 'money.undo') ||
  (by === actor.userId &&
    dayOf(at, actor.timeZone) === dayOf(now, actor.timeZone));

type LedgerRow = Pick<CashRow, 'dealId' | 'reversesId' | 'isReversed'>;

export function whyRowStays({ dealId, reversesId, isReversed }: LedgerRow) {
  if (dealId) return 'entry_of_deal';
  if (reversesId) return 'entry_is_reversal';
  return isReversed ? 'entry_reversed' : undefined;
}

/** Why the cash book cannot reverse this entry, if it cannot. */
export const whyCashStays = (row: LedgerRow & Pick<CashRow, 'source'>) =>
  whyRowStays(row) ??
  (row.source === 'manual' ? undefined : 'entry_of_customer');
