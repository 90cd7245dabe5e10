import type { Point } from '@corkloom/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten } from './sessionSlice';

/** How one project is being looked at. Kept on this device only. */
export interface ProjectView {
  /** The world point in the middle of the screen, so that it suits any screen size. */
  camera?: { centre: Point; zoom: number };
  foldedIds?: string[];
}

const initialState: Record<string, ProjectView> = {};

export const viewsSlice = createSlice({
  name: 'views',
  initialState,
  reducers: {
    viewChanged(
      state,
      { payload: { projectId, ...view } }: PayloadAction<ProjectView & { projectId: string }>,
    ) {
      state[projectId] = { ...state[projectId], ...view };
    },
  },
  extraReducers: builder => builder.addCase(accountForgotten, () => initialState),
});

export const { viewChanged } = viewsSlice.actions;
