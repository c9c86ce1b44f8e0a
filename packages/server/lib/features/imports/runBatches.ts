import type { Importer, Line, Trace } from '@unbolt/data/imports/Importer';
import { Rehearsal } from '@unbolt/data/imports/Rehearsal';
import { Report } from '@unbolt/data/imports/Report';
import { rowReader } from '@unbolt/data/imports/rowReader';
import { MAX_IMPORT_CARDS } from '@unbolt/data/imports/table';
import { sum } from '@unbolt/data/money';
import { refuse } from '@unbolt/data/Problem';
import { type Actor, Work } from '@unbolt/data/records/Work';

import type { Transaction } from '../../database/transaction';
import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { importerFor } from './importerFor';
import type { Survey } from './survey';
import { compareTraces, keepTraces } from './traces';

/** Few enough that a sale never waits long for a card or for the change feed. */
const BATCH_CARDS = 250;
/** Most of the time goes into PostgreSQL's indexes, and a connection uses one core. */
const BATCHES_AT_ONCE = 3;

export interface Run extends Pick<Services, 'database' | 'writePath'> {
  actor: Actor;
  file: Survey;
  warehouseId?: string;
  /** A preview has none, and writes nothing but what `keep` does. */
  importId?: string;
  /** A file always falls into the same batches, so those committed earlier can be passed over. */
  doneBatches?: ReadonlySet<number>;
  /** The last step of each transaction. One that only prepares a batch has no number. */
  keep(
    report: Report,
    batch: number | undefined,
    work: Work,
    transaction: Transaction,
  ): Promise<void>;
}

async function* batchesOf({ file, actor }: Run, importer: Importer) {
  const read = rowReader(file.layout, actor.currency);
  const newReport = () => new Report(file.layout.columns);
  let batch = { number: 0, lines: [] as Line[], report: newReport() };
  let cards = 0;
  let batchEnd = BATCH_CARDS;
  let isAnyWaiting = false;

  for (const isSecondPass of [false, true]) {
    if (isSecondPass && !isAnyWaiting) return;
    const cut = (isLast: boolean) => {
      const full = { ...batch, isLast };
      batch = { number: batch.number + 1, lines: [], report: newReport() };
      batchEnd = cards + BATCH_CARDS;
      return full;
    };
    for await (const rows of file.dataRows()) {
      for (const row of rows) {
        const values = read(row, isSecondPass ? newReport() : batch.report);
        const waits = values !== undefined && importer.waits(values);
        isAnyWaiting ||= waits;
        if (waits !== isSecondPass) continue;
        const line = values && importer.admit(row, values, batch.report);
        if (line) batch.lines.push(line);
        batch.report.tally.rows++;
        cards += line?.size ?? 1;
        if (cards > MAX_IMPORT_CARDS)
          refuse('import_too_many_cards', { limit: MAX_IMPORT_CARDS });
        if (cards >= batchEnd) yield cut(false);
      }
    }
    yield cut(true);
  }
}

/** Takes a file through the write path, a bounded batch to a transaction. */
export async function runBatches(run: Run): Promise<void> {
  const { database, writePath, actor, file, importId } = run;
  const { companyId } = actor;
  const data = new CompanyData(database.sql, companyId);
  const importer = await importerFor(data, file, run.warehouseId);
  const rehearsal = new Rehearsal();

  const transact = (
    soFar: Report,
    batch: number | undefined,
    step: (
      work: Work,
      report: Report,
      transaction: Transaction,
    ) => Promise<unknown>,
  ) =>
    writePath.transact(actor, async (real, transaction) => {
      const work = importId
        ? real
        : new Work(rehearsal.over(real.storage), actor, new Date(real.now));
      const report = soFar.copy();
      await step(work, report, transaction);
      await run.keep(report, batch, real, transaction);
    });

  const write =
    (lines: Line[]) =>
    (work: Work, report: Report, transaction: Transaction) => {
      async function remember(traces: Trace[]) {
        const { applied, changed } = await compareTraces(
          transaction,
          companyId,
          traces,
        );
        report.tally.photos += sum(
          changed.map(({ waiting }) => waiting.length),
        );
        if (importId) keepTraces(transaction, { companyId, importId }, changed);
        return applied;
      }
      return importer.write({ work, report, remember }, lines);
    };

  const writing: Promise<void>[] = [];
  let prepared = Promise.resolve();
  try {
    for await (const { number, lines, report, isLast } of batchesOf(
      run,
      importer,
    )) {
      if (!run.doneBatches?.has(number) && report.tally.rows > 0) {
        const prepare = importer.prepare?.(lines);
        // One at a time and in the file's order, while the reading goes on.
        prepared = prepared.then(
          () => prepare && transact(new Report([]), undefined, prepare),
        );
        const written = prepared.then(() =>
          transact(report, number, write(lines)),
        );
        // It is awaited in its turn, and may fail before that.
        written.catch(() => {});
        writing.push(written);
      }
      while (writing.length > (isLast ? 0 : BATCHES_AT_ONCE - 1))
        await writing.shift();
    }
  } finally {
    await Promise.allSettled(writing);
  }
}
