import { type Expression, sql, type SqlBool } from 'kysely';

import { plannedEachTime } from '../database/statements';

const likePattern = (pieces: string[]) =>
  `%${pieces.map(piece => piece.replace(/[\\%_]/g, '\\$&')).join('%')}%`;

function holds(text: Expression<unknown>, word: string) {
  // A trigram index reads a list of rows for each trigram of the pattern. Those
  // that overlap narrow the search little, so a long word is asked for by the rest.
  const trigrams = word.match(/.{3}/gu) ?? [];
  return trigrams.length < 2
    ? sql`${text} like ${likePattern([word])}`
    : sql`${text} like ${likePattern(trigrams)} and strpos(${text}, ${word}) <> 0`;
}

/** As `containing`, for a query that sees to its own plan. */
export function holdsSpelling(
  spellings: readonly string[],
  foldedText: Expression<unknown> = sql.ref('searchText'),
) {
  const tests = spellings.map(spelling => holds(foldedText, spelling));
  return sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
}

/** The folded text holds any one spelling of a typed word. */
export const containing: typeof holdsSpelling = (...word) =>
  sql<SqlBool>`${holdsSpelling(...word)} ${plannedEachTime}`;
