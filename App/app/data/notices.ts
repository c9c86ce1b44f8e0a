import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from './Failure';

export type Notice = string | Failure;

/** Short messages at the foot of the screen, shown one after another. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { shownCount: 0, queue: [] as Notice[] },
  reducers: {
    notify(state, { payload }: PayloadAction<Notice>) {
      state.queue.push(payload);
    },
    noticeDismissed(state) {
      state.queue.shift();
      state.shownCount++;
    },
  },
  selectors: { selectNotices: state => state },
});

export const { notify, noticeDismissed } = noticesSlice.actions;
export const { selectNotices } = noticesSlice.selectors;
