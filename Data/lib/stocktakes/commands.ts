import { loadParts } from '../deals/parts';
import { documentCommands } from '../documents/commands';
import { MAX_DOCUMENT_LINES } from '../documents/schema';
import { refuse, refuseFields } from '../Problem';
import { requireNewIds } from '../records/requireNewIds';
import type { Work } from '../records/Work';
import { requireRight } from '../requireRight';
import type { CommandsFor } from '../route';
import { resolvePlace } from '../warehouses/places';
import {
  addScans,
  type Count,
  loadCount,
  loadScans,
  openOrJoin,
  readCodes,
  undoScan,
} from './counting';
import { stocktakeReport, whereabouts } from './report';
import type { stocktakeRoutes } from './routes';
import type { Stocktake } from './schema';

async function reportOn(work: Work, stocktake: Stocktake) {
  const { shelfId } = stocktake;
  const scans = await loadScans(work, stocktake);
  const onShelf = await work.findAll('item', { shelfId }, 'none');
  const ids = new Set<string | null>(onShelf.map(item => item.id));
  // Read again, because an unknown code's card may have arrived since.
  const codes = scans
    .filter(scan => !ids.has(scan.itemId))
    .map(scan => scan.code);
  const others = codes
    .map(await readCodes(work, codes))
    .filter(holder => typeof holder === 'object');
  return stocktakeReport(shelfId, scans, [...onShelf, ...others]);
}

/** A newer count may have found what an older report misses. */
async function loadLatestReport(work: Work, id: string) {
  const { shelfId } = await work.load('stocktake', id, 'none');
  const { shelf, latest } = await loadCount(work, shelfId);
  const { code } = shelf;
  if (latest?.id !== id) refuse('stocktake_outdated', { code });
  if (latest.status === 'open') refuse('stocktake_not_closed', { code });
  return latest;
}

async function close(work: Work, { shelf, latest }: Count): Promise<void> {
  if (latest?.status !== 'open') return;
  const report = await reportOn(work, latest);
  work.update('stocktake', latest, {
    ...report,
    status: 'closed',
    closedAt: work.now,
  });
  work.update('shelf', shelf, { countedAt: work.now }, 'derived');
}

async function onShelf(
  work: Work,
  id: string,
  step: (count: Count) => unknown,
) {
  await step(await loadCount(work, id));
  return work.load('shelf', id);
}

export const stocktakeCommands: CommandsFor<typeof stocktakeRoutes> = {
  async openStocktake(work, { id, shelfId }) {
    const count = await loadCount(work, shelfId);
    const own = await work.loadForEdit('stocktake', id);
    if (own && own.shelfId !== shelfId) {
      refuseFields({ field: 'shelfId', code: 'read_only' });
    }
    return own ?? openOrJoin(work, count, id);
  },

  beginStocktake: (work, { id }) =>
    onShelf(work, id, count => openOrJoin(work, count)),
  addScans: (work, { id, scans }) =>
    onShelf(work, id, count => addScans(work, count, scans)),
  undoScan: (work, { id, code }) =>
    onShelf(work, id, count => undoScan(work, count, code)),
  closeStocktake: (work, { id }) =>
    onShelf(work, id, count => close(work, count)),

  async moveSurpluses(work, { id }) {
    const stocktake = await loadLatestReport(work, id);
    requireRight(work.actor, 'stock.edit');
    const place = await resolvePlace(work, stocktake);
    const lines = stocktake.surpluses.filter(
      ({ reason, itemId }) =>
        reason === 'elsewhere' && !stocktake.movedItemIds.includes(itemId),
    );
    const reported = lines.map(line => line.shelfId ?? line.warehouseId);
    const items = (await loadParts(work, lines)).filter(
      (item, index) => whereabouts(item) === reported[index],
    );
    work.updateMany('item', items, () => place);
    return work.update('stocktake', stocktake, {
      movedItemIds: [...stocktake.movedItemIds, ...items.map(item => item.id)],
    });
  },

  async writeOffShortages(work, { id, documentId, reason }) {
    const stocktake = await loadLatestReport(work, id);
    if (stocktake.writeOffId) {
      const { status, number } = await work.load(
        'document',
        stocktake.writeOffId,
        'none',
      );
      if (status === 'draft')
        refuse('stocktake_has_write_off', { document: number });
    }
    const lines = (await loadParts(work, stocktake.shortages, 'none'))
      .filter(
        item =>
          item.status === 'in_stock' && item.shelfId === stocktake.shelfId,
      )
      .slice(0, MAX_DOCUMENT_LINES)
      .map(item => ({ itemId: item.id }));
    if (lines.length === 0) refuse('stocktake_no_shortages');
    await requireNewIds(work, 'document', 'documentId', [documentId]);
    await documentCommands.saveDocument(work, {
      id: documentId,
      type: 'write_off',
      reason,
      lines,
    });
    return work.update('stocktake', stocktake, { writeOffId: documentId });
  },
};
