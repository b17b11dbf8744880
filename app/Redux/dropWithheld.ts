import {isRejectedWithValue, type Middleware} from '@reduxjs/toolkit';
import {isWithheld, toFailure} from '../Models/Failure';
import type {AppState, Dispatcher} from './createAppStore';
import {serverApi} from './serverApi';

/** Endpoints are added to `serverApi` later, so its own type names none. */
interface Refused {
  type: 'query' | 'mutation';
  endpointName: never;
  originalArgs: never;
}

/** RTK Query keeps a read's last answer through any failure, even a 404. */
export const dropWithheld: Middleware<object, AppState, Dispatcher> =
  ({dispatch}) =>
  next =>
  action => {
    if (isRejectedWithValue(action) && isWithheld(toFailure(action.payload))) {
      const {type, endpointName, originalArgs} = action.meta.arg as Refused;
      if (type === 'query') {
        dispatch(
          serverApi.util.patchQueryData(endpointName, originalArgs, [
            {op: 'replace', path: [], value: undefined},
          ]),
        );
      }
    }
    return next(action);
  };
