import { useSelector } from 'react-redux';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whether the server answers, whatever the Wi-Fi says. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: state => state.isOnline },
});

export const { reachabilityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;

export const useIsOnline = () => useSelector(selectIsOnline);
