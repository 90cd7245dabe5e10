import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How much of each running upload has gone, from 0 to 1, by its path. */
const initialState: Record<string, number> = {};

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    progressMade(state, { payload }: PayloadAction<{ path: string; share: number }>) {
      if (payload.share > 0) state[payload.path] = payload.share;
      else delete state[payload.path];
    },
  },
});

export const { progressMade } = progressSlice.actions;
