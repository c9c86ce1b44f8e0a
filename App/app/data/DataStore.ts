import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Answerer } from './cache/Question';
import type { replies } from './cache/replies';
import type { SessionState } from './session/slice';
import type { SyncState } from './syncStatus';

/** The part of the Redux store that the data layer knows. */
export interface DataState {
  session: SessionState;
  connectivity: { isOnline: boolean };
  sync: SyncState;
  replies: ReturnType<typeof replies.reducer>;
}

export type DataStore = Store<DataState> & {
  dispatch: ThunkDispatch<DataState, Answerer, UnknownAction>;
};
