import { sql } from 'kysely';

import { plannedEachTime, type Sql } from '../database/statements';

const ID = '[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}';

/** A file whose key has any other shape is never swept. */
const knownKeys = [
  `photos/../(${ID})-(?:display|thumbnail)(?:-\\d+)?\\.jpg`,
  `attachments/../(${ID})-(?:content|thumbnail)`,
  `imports/(${ID})`,
].map(shape => new RegExp(`^${ID}/${shape}$`));

/** The id by which records name the file at a key. */
export const fileIdOf = (key: string) =>
  knownKeys.map(shape => shape.exec(key)?.[1]).find(Boolean);

/** The ids of the files that a company's records hold. Deleted cards count, as they can be restored. */
export async function namedFiles(
  database: Sql,
  companyId: string,
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from (
      select "companyId", jsonb_array_elements(photos) ->> 'id' as id from items
      union all select "companyId", jsonb_array_elements(photos) ->> 'id' from donors
      union all select "companyId", jsonb_array_elements(attachments) ->> 'id' from messages
      union all select "companyId", recording ->> 'id' from calls
      union all select "companyId", id::text from attachments
      union all select "companyId", id::text from imports where "hasFile"
    ) as named where "companyId" = ${companyId} and id is not null`.execute(
    database,
  );
  return new Set(rows.map(row => row.id));
}

/** They tell of the past, and no file is opened through them. */
const logs = ['changes', 'history', 'outcomes', 'strayFiles'];

/**
 * Those of the ids that occur anywhere in the database. It is slow, and it
 * keeps the files of a table or column that `namedFiles` has not been told of.
 */
export async function mentionedAnywhere(
  database: Sql,
  companyId: string,
  ids: string[],
  stopping: AbortSignal,
): Promise<Set<string>> {
  const { rows: tables } = await sql<{ name: string; hasCompany: boolean }>`
    select table_name as name, bool_or(column_name = 'companyId') as "hasCompany"
    from information_schema.columns
    where table_schema = current_schema and table_name <> all(${logs})
    group by 1`.execute(database);

  const mentioned = new Set<string>();
  for (const { name, hasCompany } of tables) {
    stopping.throwIfAborted();
    const { rows } = await sql<{ id: string }>`${plannedEachTime}
      select distinct found[1] as id
      from ${sql.id(name)} as whole, regexp_matches((whole.*)::text, ${ID}, 'g') as found
      where found[1] = any(${ids})
        and ${hasCompany ? sql`whole."companyId" = ${companyId}` : sql`true`}`.execute(
      database,
    );
    for (const { id } of rows) mentioned.add(id);
  }
  return mentioned;
}
