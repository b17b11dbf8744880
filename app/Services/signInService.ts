import {
  invitationEndpoints,
  secondFactorEndpoints,
} from '@sanh/common/accounts/enrolmentEndpoints';
import {passwordEndpoints} from '@sanh/common/accounts/passwordEndpoints';
import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useGivePasswordMutation,
  useGiveCodeMutation,
  useAskForResetMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useOpenInvitationMutation,
  useEnrolInvitedMutation,
  useAcceptInvitationMutation,
  useFactorOfferQuery,
  useChooseFactorMutation,
  useConfirmFactorMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    givePassword: mutationOf(build, signInEndpoints.givePassword, []),
    giveCode: mutationOf(build, signInEndpoints.giveCode, []),
    askForReset: mutationOf(build, passwordEndpoints.askForReset, []),
    resetPassword: mutationOf(build, passwordEndpoints.reset, []),
    changePassword: mutationOf(build, passwordEndpoints.change, []),
    openInvitation: mutationOf(build, invitationEndpoints.open, []),
    enrolInvited: mutationOf(build, invitationEndpoints.enrol, []),
    acceptInvitation: mutationOf(build, invitationEndpoints.accept, []),
    factorOffer: queryOf(build, secondFactorEndpoints.offer, ['accounts']),
    chooseFactor: mutationOf(build, secondFactorEndpoints.enrol, []),
    confirmFactor: mutationOf(build, secondFactorEndpoints.confirm, [
      'accounts',
    ]),
  }),
});
