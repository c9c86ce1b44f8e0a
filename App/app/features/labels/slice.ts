import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LabelPaper } from '@unbolt/data/labels/schema';

/** What this device's printer is loaded with. */
interface Printer {
  paper: LabelPaper;
  /** Labels already peeled off the A4 sheet. */
  skip: number;
}

const initialState: Printer = { paper: 'roll', skip: 0 };

export const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    printerChanged: (state, { payload }: PayloadAction<Partial<Printer>>) =>
      Object.assign(state, payload),
  },
  selectors: { selectPrinter: state => state },
});

export const { printerChanged } = printerSlice.actions;
export const { selectPrinter } = printerSlice.selectors;
