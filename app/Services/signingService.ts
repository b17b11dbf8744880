import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {mutationOf, queryOf, serverApi} from '../Redux/serverApi';

export const {
  useSignersQuery,
  useSendLeaseMutation,
  useRequestSigningCodeMutation,
  useSignLeaseMutation,
  useDeclineLeaseMutation,
  useWithdrawLeaseMutation,
  useUnblockSignerMutation,
  useRecordPaperLeaseMutation,
  useConfirmPaperLeaseMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    signers: queryOf(build, signingEndpoints.signers, ['accounts', 'leases']),
    sendLease: mutationOf(build, signingEndpoints.send, ['leases']),
    requestSigningCode: mutationOf(build, signingEndpoints.requestCode, []),
    signLease: mutationOf(build, signingEndpoints.sign, ['leases']),
    declineLease: mutationOf(build, signingEndpoints.decline, ['leases']),
    withdrawLease: mutationOf(build, signingEndpoints.withdraw, ['leases']),
    unblockSigner: mutationOf(build, signingEndpoints.unblock, ['leases']),
    recordPaperLease: mutationOf(build, signingEndpoints.recordPaper, [
      'leases',
    ]),
    confirmPaperLease: mutationOf(build, signingEndpoints.confirmPaper, [
      'leases',
    ]),
  }),
});
