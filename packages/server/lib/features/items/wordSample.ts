import { sql, type SqlBool } from 'kysely';

import { hasWord } from '@unbolt/data/search/folding';
import type { WantedWord } from '@unbolt/data/search/itemText';

import type { CompanyData } from '../../records/CompanyData';

const PAGES = 300;
/** Neighbours on a page come from one donor, so a few of them say as much as all. */
const SHARE_OF_A_PAGE = 0.3;
const KEPT_MS = 5 * 60_000;
const RARE_IS_ONE_IN = 100;

const samples = new Map<string, Promise<string[]>>();

function sampleOf(data: CompanyData) {
  let sample = samples.get(data.companyId);
  if (!sample) {
    sample = data
      .fromSample('items', PAGES)
      .select('searchText')
      .where(sql<SqlBool>`random() < ${SHARE_OF_A_PAGE}`)
      .execute()
      .then(rows => rows.map(row => row.searchText));
    samples.set(data.companyId, sample);
    const forget = () => samples.delete(data.companyId);
    sample.then(() => setTimeout(forget, KEPT_MS).unref(), forget);
  }
  return sample;
}

/**
 * Whether few parts have all these words. It decides how a search is made,
 * never what it finds. PostgreSQL multiplies each word's share, so it would
 * read a whole yard in the hope of a Toyota Civic.
 */
export async function areRareTogether(data: CompanyData, words: WantedWord[]) {
  const sample = await sampleOf(data);
  const matches = words.reduce(
    (texts, { spellings }) => texts.filter(text => hasWord(text, spellings)),
    sample,
  );
  return (matches.length + 1) * RARE_IS_ONE_IN <= sample.length;
}
