import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ApiClient } from './ApiClient';
import type { replies } from './cache/replies';
import type { SessionState } from './session/slice';

/** The part of the Redux store that the data layer knows. */
export interface DataState {
  session: SessionState;
  replies: ReturnType<typeof replies.reducer>;
}

export type DataStore = Store<DataState> & {
  dispatch: ThunkDispatch<DataState, ApiClient, UnknownAction>;
};
