import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {
  invitationEndpoints,
  secondFactorEndpoints,
} from '@sanh/common/accounts/enrolmentEndpoints';
import {passwordEndpoints} from '@sanh/common/accounts/passwordEndpoints';
import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {
  operatorEndpoints,
  tenantEndpoints,
} from '@sanh/common/accounts/tenantEndpoints';
import {routes, type Area} from '../platform/area';
import {
  acceptInvitation,
  enrolInvited,
  openInvitation,
} from './invitations/acceptInvitation';
import {inviteAgain, inviteUser} from './invitations/inviteUser';
import {forgetEndedLockouts} from './limits/lockout';
import {forgetMessageCounts} from './limits/messageLimit';
import {
  disableAccount,
  enableAccount,
  resetSecondFactor,
  unlockAccount,
} from './management/accountAccess';
import {getAccount, listAccounts} from './management/readAccounts';
import {updateAccount} from './management/updateAccount';
import {getOperator, saveOperator} from './operator';
import {changePassword} from './passwords/changePassword';
import {
  askForReset,
  resetMailJob,
  resetPassword,
} from './passwords/resetPassword';
import {getProfile, setPreferences} from './profile';
import {
  chooseNewFactor,
  confirmNewFactor,
  getOffer,
} from './secondFactor/changeSecondFactor';
import {forgetExpiredCodes} from './secondFactor/codes';
import {
  forgetIdleSignIns,
  refreshSignIn,
  reportActivity,
  signOut,
} from './sessions/signIns';
import {giveCode, givePassword} from './signIn';
import {getTenant, listTenants} from './tenants/readTenants';
import {createTenant, updateTenant} from './tenants/saveTenant';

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
    ...routes(passwordEndpoints, {
      askForReset,
      reset: resetPassword,
      change: changePassword,
    }),
    ...routes(invitationEndpoints, {
      open: openInvitation,
      enrol: enrolInvited,
      accept: acceptInvitation,
    }),
    ...routes(secondFactorEndpoints, {
      offer: getOffer,
      enrol: chooseNewFactor,
      confirm: confirmNewFactor,
    }),
    ...routes(accountEndpoints, {
      list: listAccounts,
      get: getAccount,
      invite: inviteUser,
      inviteAgain,
      update: updateAccount,
      unlock: unlockAccount,
      disable: disableAccount,
      enable: enableAccount,
      resetSecondFactor,
    }),
    ...routes(tenantEndpoints, {
      list: listTenants,
      get: getTenant,
      create: createTenant,
      update: updateTenant,
    }),
    ...routes(operatorEndpoints, {get: getOperator, save: saveOperator}),
  ],
  jobs: [resetMailJob],
  daily: [
    forgetIdleSignIns,
    forgetExpiredCodes,
    forgetEndedLockouts,
    forgetMessageCounts,
  ],
};
