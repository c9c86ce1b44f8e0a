import { customersWithPhone, holdsPhone, phoneKeys } from '../customers/phones';
import type { Customer } from '../customers/schema';
import type { Work } from '../records/Work';
import { markCallbacks } from './callbacks';
import type { Call } from './schema';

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

type Owner = Pick<Call, 'customerId' | 'customerName'>;

/** Hands over a number's calls that are nobody's, or a mistaken customer's. */
async function adoptCalls(
  work: Work,
  phone: string,
  owner: Owner,
  mistakenId?: string,
) {
  const strays = (await callsFrom(work, phone)).filter(
    ({ customerId }) => !customerId || customerId === mistakenId,
  );
  const [adopted] = work.updateMany('call', strays, () => owner, 'derived');
  if (adopted) await markCallbacks(work, adopted);
}

/** A number's other calls follow the one that was linked, unless their customer's card has the number. */
export async function followLink(
  work: Work,
  call: Call,
  formerId?: string | null,
) {
  const { phone, customerId, customerName } = call;
  const former = formerId && (await work.load('customer', formerId, 'none'));
  const mistakenId =
    former && !holdsPhone(former.phone, phone) ? former.id : undefined;
  await adoptCalls(work, phone, { customerId, customerName }, mistakenId);
}

/** After a customer's name or phone was saved. */
export async function followCustomer(work: Work, customer: Customer) {
  await holdCallLog(work);
  const owner = { customerId: customer.id, customerName: customer.name };
  const calls = await work.findAll('call', { customerId: customer.id }, 'none');
  work.updateMany('call', calls, () => owner, 'derived');
  await adoptCalls(work, customer.phone, owner);
}
