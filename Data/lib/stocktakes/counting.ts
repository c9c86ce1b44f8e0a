import type { Item } from '../items/schema';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { codeKey } from '../search/folding';
import type { Shelf } from '../warehouses/schema';
import { copyToCount } from './copies';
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

export type Count = Awaited<ReturnType<typeof loadCount>>;

export const loadScans = (work: Work, { id }: Stocktake) =>
  work.findAll('scan', { stocktakeId: id, undone: false }, 'none');

function open(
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

const join = (work: Work, stocktake: Stocktake) =>
  work.update('stocktake', stocktake, {
    workerNames: withWorker(work, stocktake.workerNames),
  });

export const openOrJoin = (
  work: Work,
  { shelf, latest }: Count,
  id = newId(),
) => (latest?.status === 'open' ? join(work, latest) : open(work, shelf, id));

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
async function sightingsOf(work: Work, scans: readonly ScannedCode[]) {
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
 * A scan or its undoing can arrive after a colleague has closed the shelf. That
 * report stays frozen, and the count goes on in a new stocktake with its other scans.
 */
function carryOn(work: Work, { shelf, latest }: Count, scans: Scan[]) {
  const stocktake = open(work, shelf, newId(), latest?.workerNames);
  record(work, stocktake, scans);
  return stocktake;
}

/** The latest stocktake's scans of these codes, and its others. */
async function splitScans(
  work: Work,
  { latest }: Count,
  sightings: Map<string, Sighting>,
) {
  const scans = latest ? await loadScans(work, latest) : [];
  return {
    named: scans.filter(scan => sightings.has(scan.key)),
    others: scans.filter(scan => !sightings.has(scan.key)),
  };
}

const lockScans = (
  work: Work,
  { id }: Stocktake,
  sightings: Map<string, Sighting>,
) => work.findAll('scan', { stocktakeId: id, key: [...sightings.keys()] });

/** A scan that says where it saw the part has had its copy chosen by the device. */
async function withCopiesChosen(
  work: Work,
  { shelf, latest }: Count,
  scans: readonly ScannedCode[],
) {
  const isOpen = ({ seen }: ScannedCode) => seen === undefined;
  const codes = scans.filter(isOpen).map(scan => scan.code);
  if (codes.length === 0) return scans;
  const holderOf = await readCodes(work, codes);
  function sharedCodeOf(code: string) {
    const item = holderOf(code);
    return typeof item === 'object' && item.sharedCode === item.article
      ? item.article
      : undefined;
  }
  const sharedCode = codes.flatMap(code => sharedCodeOf(code) ?? []);
  if (sharedCode.length === 0) return scans;

  const copies = await work.findAll('item', { sharedCode }, 'none');
  const earlier = latest ? await loadScans(work, latest) : [];
  const counted = new Set(earlier.map(scan => scan.key));
  return scans.map(scan => {
    const shared = isOpen(scan) && sharedCodeOf(scan.code);
    const { article: code = scan.code } =
      copyToCount(
        shelf.id,
        copies.filter(copy => copy.sharedCode === shared),
        copy => counted.has(codeKey(copy.article)),
      ) ?? {};
    counted.add(codeKey(code));
    return { ...scan, code };
  });
}

export async function addScans(
  work: Work,
  count: Count,
  scans: readonly ScannedCode[],
): Promise<void> {
  const { latest } = count;
  const sightings = await sightingsOf(
    work,
    await withCopiesChosen(work, count, scans),
  );
  if (latest?.status === 'open') {
    const repeated = await lockScans(work, join(work, latest), sightings);
    work.updateMany('scan', repeated, ({ key }) => ({
      ...sightings.get(key),
      undone: false,
    }));
    for (const { key } of repeated) sightings.delete(key);
    record(work, latest, sightings.values());
  } else {
    const { named, others } = await splitScans(work, count, sightings);
    if (named.length === sightings.size) return;
    record(work, carryOn(work, count, others), sightings.values());
  }
}

export async function undoScan(
  work: Work,
  count: Count,
  code: string,
): Promise<void> {
  const sightings = await sightingsOf(work, [{ code }]);
  if (count.latest?.status === 'open') {
    const scans = await lockScans(work, count.latest, sightings);
    work.updateMany('scan', scans, () => ({ undone: true }));
  } else {
    const { named, others } = await splitScans(work, count, sightings);
    if (named.length > 0) carryOn(work, count, others);
  }
}
