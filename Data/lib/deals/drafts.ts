import { requireUndeleted } from '../items/state';
import { sum } from '../money';
import { refuse, refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import { loadParts, releaseParts, reserveParts } from './parts';
import type { Deal, DealLine } from './schema';
import { isEditable } from './steps';

interface WantedLine {
  itemId: string;
  price?: number;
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

export async function createDraft(
  work: Work,
  id: string,
  wanted: readonly WantedLine[],
): Promise<Deal> {
  const { lines, total } = await priceLines(work, wanted, []);
  return work.create('deal', {
    id,
    number: await work.storage.nextNumber('deal'),
    customerId: null,
    status: 'draft',
    lines,
    total,
    payMethod: null,
    history: [{ status: 'draft', ...signature(work) }],
    reservedUntil: null,
    issuedOn: null,
    archived: false,
  });
}

/** A reserved deal reserves the parts that join it and releases those that leave. */
export async function changeLines(
  work: Work,
  deal: Deal,
  wanted: readonly WantedLine[],
): Promise<Deal> {
  if (!isEditable(deal)) refuse('deal_frozen', { deal: deal.number });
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
  return work.update('deal', deal, { lines, total });
}
