import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten } from './sessionSlice';

/**
 * Text that is typed on a board but not yet sent, by `projectId/field`, and then `/cardId` if it is on a
 * work card. Each is a stored value of its own, so that one tab does not write over another's.
 */
export type Drafts = Record<string, string>;

const initialState: Drafts = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { key, text } }: PayloadAction<{ key: string; text: string }>) {
      if (text) state[key] = text;
      else delete state[key];
    },
  },
  extraReducers: builder => builder.addCase(accountForgotten, () => initialState),
});

export const { draftChanged } = draftsSlice.actions;

export function draftsWithWords(drafts: Drafts): [key: string, words: string][] {
  // redux-persist adds a key of its own to each slice.
  return Object.entries(drafts).filter(([key, text]) => key !== '_persist' && text.trim());
}
