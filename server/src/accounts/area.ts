import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {routes, type Area} from '../platform/area';
import {forgetEndedLockouts} from './limits/lockout';
import {forgetMessageCounts} from './limits/messageLimit';
import {getProfile, setPreferences} from './profile';
import {forgetExpiredCodes} from './secondFactor/codes';
import {
  forgetIdleSignIns,
  refreshSignIn,
  reportActivity,
  signOut,
} from './sessions/signIns';
import {giveCode, givePassword} from './signIn/signIn';

export const accountsArea: Area = {
  routes: [
    ...routes(signInEndpoints, {givePassword, giveCode}),
    ...routes(sessionEndpoints, {
      refresh: refreshSignIn,
      reportActivity,
      signOut,
      me: getProfile,
      setPreferences,
    }),
  ],
  daily: [
    forgetIdleSignIns,
    forgetExpiredCodes,
    forgetEndedLockouts,
    forgetMessageCounts,
  ],
};
