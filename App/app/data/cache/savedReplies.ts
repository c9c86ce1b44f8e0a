import { shallowEqual } from 'react-redux';
import {
  createPersistoid,
  createTransform,
  getStoredState,
} from 'redux-persist';

import { sum } from '@unbolt/data/money';

import { CACHE_FORMAT, openCache } from '../stored';
import { syncChanged } from '../syncStatus';
import type { Visit } from '../Visit';
import { type RepliesState, worthKeeping } from './bounds';
import { repliesRestored } from './replies';

type Queries = RepliesState['queries'];

const MAX_SAVED_CHARACTERS = 1_500_000;
const WRITE_PAUSE_MS = 500;
/** A list that is scrolled further is not written again, and leaves room for the others. */
const MAX_SAVED_PAGES = 10;

type List = Record<'pages' | 'pageParams', object[]>;

const isList = (reply: object): reply is List => 'pageParams' in reply;

const startOf = ({ pages, pageParams }: List) => ({
  pages: pages.slice(0, MAX_SAVED_PAGES),
  pageParams: pageParams.slice(0, MAX_SAVED_PAGES),
});

const savedPartsOf = (reply: object) =>
  isList(reply) ? startOf(reply).pages : [reply];

const sizes = new WeakMap<object, number>();

function sizeOf(part: object): number {
  const size = sizes.get(part) ?? JSON.stringify(part).length;
  sizes.set(part, size);
  return size;
}

function toSave(queries: Queries) {
  const saved: Record<string, object> = {};
  let room = MAX_SAVED_CHARACTERS;
  for (const { key, entry } of worthKeeping(queries)) {
    if (!entry.data) continue;
    const size = sum(savedPartsOf(entry.data).map(sizeOf));
    if (size > room) continue;
    room -= size;
    const data = isList(entry.data) ? startOf(entry.data) : entry.data;
    saved[key] = { ...entry, data, status: 'fulfilled', error: undefined };
  }
  return saved;
}

const repliesIn = (queries: Queries) =>
  Object.values(queries).flatMap(entry =>
    entry?.data ? savedPartsOf(entry.data) : [],
  );

/** Puts back what the member saw last time, and saves what they see until the visit is over. */
export async function keepReplies(visit: Visit): Promise<void> {
  const { device, store, member, scope, isOver } = visit;
  const { disk } = openCache(device.storage, member.companyId);
  const config = {
    key: `${CACHE_FORMAT} ${scope}`,
    storage: {
      getItem: (key: string) => disk.getItem(key),
      removeItem: (key: string) => disk.removeItem(key),
      // A write that was put off must not land after sign-out has cleared the cache.
      setItem: async (key: string, text: string) =>
        isOver() || disk.setItem(key, text),
    },
    throttle: WRITE_PAUSE_MS,
    transforms: [createTransform(toSave, null)],
    writeFailHandler: () =>
      store.dispatch(syncChanged({ isStorageFailing: true })),
  };

  const saved: { queries?: Queries } | undefined = await getStoredState(
    config,
  ).catch(() => undefined);
  if (isOver()) return;
  const current = () => store.getState().replies.queries;
  const unasked = Object.entries(saved?.queries ?? {}).filter(
    ([key]) => !current()[key],
  );
  store.dispatch(repliesRestored(Object.fromEntries(unasked)));

  const writer = createPersistoid(config);
  let seen = current();
  const unsubscribe = store.subscribe(() => {
    if (isOver()) return unsubscribe();
    const before = seen;
    seen = current();
    if (seen !== before && !shallowEqual(repliesIn(seen), repliesIn(before))) {
      writer.update({ queries: seen });
    }
  });
}
