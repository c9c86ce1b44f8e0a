import { requireActive } from '../customers/balance';
import { readdress } from '../deliveries/parcels';
import { requireUndeleted } from '../items/state';
import { sum } from '../money';
import { refuse, refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import { loadParts, releaseParts, reserveParts } from './parts';
import type { Deal, DealLine } from './schema';
import { canChooseCustomer, isEditable } from './steps';

interface WantedLine {
  itemId: string;
  price?: number;
}

interface DealEdit {
  lines?: readonly WantedLine[];
  customerId?: string | null;
  reservedUntil?: string;
}

export const signature = ({ actor, now }: Work) => ({
  at: now,
  by: actor.userId,
  byName: actor.name,
});

async function priceLines(
  work: Work,
  wanted: readonly WantedLine[],
  current: readonly DealLine[],
) {
  const items = await loadParts(work, wanted);
  const lines = items.map((item): DealLine => {
    requireUndeleted(item);
    const { id: itemId, article, name } = item;
    const [line, repeat] = wanted.filter(each => each.itemId === itemId);
    if (repeat) refuseFields({ field: 'lines', code: 'taken', value: article });
    const agreed = current.find(each => each.itemId === itemId)?.price;
    return {
      itemId,
      price: line?.price ?? agreed ?? item.price,
      article,
      name,
    };
  });
  return { items, lines, total: sum(lines.map(line => line.price)) };
}

/** Every command locks a deal's parts before its customer, or two could deadlock. */
async function buyer(work: Work, customerId: string | null) {
  if (!customerId) return { customerId, customerName: null };
  const customer = await work.load('customer', customerId, 'refer');
  requireActive(customer, 'customerId');
  return { customerId, customerName: customer.name };
}

export async function createDraft(
  work: Work,
  id: string,
  { lines: wanted = [], customerId = null }: DealEdit,
): Promise<Deal> {
  // Asked together, and answered in this order.
  const [{ lines, total }, customer, number] = await Promise.all([
    priceLines(work, wanted, []),
    buyer(work, customerId),
    work.storage.nextNumber('deal'),
  ]);
  return work.create('deal', {
    id,
    number,
    ...customer,
    status: 'draft',
    lines,
    total,
    payMethod: null,
    history: [{ status: 'draft', ...signature(work) }],
    undoneSteps: [],
    returns: [],
    refundDue: 0,
    reservedUntil: null,
    issuedOn: null,
    archived: false,
  });
}

/** A reserved deal reserves the parts that join it and releases those that leave. */
async function changeLines(
  work: Work,
  deal: Deal,
  wanted: readonly WantedLine[],
): Promise<Partial<Deal>> {
  if (!isEditable(deal)) refuse('deal_frozen', { deal: deal.number });
  // Parts that leave and parts that join are locked together, in the one order.
  if (deal.status === 'reserved')
    await loadParts(work, [...deal.lines, ...wanted]);
  const { items, lines, total } = await priceLines(work, wanted, deal.lines);
  if (deal.status === 'reserved') {
    if (lines.length === 0) refuse('deal_empty');
    const dropped = deal.lines.filter(
      line => !items.some(item => item.id === line.itemId),
    );
    releaseParts(work, await loadParts(work, dropped));
    reserveParts(
      work,
      deal,
      items.filter(item => item.dealId !== deal.id),
    );
  }
  return { lines, total };
}

export function futureDeadline({ now }: Work, wanted: string): string {
  const deadline = new Date(wanted).toISOString();
  return deadline > now
    ? deadline
    : refuseFields({ field: 'reservedUntil', code: 'in_the_past' });
}

export async function changeDeal(
  work: Work,
  deal: Deal,
  { lines, customerId = deal.customerId, reservedUntil }: DealEdit,
): Promise<Deal> {
  const params = { deal: deal.number };
  if (deal.archived) refuse('deal_archived', params);
  const patch = lines ? await changeLines(work, deal, lines) : {};
  if (customerId !== deal.customerId) {
    if (!canChooseCustomer(deal)) refuse('deal_frozen', params);
    const customer = await buyer(work, customerId);
    await readdress(work, { dealId: deal.id }, customer);
    Object.assign(patch, customer);
  }
  if (reservedUntil && reservedUntil !== deal.reservedUntil) {
    if (deal.status !== 'reserved') refuse('deal_not_reserved', params);
    patch.reservedUntil = futureDeadline(work, reservedUntil);
  }
  return work.update('deal', deal, patch);
}
