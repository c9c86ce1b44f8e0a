import { sql, type SqlBool } from 'kysely';

import { ARTICLE_PREFIX, FIRST_ARTICLE } from '@unbolt/data/codes';
import type { Kind, RecordOf } from '@unbolt/data/records/kinds';
import type {
  Counter,
  Lock,
  Match,
  Storage,
} from '@unbolt/data/records/Storage';
import { codeKey } from '@unbolt/data/search/folding';

import type { Transaction } from '../database/transaction';
import { CompanyData, isAnyOf } from '../records/CompanyData';
import { containing } from '../records/containing';
import { stores } from '../records/stores';
import { RowWriter } from './RowWriter';
import { selectMatching } from './selectMatching';

export class PostgresStorage implements Storage {
  private readonly data: CompanyData;
  private readonly writer: RowWriter;

  constructor(
    private readonly transaction: Transaction,
    private readonly companyId: string,
  ) {
    this.data = new CompanyData(transaction.sql, companyId);
    this.writer = new RowWriter(transaction, companyId);
  }

  async select<K extends Kind>(
    kind: K,
    match: Match<K>,
    options: { lock: Lock; limit?: number },
  ): Promise<RecordOf<K>[]> {
    const { companyId, transaction } = this;
    const table = transaction.catalog.table(stores[kind].table);
    const statement = selectMatching(
      { companyId, kind, table },
      match,
      options,
    );
    if (!statement) return [];
    const rows = await transaction.rowsOf(statement);
    const records = rows.map(row => (row as { record: RecordOf<K> }).record);
    if (options.lock === 'change') this.writer.noteStored(kind, records);
    return records;
  }

  insert<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    this.writer.insert(kind, records);
  }

  update<K extends Kind>(
    kind: K,
    records: RecordOf<K>[],
    changedFields: ReadonlySet<string>,
  ): void {
    this.writer.update(kind, records, changedFields);
  }

  remove(kind: Kind, ids: readonly string[]): void {
    this.writer.remove(kind, ids);
  }

  nextNumber(counter: Counter): Promise<number> {
    return this.advance(counter, 1);
  }

  async nextArticles(count: number): Promise<string[]> {
    const first = FIRST_ARTICLE + (await this.advance('article', 0));
    const { rows } = await sql<{ number: number }>`
      select number
      from (select generate_series(${first}::integer, 2000000000) as number) as series
      where (
        select true from codes
        where "companyId" = ${this.companyId}
          and key = ${codeKey(ARTICLE_PREFIX)}::text || number
      ) is null
      limit ${count}`.execute(this.transaction.sql);
    await this.advance('article', (rows.at(-1)?.number ?? first) + 1 - first);
    return rows.map(({ number }) => `${ARTICLE_PREFIX}${number}`);
  }

  async codeHolders(keys: string[]) {
    const rows = await this.data
      .from('codes')
      .select(['key', 'recordId'])
      .where(isAnyOf('key', keys))
      .execute();
    return new Map(rows.map(({ key, recordId }) => [key, recordId]));
  }

  useBlankTag(key: string): void {
    this.transaction.send(
      this.transaction.sql
        .deleteFrom('codes')
        .where(where => where.and({ key, companyId: this.companyId }))
        .where('recordId', 'is', null),
    );
  }

  customersWithDigits(digits: string) {
    return this.data
      .records('customer')
      .where(containing([digits], sql.ref('phoneDigits')))
      .orderBy(sql`"createdAt", id`)
      .execute();
  }

  customersWithEmail(email: string) {
    return this.data
      .records('customer')
      .where(sql<SqlBool>`lower(email) = lower(${email})`)
      .orderBy(sql`"createdAt", id`)
      .execute();
  }

  async findNamesake(kind: Kind, ids: readonly string[]) {
    const [namesake] = (await this.transaction.rowsOf({
      sql: `
        select id, "companyId" from changes
        where id = any((select $1::uuid[])::uuid[]) and (kind, "companyId") <> ($2, $3)`,
      parameters: [ids, kind, this.companyId],
    })) as { id: string; companyId: string }[];
    return namesake;
  }

  async changedElsewhere(id: string, afterVersion: number, deviceId?: string) {
    const change = await this.data
      .from('history')
      .select('version')
      .where('recordId', '=', id)
      .where('version', '>', afterVersion)
      .where(sql<SqlBool>`("deviceId" = ${deviceId ?? null}) is not true`)
      .limit(1)
      .executeTakeFirst();
    return change !== undefined;
  }

  private async advance(name: Counter | 'article', by: number) {
    const [{ value }] = (await this.transaction.rowsOf({
      sql: `
        insert into counters values ($1, $2, $3)
        on conflict ("companyId", name) do update set value = counters.value + excluded.value
        returning value`,
      parameters: [this.companyId, name, by],
    })) as [{ value: number }];
    return value;
  }
}
