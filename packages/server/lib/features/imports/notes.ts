import { sql, type SqlBool } from 'kysely';

import {
  type Note,
  type NoteOutcome,
  noteOutcomes,
} from '@unbolt/data/imports/notes';
import type { Import } from '@unbolt/data/imports/schema';
import type { FileLanguage } from '@unbolt/data/route';

import type { CompanyData } from '../../records/CompanyData';
import { rowsWithLinks } from './fetchPhotos';
import { stageOf } from './progress';
import { wordNote } from './words';

async function* notesOfRows(
  data: CompanyData,
  record: Import,
  outcome: NoteOutcome,
) {
  const batches = data
    .from('importBatches')
    .select(['number', 'notes'])
    .where(where => where.and({ importId: record.id, stage: stageOf(record) }))
    .where(sql<SqlBool>`notes @> ${JSON.stringify([{ outcome }])}`)
    .orderBy('number')
    .limit(4);
  for (let after: number | undefined = -1; after !== undefined;) {
    const page: { number: number; notes: Note[] }[] = await batches
      .where('number', '>', after)
      .execute();
    yield page.flatMap(({ notes }) =>
      notes.filter(note => note.outcome === outcome),
    );
    after = page.at(-1)?.number;
  }
}

async function* notesOfPhotos(data: CompanyData, { id, round }: Import) {
  const rows = rowsWithLinks(data, id)
    .select(['rowNumber', 'failures'])
    .where('triedInRound', '=', round)
    .orderBy('rowNumber')
    .limit(200);
  for (let after = 0; ;) {
    const page = await rows.where('rowNumber', '>', after).execute();
    if (page.length === 0) return;
    yield page.flatMap(({ rowNumber: row, failures }) =>
      failures.map(({ link: value, ...reason }): Note => ({
        ...reason,
        outcome: 'photo',
        row,
        column: '',
        field: 'photos',
        value,
      })),
    );
    after = page.at(-1)?.rowNumber ?? after;
  }
}

/** Page by page, so that other requests are served in between. */
export async function* wordedNotes(
  data: CompanyData,
  record: Import,
  language: FileLanguage,
  eachAtMost = Infinity,
) {
  const subject = record.layout?.subject ?? 'items';
  for (const outcome of noteOutcomes) {
    let room = eachAtMost;
    const pages =
      outcome === 'photo'
        ? notesOfPhotos(data, record)
        : notesOfRows(data, record, outcome);
    for await (const notes of pages) {
      yield notes.slice(0, room).map(note => wordNote(note, subject, language));
      room -= notes.length;
      if (room <= 0) break;
    }
  }
}
