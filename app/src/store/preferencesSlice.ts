import type { ArrowStyle, Language, ThemeChoice } from '@corkloom/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  theme: ThemeChoice;
  /** Null follows the device. */
  language: Language | null;
  sidebarOpen: boolean;
  minimapOpen: boolean;
  arrowStyle: Partial<ArrowStyle>;
}

const initialState: Preferences = {
  theme: 'system',
  language: null,
  sidebarOpen: true,
  minimapOpen: false,
  arrowStyle: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferred } = preferencesSlice.actions;
