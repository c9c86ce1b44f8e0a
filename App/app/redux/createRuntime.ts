import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { ApiClient } from '@app/data/ApiClient';
import { replies } from '@app/data/cache/replies';
import { connectivitySlice } from '@app/data/connectivity';
import { ChangeBus } from '@app/data/live/ChangeBus';
import { LiveFeed } from '@app/data/live/LiveFeed';
import { noticesSlice } from '@app/data/notices';
import type { Runtime } from '@app/data/Runtime';
import { selectScope, sessionSlice } from '@app/data/session/slice';
import { recentItemsSlice } from '@app/features/home/slice';
import { preferencesSlice } from '@app/features/settings/slice';

const reducer = combineSlices(
  sessionSlice,
  connectivitySlice,
  noticesSlice,
  preferencesSlice,
  recentItemsSlice,
  replies,
);

const persisted = [sessionSlice, preferencesSlice, recentItemsSlice];

export function createRuntime(device: Runtime['device']) {
  const client = new ApiClient(device, (): Store => store);
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'state',
        version: 1,
        storage: device.storage.open('unbolt'),
        whitelist: persisted.map(slice => slice.name),
        // A slow disk must not be taken for an empty one.
        timeout: 0,
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: client },
        // Both checks walk the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(replies.middleware),
  });
  const runtime = { device, store, client, changes: new ChangeBus(store) };

  /** Follows whoever is signed in, until the returned function is called. */
  function start(): () => void {
    let scope = '';
    let stopFeed: (() => void) | undefined;
    function followScope() {
      const before = scope;
      scope = selectScope(store.getState());
      if (scope === before) return;
      stopFeed?.();
      if (before) store.dispatch(replies.util.resetApiState());
      stopFeed = scope ? new LiveFeed(runtime).start() : undefined;
    }
    followScope();
    const unsubscribe = store.subscribe(followScope);
    return () => {
      unsubscribe();
      stopFeed?.();
    };
  }

  return { ...runtime, persistor: persistStore(store), start };
}
