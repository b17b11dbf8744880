import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {routes, type Area} from '../platform/area';
import {attachDocuments} from './drafts/attachDocuments';
import {createLease} from './drafts/createLease';
import {previewContract} from './drafts/previewContract';
import {updateLease} from './drafts/updateLease';
import {ageLeases, remindOfRenewals} from './lifetime/daily';
import {renewLease} from './lifetime/renewLease';
import {terminateLease} from './lifetime/terminateLease';
import {getLease} from './reading/getLease';
import {listHistory} from './reading/listHistory';
import {listLeases} from './reading/listLeases';
import {confirmPaperLease} from './signing/confirmPaperLease';
import {declineLease} from './signing/declineLease';
import {listSigners} from './signing/listSigners';
import {openLeaseFile} from './signing/openLeaseFile';
import {recordPaperLease} from './signing/recordPaperLease';
import {requestSigningCode} from './signing/requestSigningCode';
import {sendLease} from './signing/sendLease';
import {signLease} from './signing/signLease';
import {unblockSigner} from './signing/unblockSigner';
import {withdrawLease} from './signing/withdrawLease';

export const leasesArea: Area = {
  routes: [
    ...routes(leaseEndpoints, {
      list: listLeases,
      get: getLease,
      history: listHistory,
      create: createLease,
      update: updateLease,
      attach: attachDocuments,
      preview: previewContract,
      renew: renewLease,
      terminate: terminateLease,
    }),
    ...routes(signingEndpoints, {
      signers: listSigners,
      send: sendLease,
      requestCode: requestSigningCode,
      sign: signLease,
      decline: declineLease,
      withdraw: withdrawLease,
      unblock: unblockSigner,
      recordPaper: recordPaperLease,
      confirmPaper: confirmPaperLease,
    }),
  ],
  daily: [ageLeases, remindOfRenewals],
  fileGuards: {lease: openLeaseFile},
};
