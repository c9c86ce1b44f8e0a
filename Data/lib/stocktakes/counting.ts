import type { Item } from '../items/schema';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { codeKey } from '../search/folding';
import type { Shelf } from '../warehouses/schema';
import {
  keysOf,
  type ScannedCode,
  stocktakeReport,
  whereabouts,
} from './report';
import type { Scan, Stocktake } from './schema';

/** The shelf's lock makes everyone who counts it take turns. */
export async function loadCount(work: Work, shelfId: string) {
  const shelf = await work.load('shelf', shelfId);
  const latest = shelf.stocktakeId
    ? await work.load('stocktake', shelf.stocktakeId)
    : undefined;
  return { shelf, latest };
}

export const loadScans = (work: Work, { id }: Stocktake) =>
  work.findAll('scan', { stocktakeId: id, undone: false }, 'none');

export function open(
  work: Work,
  shelf: Shelf,
  id: string,
  workerNames: string[] = [],
) {
  const stocktake = work.create('stocktake', {
    id,
    shelfId: shelf.id,
    shelfCode: shelf.code,
    warehouseId: shelf.warehouseId,
    status: 'open',
    workerNames: withWorker(work, workerNames),
    closedAt: null,
    ...stocktakeReport(shelf.id, [], []),
    movedItemIds: [],
    writeOffId: null,
  });
  work.update('shelf', shelf, { stocktakeId: id }, 'derived');
  return stocktake;
}

const withWorker = ({ actor }: Work, names: string[]) => [
  ...new Set([...names, actor.name]),
];

export const join = (work: Work, stocktake: Stocktake) =>
  work.update('stocktake', stocktake, {
    workerNames: withWorker(work, stocktake.workerNames),
  });

/** Gives the card that each of these codes opens, or 'shelf' for a shelf's tag. */
export async function readCodes(work: Work, codes: readonly string[]) {
  const holders = await work.storage.codeHolders(codes.flatMap(keysOf));
  const id = [...holders.values()].filter(holder => holder !== null);
  const items = await work.findAll('item', { id }, 'none');
  const byId = new Map(items.map(item => [item.id, item]));
  return (code: string): Item | 'shelf' | undefined => {
    const holder = keysOf(code)
      .map(key => holders.get(key))
      .find(Boolean);
    return holder ? (byId.get(holder) ?? 'shelf') : undefined;
  };
}

type Sighting = Pick<Scan, 'code' | 'itemId' | 'seen' | 'authorName'>;

/** By code key, so that a part is counted once however its code was read. */
export async function sightingsOf(work: Work, scans: readonly ScannedCode[]) {
  const holderOf = await readCodes(
    work,
    scans.map(scan => scan.code),
  );
  const sightings = new Map<string, Sighting>();
  for (const scan of scans) {
    const item = holderOf(scan.code);
    if (item === 'shelf') continue;
    const code = item?.article ?? scan.code;
    sightings.set(codeKey(code), {
      code,
      itemId: item?.id ?? null,
      seen: scan.seen ?? (item ? whereabouts(item) : ''),
      authorName: work.actor.name,
    });
  }
  return sightings;
}

const record = (work: Work, { id }: Stocktake, sightings: Iterable<Sighting>) =>
  work.createMany(
    'scan',
    Array.from(sightings, sighting => ({
      ...sighting,
      id: newId(),
      stocktakeId: id,
      key: codeKey(sighting.code),
      undone: false,
    })),
  );

/**
 * Scans can arrive after a colleague has closed the shelf. That report stays
 * frozen, and the count goes on in a new stocktake that starts from its scans.
 */
async function countOn(
  work: Work,
  shelf: Shelf,
  closed: Stocktake | undefined,
  sightings: Map<string, Sighting>,
) {
  const earlier = closed ? await loadScans(work, closed) : [];
  const repeated = earlier.filter(scan => sightings.has(scan.key));
  if (repeated.length === sightings.size) return repeated;
  const stocktake = open(work, shelf, newId(), closed?.workerNames);
  record(
    work,
    stocktake,
    earlier.filter(scan => !sightings.has(scan.key)),
  );
  return record(work, stocktake, sightings.values());
}

export async function count(
  work: Work,
  shelfId: string,
  scans: readonly ScannedCode[],
): Promise<Scan[]> {
  const { shelf, latest } = await loadCount(work, shelfId);
  const sightings = await sightingsOf(work, scans);
  if (latest?.status !== 'open') return countOn(work, shelf, latest, sightings);

  join(work, latest);
  const repeated = work.updateMany(
    'scan',
    await work.findAll('scan', {
      stocktakeId: latest.id,
      key: [...sightings.keys()],
    }),
    ({ key }) => ({ ...sightings.get(key), undone: false }),
  );
  for (const { key } of repeated) sightings.delete(key);
  return [...repeated, ...record(work, latest, sightings.values())];
}
