import { sql, type SqlBool } from 'kysely';

import { Unreadable } from '@unbolt/data/imports/notes';
import type { Import } from '@unbolt/data/imports/schema';
import { hasPhoto, withPhoto } from '@unbolt/data/photos/list';
import { MAX_PHOTOS, type Photo } from '@unbolt/data/photos/schema';

import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import type { Write } from '../../write/WritePath';
import { fetchPhoto } from './fetchPhoto';
import { actorOf, advance } from './progress';
import type { ImportedRow } from './rows';

/** Resizing shares Node's four helper threads with sign-ins and files. */
const LANES = 3;
const ROWS_AT_A_TURN = 60;
/** No row is begun after this, or a silent host would hold a worker for many minutes. */
const TURN_MS = 20_000;

export const rowsWithLinks = (data: CompanyData, importId: string) =>
  data
    .from('importedRows')
    .where('importId', '=', importId)
    .where(sql<SqlBool>`waiting <> '[]'`);

const attach =
  (
    record: Import,
    row: ImportedRow,
    results: Map<string, Photo | Unreadable>,
  ): Write<void> =>
  async (work, transaction) => {
    const kind = record.layout?.subject === 'donors' ? 'donor' : 'item';
    const photos = [...results.values()].filter(result => 'id' in result);
    const found = await work.findAll(kind, { id: row.cardIds });
    const cards = work.updateMany(
      kind,
      found.filter(card => !('deleted' in card && card.deleted)),
      card => ({
        photos: photos.reduce(withPhoto, card.photos).slice(0, MAX_PHOTOS),
      }),
      'photo_added',
    );

    const failures = [...results].flatMap(
      ([link, result]): ImportedRow['failures'] => {
        if (result instanceof Unreadable) return [{ link, ...result }];
        return cards.every(card => hasPhoto(card.photos, result.id))
          ? []
          : [{ link, cause: 'too_many_photos', detail: MAX_PHOTOS }];
      },
    );
    const waiting = failures.map(({ link }) => link);
    const fetched = row.waiting.filter(link => !waiting.includes(link));
    const { recordId, importId } = row;
    transaction.send(
      transaction.sql
        .updateTable('importedRows')
        .set({
          fetched: sql`fetched || ${JSON.stringify(fetched)}`,
          waiting: sql`${JSON.stringify(waiting)}`,
          failures: sql`${JSON.stringify(failures)}`,
          triedInRound: record.round,
        })
        .where(where => where.and({ recordId, importId })),
    );
    await advance(work, record, ({ photosFetched, photosFailed }) => ({
      photosFetched: photosFetched + fetched.length,
      photosFailed: photosFailed + failures.length,
    }));
  };

/** Fetches the links of some rows and then queues again, so that other jobs get their turn. */
export async function fetchPhotos(
  services: Services,
  record: Import,
  stopping: AbortSignal,
): Promise<void> {
  const { database, writePath } = services;
  const data = new CompanyData(database.sql, record.companyId);
  const actor = await actorOf(data, record.userId);
  const rows = await rowsWithLinks(data, record.id)
    .selectAll()
    .where('triedInRound', '<', record.round)
    .orderBy(sql`"triedInRound", "rowNumber"`)
    .limit(ROWS_AT_A_TURN)
    .execute();

  const queue = rows.values();
  const turnEnd = performance.now() + TURN_MS;
  const isTurnOver = () => performance.now() > turnEnd;
  async function lane() {
    for (const row of queue) {
      if (isTurnOver()) return;
      const results = new Map<string, Photo | Unreadable>();
      for (const link of row.waiting) {
        results.set(link, await fetchPhoto(services, row, link, stopping));
      }
      await writePath.transact(actor, attach(record, row, results));
    }
  }
  const lanes = Array.from({ length: LANES }, lane);
  await Promise.allSettled(lanes);
  await Promise.all(lanes);

  await writePath.transact(actor, async work => {
    if (rows.length === ROWS_AT_A_TURN || isTurnOver())
      return work.schedule('import', record.id);
    // A later import of the same cards may have taken some links over.
    await advance(work, record, ({ tally, photosFetched, photosFailed }) => ({
      status: 'done',
      tally: { ...tally, photos: photosFetched + photosFailed },
    }));
  });
}
