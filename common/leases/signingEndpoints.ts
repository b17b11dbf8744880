import {z} from 'zod';
import {issuedCode} from '../accounts/models';
import {byId, defineEndpoints, executives, management} from '../api/endpoint';
import * as field from '../api/fields';
import {asProblem} from '../api/problems';
import {fileUrl} from '../files/endpoints';
import {byVersion} from './endpoints';
import {lease, signature, signer, signingParty} from './models';

const signers = signingParty.options;

export const signingEndpoints = defineEndpoints({
  signers: {
    method: 'GET',
    path: '/leases/:id/signers',
    summary: 'List who could sign for each side',
    access: management,
    input: byId,
    output: z.record(signingParty, z.array(signer)),
  },
  send: {
    method: 'POST',
    path: '/leases/:id/send',
    summary: "Freeze a draft's documents and send them for signature",
    access: management,
    input: byVersion.extend({
      tenantSignerId: field.id,
      executiveSignerId: field.id,
    }),
    output: lease,
  },
  requestCode: {
    method: 'POST',
    path: '/leases/:id/signing-code',
    summary: 'Start the five minutes to sign in, and send a code unless TOTP',
    access: signers,
    input: byId,
    output: issuedCode,
  },
  sign: {
    method: 'POST',
    path: '/leases/:id/sign',
    summary: 'Sign; a repeated call answers the same receipt',
    access: signers,
    input: byVersion.partial({version: true}).extend({
      sha256: z.hash('sha256').toLowerCase(),
      typedName: field.name,
      consent: z.boolean().refine(given => given, asProblem('required')),
      code: field.oneTimeCode,
      deviceId: field.name,
    }),
    output: signature,
  },
  decline: {
    method: 'POST',
    path: '/leases/:id/decline',
    summary: 'Decline to sign, which returns the lease to draft',
    access: signers,
    input: byVersion.extend({reason: field.reason}),
    output: lease,
  },
  withdraw: {
    method: 'POST',
    path: '/leases/:id/withdraw',
    summary: 'Take a sent lease back to draft',
    access: management,
    input: byVersion.extend({reason: field.reason}),
    output: lease,
  },
  unblock: {
    method: 'POST',
    path: '/leases/:id/unblock',
    summary: 'Let a signer who entered three wrong codes try again',
    access: management,
    input: byVersion.extend({reason: field.reason}),
    output: lease,
  },
  recordPaper: {
    method: 'POST',
    path: '/leases/:id/paper',
    summary: 'Record that a draft was signed on paper, with its scan',
    access: management,
    input: byVersion.extend({scanUrl: fileUrl, signedOn: field.date}),
    output: lease,
  },
  confirmPaper: {
    method: 'POST',
    path: '/leases/:id/confirm',
    summary: 'Confirm a lease that was signed on paper',
    access: executives,
    input: byVersion,
    output: lease,
  },
});
