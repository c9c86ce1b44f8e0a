import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from './Failure';
import { sessionEnded } from './session/slice';

export type Notice = string | Failure;

/** Short messages, shown one after another. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { shownCount: 0, queue: [] as Notice[], bars: [] as string[] },
  reducers: {
    notify(state, { payload }: PayloadAction<Notice>) {
      state.queue.push(payload);
    },
    barMounted(state, { payload }: PayloadAction<string>) {
      state.bars.push(payload);
    },
    barUnmounted(state, { payload }: PayloadAction<string>) {
      state.bars = state.bars.filter(bar => bar !== payload);
    },
    noticeDismissed(state) {
      state.queue.shift();
      state.shownCount++;
    },
  },
  // A notice may name a record, which is not for the next person to read.
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => void (state.queue = [])),
  selectors: { selectNotices: state => state },
});

export const { notify, noticeDismissed, barMounted, barUnmounted } =
  noticesSlice.actions;
export const { selectNotices } = noticesSlice.selectors;
