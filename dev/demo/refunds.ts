import type { Deal } from '@unbolt/data/deals/schema';
import { newId } from '@unbolt/data/records/record';

import { reserveFor, sellTo } from './customers';
import type { DemoYard } from './DemoYard';

/** A sale, and what comes of it two days later. */
function planComeback(
  yard: DemoYard,
  daysAgo: number,
  partCount: number,
  comeBack: (deal: Deal) => Promise<unknown>,
): void {
  yard.plan(daysAgo + 2, 0.4, async () => {
    const deal = await sellTo(yard, partCount);
    yard.plan(daysAgo, 0.3, () => comeBack(deal));
  });
}

async function returnFirstPart(yard: DemoYard, deal: Deal, reason: string) {
  const id = newId();
  const lines = deal.lines.slice(0, 1).map(({ itemId }) => ({ itemId }));
  await yard.run('warehouse', 'saveDocument', {
    id,
    type: 'return',
    reason,
    lines,
  });
  await yard.run('warehouse', 'postDocument', { id });
  return yard.data.get('deal', deal.id);
}

async function correctPayment(yard: DemoYard): Promise<void> {
  let deal = await reserveFor(yard, 1);
  const seen = () => ({ id: deal.id, version: deal.version });
  deal = await yard.run('sales', 'payDeal', { ...seen(), payMethod: 'cash' });
  deal = await yard.run('sales', 'stepBackDeal', seen());
  deal = await yard.run('sales', 'payDeal', {
    ...seen(),
    payMethod: 'cash',
    method: 'acquiring',
  });
  await yard.run('sales', 'issueDeal', seen());
}

export function planRefunds(yard: DemoYard): void {
  for (const daysAgo of [33, 16, 8]) {
    planComeback(yard, daysAgo, 1, ({ id, version }) =>
      yard.run('manager', 'refundDeal', {
        id,
        version,
        toBalance: daysAgo === 8,
      }),
    );
  }
  planComeback(yard, 12, 2, async deal => {
    const { id, version } = await returnFirstPart(
      yard,
      deal,
      'Does not fit the facelift model.',
    );
    await yard.run('sales', 'payOutDeal', { id, version });
  });
  planComeback(yard, 1, 3, deal =>
    returnFirstPart(yard, deal, 'The old part turned out to be fine.'),
  );
  yard.plan(1, 0.6, () => correctPayment(yard));
}
