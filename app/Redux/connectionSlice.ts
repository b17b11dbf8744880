import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from './sessionSlice';

interface ConnectionState {
  /** What the phone says of its network. */
  hasNetwork: boolean;
  /** False from the moment that the network or a call fails, until one succeeds. */
  online: boolean;
  /** When the oldest data that may be on show was fetched. */
  dataFrom: number | null;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  online: true,
  dataFrom: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, {payload: hasNetwork}: PayloadAction<boolean>) {
      state.hasNetwork = hasNetwork;
      state.online &&= hasNetwork;
    },
    serverAnswered(state, {payload: at}: PayloadAction<number>) {
      state.online = true;
      state.dataFrom = at;
    },
    serverMissed(state) {
      state.online = false;
    },
    savedDataShown(state, {payload: savedAt}: PayloadAction<number>) {
      state.dataFrom = Math.min(savedAt, state.dataFrom ?? savedAt);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.dataFrom = null;
    }),
});

export const {networkChanged, serverAnswered, serverMissed, savedDataShown} =
  connectionSlice.actions;

export interface WithConnection {
  connection: ConnectionState;
}
