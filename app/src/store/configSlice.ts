import type { ServerConfig } from '@corkloom/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: ServerConfig = { mapsKey: null };

export const configSlice = createSlice({
  name: 'config',
  initialState,
  reducers: { configFetched: (_state, { payload }: PayloadAction<ServerConfig>) => payload },
});

export const { configFetched } = configSlice.actions;
