import { customersWithPhone, holdsPhone, phoneKeys } from '../customers/phones';
import type { Customer } from '../customers/schema';
import type { Work } from '../records/Work';
import { markCallbacks } from './callbacks';

/**
 * A call's marks depend on calls that may not exist yet, and those cannot be
 * locked. So whatever changes a company's calls waits here for its turn.
 */
export const holdCallLog = (work: Work) =>
  work.load('company', work.actor.companyId);

async function callsFrom(work: Work, phone: string) {
  const match = { phoneKey: phoneKeys(phone) };
  const calls = await work.findAll('call', match, 'none');
  return calls.filter(call => holdsPhone(phone, call.phone));
}

/** Whose card has the number; failing that, whom a clerk linked its last call to. */
export async function findCallerId(work: Work, phone: string) {
  const holders = await customersWithPhone(work, phone);
  const linkedId = (await callsFrom(work, phone)).at(-1)?.customerId;
  const active = holders.filter(holder => !holder.archived);
  const holder =
    active.find(({ id }) => id === linkedId) ?? active[0] ?? holders[0];
  return holder?.id ?? linkedId ?? null;
}

/** Gives a customer those calls of a number that are nobody's. */
export async function adoptCalls(
  work: Work,
  phone: string,
  owner: { customerId: string; customerName: string | null },
) {
  const calls = await callsFrom(work, phone);
  const strays = calls.filter(call => !call.customerId);
  if (strays.length === 0) return;
  work.updateMany('call', strays, () => owner, 'derived');
  await markCallbacks(work, { ...owner, phoneKey: '' });
}

/** After a customer's name or phone was saved. */
export async function followCustomer(work: Work, customer: Customer) {
  await holdCallLog(work);
  const owner = { customerId: customer.id, customerName: customer.name };
  const calls = await work.findAll('call', { customerId: customer.id }, 'none');
  work.updateMany('call', calls, () => owner, 'derived');
  await adoptCalls(work, customer.phone, owner);
}
