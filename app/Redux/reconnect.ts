import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {serverAnswered, serverMissed} from './connectionSlice';
import type {AppThunk} from './createAppStore';

/** Finds out whether the server can be reached again. */
export function reconnect(): AppThunk {
  return async (dispatch, _, {session, clock}) => {
    await session?.client.call(sessionEndpoints.me, {}).then(
      () => dispatch(serverAnswered(clock.now().getTime())),
      () => dispatch(serverMissed()),
    );
  };
}
