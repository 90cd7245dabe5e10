import {
  isEqual,
  type ArrowStyle,
  type Language,
  type ThemeChoice,
  type User,
} from '@corkloom/core';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten, signedIn, userFetched } from './sessionSlice';

/** The preferences that are stored on the user, and so follow them to other devices. */
export interface Choices {
  theme: ThemeChoice;
  /** Null follows the device. */
  language: Language | null;
}

export interface Preferences extends Choices {
  sidebarOpen: boolean;
  minimapOpen: boolean;
  arrowStyle: Partial<ArrowStyle>;
  /** Chosen here, and not yet known to the server. */
  unsent: Partial<Choices>;
  /** The newest profile that choices were taken from. */
  source: Pick<User, 'id' | 'profileVersion'> | null;
}

const initialState: Preferences = {
  theme: 'system',
  language: null,
  sidebarOpen: true,
  minimapOpen: false,
  arrowStyle: {},
  unsent: {},
  source: null,
};

function adopt(
  state: Preferences,
  { id, profileVersion, theme, locale, localeChosen }: User,
): void {
  const { source } = state;
  if (source && (source.id !== id || profileVersion < source.profileVersion)) return;
  if (source) source.profileVersion = profileVersion;
  Object.assign(state, { theme, language: localeChosen ? locale : null, ...state.unsent });
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred(state, { payload }: PayloadAction<Partial<Omit<Preferences, 'unsent' | 'source'>>>) {
      Object.assign(state, payload);
      if (payload.theme) state.unsent.theme = payload.theme;
      if (payload.language !== undefined) state.unsent.language = payload.language;
    },
    choicesStored(state, { payload }: PayloadAction<{ sent: Partial<Choices>; user: User }>) {
      if (isEqual(current(state.unsent), payload.sent)) state.unsent = {};
      adopt(state, payload.user);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.source = { id: payload.id, profileVersion: payload.profileVersion };
        adopt(state, payload);
      })
      .addCase(userFetched, (state, { payload }) => adopt(state, payload))
      // The sign-in screen keeps the look that the last person could read.
      .addCase(accountForgotten, state => ({ ...state, unsent: {}, source: null })),
});

export const { preferred, choicesStored } = preferencesSlice.actions;
