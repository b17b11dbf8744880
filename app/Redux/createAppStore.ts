import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../Services/Services';
import {connectionSlice} from './connectionSlice';
import {dropWithheld} from './dropWithheld';
import {preferencesSlice} from './preferencesSlice';
import {serverApi} from './serverApi';
import {sessionSlice} from './sessionSlice';

const reducer = combineSlices(
  connectionSlice,
  preferencesSlice,
  serverApi,
  sessionSlice,
);

export type AppState = ReturnType<typeof reducer>;
export type Dispatcher = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  Services,
  UnknownAction
>;
export type AppStore = Store<AppState> & {dispatch: Dispatcher};

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer,
    // Actions carry passwords and codes.
    devTools: false,
    middleware: defaults =>
      // These two checks walk every cached page on every action.
      defaults({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware, dropWithheld),
  });
}
