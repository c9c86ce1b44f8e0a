import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Progress, Unsent } from './messages/Unsent';
import type { Entry, Remark } from './outbox/entries';
import type { PhotoEdit } from './photos/edits';

export interface SyncState {
  /** Whose outbox and saved replies have been read from disk. */
  readyFor: string | null;
  unsent: Entry[];
  remarks: readonly Remark[];
  photoEdits: PhotoEdit[];
  uploading: { id: string; share: number } | null;
  photoGrant: string;
  messages: Unsent[];
  /** The messages on their way from this tab, by id. */
  sending: Record<string, Progress | undefined>;
  syncedAt: string | null;
  copiedItems: number;
  /** Known only while the first download runs. */
  totalItems: number | null;
  /** Unknown until the copy has been read from disk. */
  isCopyComplete: boolean | null;
  isStockTooLarge: boolean;
  isStorageFailing: boolean;
}

const initialState: SyncState = {
  readyFor: null,
  unsent: [],
  remarks: [],
  photoEdits: [],
  uploading: null,
  photoGrant: '',
  messages: [],
  sending: {},
  syncedAt: null,
  copiedItems: 0,
  totalItems: null,
  isCopyComplete: null,
  isStockTooLarge: false,
  isStorageFailing: false,
};

/** What screens show of the outbox and the stock copy, which keep their own data. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
    authorLeft: () => initialState,
  },
  selectors: {
    selectSync: state => state,
    selectUnsent: state => state.unsent,
    selectRemarks: state => state.remarks,
    selectPhotoEdits: state => state.photoEdits,
    selectReadyFor: state => state.readyFor,
  },
});

export const { syncChanged, authorLeft } = syncSlice.actions;
export const {
  selectSync,
  selectUnsent,
  selectRemarks,
  selectPhotoEdits,
  selectReadyFor,
} = syncSlice.selectors;

/** Edits and photos alike. */
export const selectAllUnsent = createSelector(
  [selectUnsent, selectPhotoEdits],
  (entries, edits) => [...entries, ...edits],
);
