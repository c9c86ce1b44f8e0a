import { ARTICLE_PREFIX, FIRST_ARTICLE } from '@unbolt/data/codes';
import { digitsOf } from '@unbolt/data/customers/dialling';
import type { HistoryEntry } from '@unbolt/data/history/schema';
import { refuse } from '@unbolt/data/Problem';
import type { Kind, RecordOf } from '@unbolt/data/records/kinds';
import type { Match, Storage } from '@unbolt/data/records/Storage';
import type { Work } from '@unbolt/data/records/Work';
import { codeKey } from '@unbolt/data/search/folding';
import { oldestFirst } from '@unbolt/data/search/smallLists';
import { type Change, changeOf } from '@unbolt/data/sync/schema';

type Remembered = HistoryEntry & { id: string; deviceId?: string };

const emptyState = () => ({
  records: {} as { [K in Kind]?: Record<string, RecordOf<K>> },
  counters: {} as Record<string, number>,
  history: [] as readonly Remembered[],
  /** A change's position is its index plus one. */
  changes: [] as readonly { kind: Kind; id: string }[],
});

/** One company's data. Its state is replaced and never changed, so a draft costs nothing. */
export class MemoryStorage implements Storage {
  constructor(
    private readonly otherCompanies: () => MemoryStorage[],
    private state = emptyState(),
  ) {}

  /** Keeps all that `run` does to its draft, or nothing if it throws. One runs at a time. */
  async transaction<Result>(run: (draft: MemoryStorage) => Promise<Result>) {
    const draft = new MemoryStorage(this.otherCompanies, this.state);
    const result = await run(draft);
    this.state = draft.state;
    return result;
  }

  /** Oldest first. A field of the match that is undefined matches anything. */
  all<K extends Kind>(kind: K, match: Match<K> = {}): RecordOf<K>[] {
    const records = Object.values(this.state.records[kind] ?? {});
    const matching = (records as RecordOf<K>[]).filter(record =>
      Object.entries<unknown>(match).every(
        ([field, wanted]) =>
          wanted === undefined ||
          [wanted]
            .flat()
            .some(value => value === record[field as keyof RecordOf<K>]),
      ),
    );
    return oldestFirst(matching);
  }

  find<K extends Kind>(kind: K, id: string): RecordOf<K> | null {
    return this.state.records[kind]?.[id] ?? null;
  }

  get<K extends Kind>(kind: K, id: string): RecordOf<K> {
    return this.find(kind, id) ?? refuse('not_found');
  }

  async select<K extends Kind>(
    kind: K,
    match: Match<K>,
    { limit }: { limit?: number },
  ) {
    return this.all(kind, match).slice(0, limit);
  }

  insert<K extends Kind>(kind: K, fresh: RecordOf<K>[]): void {
    if (fresh.some(({ id }) => this.isElsewhere(kind, id))) refuse('not_found');
    const { records } = this.state;
    const added = Object.fromEntries(fresh.map(record => [record.id, record]));
    this.state = {
      ...this.state,
      records: { ...records, [kind]: { ...records[kind], ...added } },
    };
  }

  update<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    this.insert(kind, records);
  }

  remove(kind: Kind, ids: readonly string[]): void {
    const { records } = this.state;
    const kept = Object.entries(records[kind] ?? {}).filter(
      ([id]) => !ids.includes(id),
    );
    this.state = {
      ...this.state,
      records: { ...records, [kind]: Object.fromEntries(kept) },
    };
  }

  async nextNumber(counter: string): Promise<number> {
    const { counters } = this.state;
    const next = (counters[counter] ?? 0) + 1;
    this.state = { ...this.state, counters: { ...counters, [counter]: next } };
    return next;
  }

  async nextArticles(count: number): Promise<string[]> {
    const taken = this.codes();
    const articles: string[] = [];
    while (articles.length < count) {
      const number = FIRST_ARTICLE + (await this.nextNumber('article')) - 1;
      const article = `${ARTICLE_PREFIX}${number}`;
      if (!taken.has(codeKey(article))) articles.push(article);
    }
    return articles;
  }

  async codeHolders(keys: string[]) {
    return new Map([...this.codes()].filter(([key]) => keys.includes(key)));
  }

  /** Nothing to free: among `codes`, a card's article hides its blank tag. */
  useBlankTag(): void {}

  async customersWithEmail(wanted: string) {
    return this.all('customer').filter(
      ({ email }) => email.toLowerCase() === wanted.toLowerCase(),
    );
  }

  async customersWithDigits(digits: string) {
    return this.all('customer').filter(({ phone }) =>
      digitsOf(phone).includes(digits),
    );
  }

  async findNamesake(kind: Kind, ids: readonly string[]) {
    const [namesake] = [this, ...this.otherCompanies()].flatMap(company =>
      (Object.keys(company.state.records) as Kind[])
        .filter(other => other !== kind || company !== this)
        .flatMap(other => ids.flatMap(id => company.find(other, id) ?? [])),
    );
    return namesake;
  }

  async changedElsewhere(id: string, afterVersion: number, deviceId?: string) {
    return this.historyOf(id).some(
      entry =>
        entry.version > afterVersion &&
        (!deviceId || entry.deviceId !== deviceId),
    );
  }

  keepJournal({ journal, actor, now }: Work): void {
    const signature = { authorName: actor.name, deviceId: actor.deviceId };
    const remembered = journal.flatMap(
      ({ id, version, action, changes = {} }) =>
        action ? { id, version, action, changes, at: now, ...signature } : [],
    );
    this.state = {
      ...this.state,
      history: [...this.state.history, ...remembered],
      changes: [...this.state.changes, ...journal],
    };
  }

  /** Takes a change that no command made. */
  apply({ kind, id, record }: Change): void {
    if (record) this.insert(kind, [record]);
    else this.remove(kind, [id]);
    const changes = [...this.state.changes, { kind, id }];
    this.state = { ...this.state, changes };
  }

  historyOf(id: string): Remembered[] {
    return this.state.history.filter(entry => entry.id === id);
  }

  get position(): number {
    return this.state.changes.length;
  }

  /** Each record once, as it is now, at the position of its latest change. */
  changesAfter(after: number) {
    const latest = new Map(
      this.state.changes.map(({ kind, id }, index) => [
        kind + id,
        { kind, id, position: index + 1 },
      ]),
    );
    return [...latest.values()]
      .filter(({ position }) => position > after)
      .sort((a, b) => a.position - b.position)
      .map(({ kind, id, position }) => ({
        position,
        change: changeOf(kind, id, this.find(kind, id)),
      }));
  }

  private isElsewhere(kind: Kind, id: string): boolean {
    return this.otherCompanies().some(other => other.find(kind, id));
  }

  private codes(): Map<string, string | null> {
    const holders = [
      ...this.all('labelBatch').flatMap(({ tags }) =>
        tags.map(code => ({ id: null, code })),
      ),
      ...this.all('item').map(({ id, article }) => ({ id, code: article })),
      ...this.all('shelf'),
    ];
    return new Map(holders.map(({ id, code }) => [codeKey(code), id]));
  }
}
