import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@app/locales/createI18n';

/** `null` follows the device. */
export interface Preferences {
  language: Language | null;
  appearance: 'light' | 'dark' | null;
  isNotificationsOfferClosed?: true;
}

export const languageOf = (
  chosen: Preferences | undefined,
  device: { language: string },
): Language =>
  chosen?.language ?? (device.language.startsWith('ru') ? 'ru' : 'en');

const initialState: Preferences = { language: null, appearance: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: state => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
