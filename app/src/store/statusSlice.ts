import type { LimitName, RefusalBody } from '@corkloom/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten } from './sessionSlice';

export type StorageFault = 'read' | 'write';
export type Connection = 'connecting' | 'online' | 'slow' | 'offline';

export interface LimitHit {
  limit: LimitName;
  details?: RefusalBody['details'];
  projectId?: string;
  /** The device stopped the edit before accepting it, or the server refused it afterwards. */
  by: 'device' | 'server';
}

export interface StatusState {
  connection: Connection;
  storageFault: StorageFault | null;
  limitHit: LimitHit | null;
  /** The screens wait for this to end, so that a sign-in which has shown outlasts a reload. */
  isStoringSignIn: boolean;
}

const initialState: StatusState = {
  connection: 'connecting',
  storageFault: null,
  limitHit: null,
  isStoringSignIn: false,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.connection = payload;
    },
    storageFaultChanged(state, { payload }: PayloadAction<StorageFault | null>) {
      state.storageFault = payload;
    },
    storingSignInChanged(state, { payload }: PayloadAction<boolean>) {
      state.isStoringSignIn = payload;
    },
    limitHitChanged(state, { payload }: PayloadAction<LimitHit | null>) {
      state.limitHit = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountForgotten, state => ({
      ...state,
      connection: initialState.connection,
      limitHit: null,
    })),
});

export const { connectionChanged, storageFaultChanged, storingSignInChanged, limitHitChanged } =
  statusSlice.actions;
