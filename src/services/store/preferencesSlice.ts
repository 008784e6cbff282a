import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/i18n';

export interface PreferencesState {
  language: Language;
  /** Without a trailing slash. Empty until the build or the user supplies one. */
  serverUrl: string;
}

const initialState: PreferencesState = { language: 'en', serverUrl: '' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    serverUrlChanged(state, action: PayloadAction<string>) {
      state.serverUrl = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectServerUrl: state => state.serverUrl,
  },
});

export const { languageChanged, serverUrlChanged } = preferencesSlice.actions;
export const { selectLanguage, selectServerUrl } = preferencesSlice.selectors;
