import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {routes, type Area} from '../platform/area';
import {getProfile, setPreferences} from './profile';
import {
  forgetIdleSignIns,
  refreshSignIn,
  reportActivity,
  signOut,
} from './sessions/signIns';

export const accountsArea: Area = {
  routes: routes(sessionEndpoints, {
    refresh: refreshSignIn,
    reportActivity,
    signOut,
    me: getProfile,
    setPreferences,
  }),
  daily: [forgetIdleSignIns],
};
