import { followCustomer } from '../calls/callers';
import { bookCash } from '../cash/bookCash';
import { readdress } from '../deliveries/parcels';
import { renameInChats } from '../inbox/links';
import { refuse, refuseFields } from '../Problem';
import { requireNewIds } from '../records/requireNewIds';
import type { CommandsFor } from '../route';
import {
  moveBalance,
  requireActive,
  reverseBalance,
  whyBalanceStays,
} from './balance';
import type { customerRoutes } from './routes';
import { blankCustomer } from './schema';

type Commands = CommandsFor<typeof customerRoutes>;

const throughTill =
  (source: 'top_up' | 'withdrawal'): Commands['topUpBalance'] =>
  async (work, { id, entryId, amount, note, ...till }) => {
    const customer = await work.load('customer', id);
    requireActive(customer, 'id');
    await requireNewIds(work, 'balanceEntry', 'entryId', [entryId]);
    const isTopUp = source === 'top_up';
    const cash = await bookCash(work, till, {
      direction: isTopUp ? 'in' : 'out',
      amount,
      source,
      note,
      customerId: id,
    });
    return moveBalance(work, customer, {
      id: entryId,
      amount: isTopUp ? amount : -amount,
      source,
      note,
      cashEntryId: cash.id,
    });
  };

export const customerCommands: Commands = {
  async saveCustomer(work, { id, baseVersion, ...fields }) {
    // A new name goes into the deals, and a payment locks its deal before the customer.
    if (fields.name) await work.findAll('deal', { customerId: id });
    const before = await work.loadForEdit('customer', id, baseVersion);
    if (!before) {
      if (!fields.name) refuseFields({ field: 'name', code: 'required' });
      const blank = { ...blankCustomer, balance: 0, archived: false };
      const added = work.create('customer', { id, ...blank, ...fields });
      if (added.phone) await followCustomer(work, added);
      return added;
    }

    const { name, balance } = before;
    if (fields.archived && balance > 0) {
      refuse('customer_has_balance', { name, balance });
    }
    const customerName = fields.name ?? name;
    if (customerName !== name) {
      const deals = await work.findAll('deal', { customerId: id });
      work.updateMany('deal', deals, () => ({ customerName }), 'derived');
      await readdress(work, { customerId: id }, { customerName });
      await renameInChats(work, id, customerName);
    }
    const customer = work.update('customer', before, fields);
    if (customerName !== name || customer.phone !== before.phone) {
      await followCustomer(work, customer);
    }
    return customer;
  },

  topUpBalance: throughTill('top_up'),
  withdrawBalance: throughTill('withdrawal'),

  async reverseBalanceEntry(work, { id, entryId }) {
    const entry = await work.load('balanceEntry', entryId);
    if (entry.customerId !== id) refuse('not_found');
    const isReversed = await work.exists('balanceEntry', {
      reversesId: entryId,
    });
    const refusal = whyBalanceStays({ ...entry, isReversed }, work);
    return refusal ? refuse(refusal) : reverseBalance(work, entryId);
  },
};
