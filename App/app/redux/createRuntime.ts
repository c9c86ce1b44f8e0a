import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { answer } from '@app/data/answer';
import { ApiClient } from '@app/data/ApiClient';
import { boundedReplies } from '@app/data/cache/bounds';
import type { Answerer } from '@app/data/cache/Question';
import { replies } from '@app/data/cache/replies';
import { connectivitySlice } from '@app/data/connectivity';
import { ChangeBus } from '@app/data/live/ChangeBus';
import { noticesSlice } from '@app/data/notices';
import type { Runtime } from '@app/data/Runtime';
import { sessionSlice } from '@app/data/session/slice';
import { stateOnDisk } from '@app/data/stored';
import { syncSlice } from '@app/data/syncStatus';
import { Workspaces } from '@app/data/Workspaces';
import { recentItemsSlice } from '@app/features/home/slice';
import { printerSlice } from '@app/features/labels/slice';
import { notificationsSlice } from '@app/features/notifications/slice';
import { preferencesSlice } from '@app/features/settings/slice';
import { firstStepsSlice } from '@app/features/setup/slice';

import { shareSession } from './shareSession';

const reducer = combineSlices(
  sessionSlice,
  connectivitySlice,
  firstStepsSlice,
  noticesSlice,
  notificationsSlice,
  preferencesSlice,
  printerSlice,
  recentItemsSlice,
  syncSlice,
  { [replies.reducerPath]: boundedReplies },
);

const persisted = [
  sessionSlice,
  firstStepsSlice,
  preferencesSlice,
  printerSlice,
  recentItemsSlice,
];

export function createRuntime(device: Runtime['device']) {
  const client = new ApiClient(device, (): Store => store);
  const sharedSession = shareSession(device.storage.tabs);
  const answerer: Answerer = (question, isCached) => {
    const { visit, stock } = workspaces.current();
    return answer(visit, stock, question, isCached);
  };
  const store = configureStore({
    reducer: persistReducer(
      {
        ...stateOnDisk(device.storage),
        whitelist: persisted.map(slice => slice.name),
        // A slow disk must not be taken for an empty one.
        timeout: 0,
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: answerer },
        // Both checks walk the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(replies.middleware, sharedSession.middleware),
  });
  const parts = { device, store, client, changes: new ChangeBus(store) };
  const workspaces: Workspaces = new Workspaces(parts, client);

  /** Follows whoever is signed in, until the returned function is called. */
  function start(): () => void {
    const stopFollowing = workspaces.follow();
    const stopListening = sharedSession.listen(action => {
      client.forgetToken();
      store.dispatch(action);
    });
    return () => {
      stopListening?.();
      stopFollowing();
    };
  }

  return {
    ...parts,
    workspace: () => workspaces.current(),
    persistor: persistStore(store),
    start,
  };
}
