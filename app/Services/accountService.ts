import {accountEndpoints} from '@sanh/common/accounts/accountEndpoints';
import {listOf, mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useAccountsInfiniteQuery,
  useAccountQuery,
  useInviteUserMutation,
  useInviteAgainMutation,
  useUpdateAccountMutation,
  useUnlockAccountMutation,
  useDisableAccountMutation,
  useEnableAccountMutation,
  useResetSecondFactorMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    accounts: listOf(build, accountEndpoints.list, ['accounts', 'tenants']),
    account: queryOf(build, accountEndpoints.get, ['accounts', 'tenants']),
    inviteUser: mutationOf(build, accountEndpoints.invite, ['accounts']),
    inviteAgain: mutationOf(build, accountEndpoints.inviteAgain, ['accounts']),
    updateAccount: mutationOf(build, accountEndpoints.update, ['accounts']),
    unlockAccount: mutationOf(build, accountEndpoints.unlock, ['accounts']),
    disableAccount: mutationOf(build, accountEndpoints.disable, ['accounts']),
    enableAccount: mutationOf(build, accountEndpoints.enable, ['accounts']),
    resetSecondFactor: mutationOf(build, accountEndpoints.resetSecondFactor, [
      'accounts',
    ]),
  }),
});
