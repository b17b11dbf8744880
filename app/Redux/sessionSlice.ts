import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '@sanh/common/accounts/models';
import type {EndReason} from '../Services/Session/UserSession';

interface SessionState {
  /** False until what the phone has saved is read. */
  launched: boolean;
  user: User | null;
  /** Set when the last sign-in ended without its user asking for that. */
  lock: {reason: Exclude<EndReason, 'signedOut'>; email: string} | null;
}

const initialState: SessionState = {launched: false, user: null, lock: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launched(state) {
      state.launched = true;
    },
    userKnown(state, {payload}: PayloadAction<User>) {
      state.user = payload;
      state.lock = null;
    },
    sessionEnded(
      state,
      {
        payload: {reason, email},
      }: PayloadAction<{reason: EndReason; email: string}>,
    ) {
      state.user = null;
      state.lock = reason === 'signedOut' ? null : {reason, email};
    },
  },
});

export const {launched, userKnown, sessionEnded} = sessionSlice.actions;
