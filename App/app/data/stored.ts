import { kinds } from '@unbolt/data/records/kinds';

import type { DeviceStorage } from '@app/device/DeviceStorage';

import { RequestError } from './Failure';

/** Of the session and preferences. A new one needs a redux-persist migration. */
const STATE_FORMAT = 1;

export const stateOnDisk = (storage: DeviceStorage) => ({
  key: 'state',
  version: STATE_FORMAT,
  storage: storage.open('unbolt'),
});

/** Starts each outbox key. A release that raises it must carry the older entries over. */
export const OUTBOX_FORMAT = 1;

/** Likewise for an intake's unsaved parts, and for the ids of unanswered money entries. */
export const DRAFT_FORMAT = 1;

/** Caches of another format are rebuilt. A record that gains a field changes it unasked. */
export const CACHE_FORMAT = [
  1,
  ...Object.values(kinds).map(({ schema }) => Object.keys(schema.shape).length),
].join('.');

/** Its number is raised when `indexEntry` changes, which leaves the viewed replies alone. */
export const STOCK_FORMAT = `${CACHE_FORMAT}/2`;

/** A release may first open with no signal. A stock copy in one of these formats serves until there is one. */
export const READABLE_STOCK_FORMATS = [
  '1.15.10.10.25.35.9.14.11.8.17.12.12.17.19.12.7.17',
  '1.15.9.10.10.10.25.37.9.14.13.18.11.8.17.12.12.17.19.12.26.16.7.17.11.20.9.8.22.14.18.23.7.8.13.17.10',
];

/** A part takes 0.6 kB of memory, so a larger stock would get the app killed on a modest phone. */
export const MAX_COPIED_ITEMS = 250_000;

const cacheName = (companyId: string) => `unbolt-cache-${companyId}`;

/** All that can be fetched again. It shares no store with the outbox. */
export function openCache(storage: DeviceStorage, companyId: string) {
  const name = cacheName(companyId);
  return {
    disk: storage.open(name),
    inTurn: <Result>(task: () => Promise<Result>) =>
      storage.exclusively(name, task),
  };
}

/** Nothing, when the text is missing or damaged. */
export function parseStored<Value>(text?: string | null): Value | undefined {
  try {
    return (JSON.parse(text ?? '') as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}

export function storageFailed(): never {
  throw new RequestError({ code: 'storage_failed' });
}
