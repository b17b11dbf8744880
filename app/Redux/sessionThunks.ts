import type {Session} from '@sanh/common/accounts/sessionEndpoints';
import {
  readSavedSignIn,
  UserSession,
  type SavedSignIn,
} from '../Services/Session/UserSession';
import type {AppThunk} from './createAppStore';
import {loadPreferences, savePreferences} from './preferencesSlice';
import {serverApi} from './serverApi';
import {launched, sessionEnded, userKnown} from './sessionSlice';

function openSession(signIn: SavedSignIn): AppThunk {
  return async (dispatch, _, services) => {
    const session = await UserSession.open(services, signIn, reason => {
      services.session = null;
      dispatch(sessionEnded({reason, email: signIn.user.email}));
      dispatch(serverApi.util.resetApiState());
    });
    session.lockIfIdle();
    if (session.ended) return;
    services.session = session;
    dispatch(userKnown(signIn.user));
  };
}

function resumeSession(): AppThunk {
  return async (dispatch, _, services) => {
    const saved = await readSavedSignIn(services);
    if (saved) await dispatch(openSession(saved));
  };
}

/** Whatever cannot be read leaves the app at its sign-in screen, never stuck. */
export function launch(): AppThunk {
  return async (dispatch, getState, {device, session}) => {
    // Android mounts the app anew for each activity, over the same store.
    if (getState().session.launched) return session?.lockIfIdle();
    await Promise.allSettled([
      dispatch(loadPreferences()),
      dispatch(resumeSession()),
      device.files.clearDownloads(),
    ]);
    dispatch(launched());
  };
}

/** Takes the server's answer to a correct sign-in code. */
export function beginSession({user, timeZone, ...tokens}: Session): AppThunk {
  return async (dispatch, _, {clock}) => {
    await dispatch(savePreferences({timeZone}));
    await dispatch(
      openSession({user, tokens, lastTouchAt: clock.now().getTime()}),
    );
  };
}
