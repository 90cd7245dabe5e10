import { isEqual, type User } from '@corkloom/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  user: User | null;
  /** The server has ended the session. The account's records and queue wait for the next sign-in. */
  expired: boolean;
}

const initialState: SessionState = { user: null, expired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<User>) => ({ user: payload, expired: false }),
    userFetched(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id && !isEqual(state.user, payload)) state.user = payload;
    },
    sessionExpired(state) {
      state.expired = state.user !== null;
    },
    /** Every slice that holds the account's data empties itself on this. */
    accountForgotten: () => initialState,
  },
});

export const { signedIn, userFetched, sessionExpired, accountForgotten } = sessionSlice.actions;
