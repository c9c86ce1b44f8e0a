import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';
import { stocktakeReport, whereabouts } from '@unbolt/data/stocktakes/report';

import { newYard } from '../../support/newYard';

const articles = lines => lines.map(line => line.article);
const writeOff = { type: 'write_off', reason: 'Rust' };

async function closeShelf(client, id) {
  const { stocktakeId } = await client.call('closeStocktake', { id });
  return client.call('getStocktake', { id: stocktakeId });
}

export function stocktakeTests(server) {
  /** A100 to A102 are on S-1, which is being counted, and A103 is on S-2. */
  async function counting() {
    const yard = await newYard(server);
    const { owner } = yard;
    const [{ id: shelfId }, other] = await yard.addShelves(['S-1', 'S-2']);
    const parts = [];
    for (const id of [shelfId, shelfId, shelfId, other.id])
      parts.push(await yard.addItem({ shelfId: id }));
    const { id } = await owner.create('openStocktake', { shelfId });
    return {
      ...yard,
      id,
      shelfId,
      other,
      parts,
      scan: (codes, client = owner) =>
        client.call('addScans', {
          id: shelfId,
          scans: codes.map(code => ({ code })),
        }),
      close: (client = owner) => closeShelf(client, shelfId),
      move: (part, to) => owner.call('saveItem', { id: part.id, shelfId: to }),
    };
  }

  test('a part in stock or reserved that is not scanned is a shortage', async () => {
    const { owner, shelfId, parts, scan, close, reserve } = await counting();
    await reserve(parts[2]);
    await scan(['A100']);
    const report = await close();
    expect(report).toMatchObject({
      status: 'closed',
      scanned: [parts[0].id],
      surpluses: [],
    });
    expect(articles(report.shortages)).toEqual(['A101', 'A102']);
    expect((await owner.call('getShelf', { id: shelfId })).countedAt).toBe(
      report.closedAt,
    );
  });

  test('a scanned part that is recorded elsewhere is a surplus with its place, and stays there', async () => {
    const { parts, scan, close, reread } = await counting();
    await scan(['A103']);
    expect((await close()).surpluses).toMatchObject([
      { article: 'A103', reason: 'elsewhere', shelfCode: 'S-2' },
    ]);
    expect(await reread(parts[3])).toEqual(parts[3]);
  });

  test('a scanned part that is sold or written off is unexpected', async () => {
    const { parts, scan, close, sell, post } = await counting();
    await scan(['A100']);
    await sell(parts[0]);
    await post(writeOff, [parts[1]]);
    await scan(['A100', 'A101']);
    expect((await close()).surpluses).toMatchObject([
      { article: 'A100', reason: 'unexpected', status: 'sold' },
      { article: 'A101', reason: 'unexpected', status: 'written_off' },
    ]);
  });

  test('a part sold or moved away during the count is neither, scanned before or not', async () => {
    const { parts, other, scan, close, sell, move } = await counting();
    await scan(['A100', 'A101', 'A103']);
    await sell(parts[0]);
    await move(parts[1], other.id);
    await move(parts[2], other.id);
    await sell(parts[3]);
    expect(await close()).toMatchObject({
      scanned: [],
      shortages: [],
      surpluses: [],
      unknownCodes: [],
    });
  });

  test('so is one whose scan was made offline and arrives after the sale', async () => {
    const { owner, shelfId, parts, close, sell } = await counting();
    const scans = [{ code: 'A100', seen: whereabouts(parts[0]) }];
    await sell(parts[0]);
    await owner.call('addScans', { id: shelfId, scans });
    expect((await close()).surpluses).toEqual([]);
  });

  test("an unknown code or a deleted card's is listed apart, and a shelf tag is passed over", async () => {
    const { shelfId, parts, scan, close, remove, addItem } = await counting();
    await remove(parts[0]);
    await scan(['003217', 'A100', 'S-2', 'LATE-1']);
    const late = await addItem({ article: 'LATE-1', shelfId });
    expect(await close()).toMatchObject({
      unknownCodes: ['003217', 'A100'],
      scanned: [late.id],
      surpluses: [],
    });
  });

  test('a part counts once however it is read, a scan can be undone, and the app can run the report', async () => {
    const { owner, shelfId, parts, scan, close } = await counting();
    await scan(['A100', 'a100', 'A101', 'A103']);
    await scan(['Ф100']);
    for (const code of ['Ф101', 'A103'])
      await owner.call('undoScan', { id: shelfId, code });
    await scan(['A103']);
    const { scans } = await owner.call('getShelfStocktake', { id: shelfId });
    expect(scans.map(each => each.code)).toEqual(['A100', 'A103']);
    expect(await close()).toMatchObject(stocktakeReport(shelfId, scans, parts));
  });

  test('whoever opens a shelf that is being counted joins, also at the same moment', async () => {
    const { owner, other, add } = await counting();
    const shelfId = other.id;
    const ids = await Promise.all(
      [owner, await add('warehouse')].map(async (client, index) => {
        const { stocktakeId: id } = await client.call('beginStocktake', {
          id: shelfId,
        });
        await client.call('addScans', {
          id: shelfId,
          scans: [{ code: 'A103' }, { code: `A10${index}` }],
        });
        return id;
      }),
    );
    const report = await closeShelf(owner, shelfId);
    expect(ids).toEqual([report.id, report.id]);
    expect(report.workerNames.sort()).toEqual(['Test owner', 'Test warehouse']);
    expect(report.scanned).toHaveLength(1);
    expect(articles(report.surpluses).sort()).toEqual(['A100', 'A101']);
  });

  test('scans that arrive after the close leave the report frozen and carry the count on', async () => {
    const { owner, id, shelfId, scan, close, add } = await counting();
    const late = await add('warehouse');
    await scan(['A100']);
    const first = await close();
    await scan(['A100'], late);
    expect(await close(late)).toEqual(first);

    await scan(['A101'], late);
    const second = await close(late);
    expect(articles(second.shortages)).toEqual(['A102']);
    expect(await owner.all('listStocktakes', { shelfId })).toEqual([
      second,
      first,
    ]);
    const fix = { id, documentId: newId(), reason: 'Lost' };
    expect((await owner.refusal('writeOffShortages', fix)).code).toBe(
      'stocktake_outdated',
    );

    await owner.create('openStocktake', { shelfId });
    expect((await close()).shortages).toHaveLength(3);
  });

  test('so does an undo that arrives after the close', async () => {
    const { owner, shelfId, scan, close } = await counting();
    await scan(['A100', 'A101']);
    const first = await close();
    await owner.call('undoScan', { id: shelfId, code: 'A102' });
    expect(await close()).toEqual(first);
    await owner.call('undoScan', { id: shelfId, code: 'A101' });
    expect(articles((await close()).shortages)).toEqual(['A101', 'A102']);
  });

  test('surpluses are moved here unless they have moved since', async () => {
    const { owner, id, other, parts, ...yard } = await counting();
    const moved = await yard.addItem();
    await yard.scan(['A103', moved.article]);
    expect((await owner.refusal('moveSurpluses', { id })).code).toBe(
      'stocktake_not_closed',
    );
    await yard.close();
    await yard.move(moved, other.id);
    expect((await owner.call('moveSurpluses', { id })).movedItemIds).toEqual([
      parts[3].id,
    ]);
    expect((await yard.reread(parts[3])).shelfCode).toBe('S-1');
    expect((await yard.reread(moved)).shelfCode).toBe('S-2');
  });

  test('shortages that are still missing go into one draft write-off', async () => {
    const { owner, id, other, parts, close, move, reserve } = await counting();
    await close();
    await move(parts[0], other.id);
    await reserve(parts[1]);
    const fix = () => ({ id, documentId: newId(), reason: 'Not found' });
    const { writeOffId } = await owner.call('writeOffShortages', fix());
    expect(await owner.call('getDocument', { id: writeOffId })).toMatchObject({
      type: 'write_off',
      status: 'draft',
      reason: 'Not found',
      lines: [{ article: 'A102' }],
    });
    expect((await owner.refusal('writeOffShortages', fix())).code).toBe(
      'stocktake_has_write_off',
    );
  });
}
