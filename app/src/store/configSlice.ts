import type { ServerConfig } from '@corkloom/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: ServerConfig = { mapsKey: null, contactEmail: null, providers: [] };

export const configSlice = createSlice({
  name: 'config',
  initialState,
  reducers: {
    configFetched: (_state, { payload }: PayloadAction<ServerConfig>) => ({
      ...initialState,
      ...payload,
    }),
  },
});

export const { configFetched } = configSlice.actions;
