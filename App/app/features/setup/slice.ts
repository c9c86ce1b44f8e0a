import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The companies whose first steps this device no longer shows. */
const initialState: Record<string, true> = {};

export const firstStepsSlice = createSlice({
  name: 'firstSteps',
  initialState,
  reducers: {
    firstStepsHidden(state, { payload: companyId }: PayloadAction<string>) {
      state[companyId] = true;
    },
  },
  selectors: { selectHiddenFirstSteps: state => state },
});

export const { firstStepsHidden } = firstStepsSlice.actions;
export const { selectHiddenFirstSteps } = firstStepsSlice.selectors;
