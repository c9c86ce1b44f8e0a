import { type Expression, sql, type SqlBool } from 'kysely';

const likePattern = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** The folded text holds any one spelling of a typed word. */
export function containing(
  spellings: readonly string[],
  foldedText: Expression<unknown> = sql.ref('searchText'),
) {
  const tests = spellings.map(
    spelling => sql`${foldedText} like ${likePattern(spelling)}`,
  );
  return sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
}
