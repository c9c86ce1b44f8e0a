import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, signedIn } from '@app/data/session/slice';

const MAX_RECENT = 6;

/** Item ids by company, the latest first. */
const initialState: Record<string, string[]> = {};

export const recentItemsSlice = createSlice({
  name: 'recentItems',
  initialState,
  reducers: {
    itemViewed(
      state,
      {
        payload: { id, companyId },
      }: PayloadAction<{ id: string; companyId: string }>,
    ) {
      state[companyId] = [...new Set([id, ...(state[companyId] ?? [])])].slice(
        0,
        MAX_RECENT,
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, sessionEnded), () => initialState),
  selectors: { selectRecentItems: state => state },
});

export const { itemViewed } = recentItemsSlice.actions;
export const { selectRecentItems } = recentItemsSlice.selectors;
