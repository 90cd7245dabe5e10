import type { Point } from '@corkloom/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten } from './sessionSlice';

/** How one project is being looked at. Kept on this device only. */
export interface ProjectView {
  /** The world point in the middle of the screen, so that it suits any screen size. */
  camera?: { centre: Point; zoom: number };
  foldedIds?: string[];
  /** By the field's name, followed by `/` and the work card's id if it is on one. */
  drafts?: Record<string, string>;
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
    draftChanged(
      state,
      {
        payload: { projectId, key, text },
      }: PayloadAction<{ projectId: string; key: string; text: string }>,
    ) {
      const drafts = ((state[projectId] ??= {}).drafts ??= {});
      if (text) drafts[key] = text;
      else delete drafts[key];
    },
  },
  extraReducers: builder => builder.addCase(accountForgotten, () => initialState),
});

export const { viewChanged, draftChanged } = viewsSlice.actions;
