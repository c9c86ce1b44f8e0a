import type { Kind, RecordOf } from './kinds';

/** Each field equals the value, or any value of a list. */
export type Match<K extends Kind> = {
  [Field in keyof RecordOf<K>]?:
    RecordOf<K>[Field] | readonly RecordOf<K>[Field][];
};

/** `change` waits for other writers; `refer` only keeps them out; `none` just looks. */
export type Lock = 'change' | 'refer' | 'none';

export type Counter = 'deal' | 'document' | 'donor';

/** One company's data inside one transaction: all that a command asks of a server. */
export interface Storage {
  select<K extends Kind>(
    kind: K,
    match: Match<K>,
    options: { lock: Lock; limit?: number },
  ): Promise<RecordOf<K>[]>;
  /** Writes are not awaited one by one. A failed one fails the whole command. */
  insert<K extends Kind>(kind: K, records: RecordOf<K>[]): void;
  update<K extends Kind>(
    kind: K,
    records: RecordOf<K>[],
    changedFields: ReadonlySet<string>,
  ): void;
  remove(kind: Kind, ids: readonly string[]): void;
  nextNumber(counter: Counter): Promise<number>;
  /** The next articles from A100 on whose codes are free. */
  nextArticles(count: number): Promise<string[]>;
  /** The record that holds each of these code keys, or null for a blank tag. Free keys are absent. */
  codeHolders(keys: string[]): Promise<Map<string, string | null>>;
  /** Frees a blank tag's code for the card that takes it. */
  useBlankTag(key: string): void;
  /** Those whose phone has these digits in a row, oldest first. */
  customersWithDigits(digits: string): Promise<RecordOf<'customer'>[]>;
  /** Those with this address in any case, oldest first. */
  customersWithEmail(email: string): Promise<RecordOf<'customer'>[]>;
  /** A record of another kind or another company that has, or had, one of these ids. */
  findNamesake(
    kind: Kind,
    ids: readonly string[],
  ): Promise<{ id: string; companyId: string } | undefined>;
  /** Whether the record's history after a version has a change that this device, if any, did not make. */
  changedElsewhere(
    id: string,
    afterVersion: number,
    deviceId?: string,
  ): Promise<boolean>;
}
