import type { Kind, RecordOf } from '../records/kinds';
import type { Match, Storage } from '../records/Storage';
import { codeKey } from '../search/folding';
import { detached } from './table';

/** What later batches look for, and by which field. */
const lookUps: { [K in Kind]?: keyof RecordOf<K> & string } = {
  warehouse: 'companyId',
  shelf: 'id',
  donor: 'number',
};

/** Lets a preview run the import's own code: it reads the company, and locks and writes nothing. */
export class Rehearsal {
  private readonly made = new Map<string, unknown[]>();
  private readonly shelfCodes = new Map<string, string>();
  private lastNumber = 0;

  over(real: Storage): Storage {
    const ignore = () => {};
    return {
      select: async (kind, match, options) => [
        ...(await real.select(kind, match, { ...options, lock: 'none' })),
        ...this.recall(kind, match),
      ],
      insert: (kind, records) => this.keep(kind, records),
      update: ignore,
      remove: ignore,
      useBlankTag: ignore,
      nextNumber: async () => --this.lastNumber,
      nextArticles: async count => Array<string>(count).fill(''),
      codeHolders: async keys => {
        const holders = await real.codeHolders(keys);
        for (const key of keys) {
          const shelfId = this.shelfCodes.get(key);
          if (shelfId) holders.set(key, shelfId);
        }
        return holders;
      },
      customersWithDigits: digits => real.customersWithDigits(digits),
      customersWithEmail: email => real.customersWithEmail(email),
      findNamesake: (kind, ids) => real.findNamesake(kind, ids),
      changedElsewhere: async () => false,
    };
  }

  private keep<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    const field = lookUps[kind];
    if (!field) return;
    for (const record of detached(records)) {
      const key = `${kind} ${String(record[field])}`;
      if (!this.made.get(key)?.push(record)) this.made.set(key, [record]);
      if (kind === 'shelf') {
        this.shelfCodes.set(
          codeKey((record as RecordOf<'shelf'>).code),
          record.id,
        );
      }
    }
  }

  private recall<K extends Kind>(kind: K, match: Match<K>) {
    const field = lookUps[kind];
    const wanted: unknown[] = field ? [match[field]].flat() : [];
    return wanted.flatMap(
      value => this.made.get(`${kind} ${String(value)}`) ?? [],
    ) as RecordOf<K>[];
  }
}
