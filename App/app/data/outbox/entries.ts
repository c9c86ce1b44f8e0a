import { carOf } from '@unbolt/data/donors/car';
import type { Item } from '@unbolt/data/items/schema';
import { changedFields } from '@unbolt/data/records/record';

import type { Failure } from '../Failure';
import { type QueuedName, queueRuleOf } from './queueRules';

export interface Versioned {
  id: string;
  version: number;
}

/** A write that the server has not confirmed. It is stored as it is. */
export interface Entry {
  id: string;
  position: number;
  queuedAt: string;
  /** The idempotency key. A refusal is final for it, so a retry gets another. */
  key: string;
  name: QueuedName;
  input: object;
  title: string;
  /** The record as this write left it on the device. */
  record: Versioned;
  /** The fields that it sets, to lay over a newer copy of the record. */
  patch: object;
  isNew: boolean;
  /** Other records that the server must have first. */
  needs: string[];
  refusal?: Failure;
  /** What its author is to be told once it is through. */
  notice?: Failure;
}

/** A queued write went through otherwise than expected. It is kept until its author has read it. */
export interface Remark extends Pick<
  Entry,
  'id' | 'position' | 'name' | 'isNew'
> {
  record: { id: string };
  notice: Failure;
}

export type Placed = Pick<Entry, 'id' | 'position'>;

export const inQueueOrder = (a: Placed, b: Placed) =>
  a.position - b.position || (a.id < b.id ? -1 : Number(a.id > b.id));

export const waitsFor = (entry: Entry, other: Entry) =>
  other.record.id === entry.record.id
    ? inQueueOrder(other, entry) < 0
    : other.isNew && entry.needs.includes(other.record.id);

/** Writes of other records that refer to the one that this entry makes. */
export const dependentsOf = (
  entries: readonly Entry[],
  { isNew, record }: Entry,
) => entries.filter(other => isNew && other.needs.includes(record.id));

export const isStep = ({ name }: Entry) => Boolean(queueRuleOf(name).isStep);

/** A record's refused write, and its later ones. */
export function stuckOn(entries: readonly Entry[], recordId: string): Entry[] {
  const own = entries.filter(entry => entry.record.id === recordId);
  const first = own.findIndex(entry => entry.refusal);
  return first < 0 ? [] : own.slice(first);
}

/** Later fields win, but the edit still began from the first one's version. */
export function mergedInput(replaced: readonly Entry[], input: object): object {
  const inputs: { baseVersion?: number }[] = [
    ...replaced.filter(entry => !isStep(entry)).map(entry => entry.input),
    input,
  ];
  return inputs.reduce((earlier, { baseVersion: _, ...later }) => ({
    ...earlier,
    ...later,
  }));
}

/** The version goes up as it will on the server, so that a later step can name it. */
export function patched<Row extends Versioned>(record: Row, patch: object) {
  const changed = changedFields(record, patch);
  return Object.keys(changed).length === 0
    ? record
    : { ...record, ...changed, version: record.version + 1 };
}

/** A part or an intake carries a copy of its donor's car, which follows the donor's unsent edits. */
function withUnsentCar(entries: readonly Entry[], record: Versioned) {
  const { donorId, car } = record as Partial<Item>;
  const edits = entries.filter(entry => entry.record.id === donorId);
  if (!car || edits.length === 0) return record;
  const edited = edits.reduce(
    (before, { patch }) => ({ ...before, ...changedFields(before, patch) }),
    car,
  );
  return { ...record, car: carOf(edited) };
}

/** A record as its unsent writes leave it. What was typed shows even when refused. */
export function withUnsent(
  entries: readonly Entry[],
  id: string,
  known: Versioned | undefined,
): Versioned | undefined {
  const own = entries.filter(entry => entry.record.id === id);
  const stuck = stuckOn(own, id);
  const edited = own
    .filter(entry => !(isStep(entry) && stuck.includes(entry)))
    .reduce(
      (record, entry) => (record ? patched(record, entry.patch) : entry.record),
      known,
    );
  return edited && withUnsentCar(entries, edited);
}
