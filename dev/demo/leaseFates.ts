import type {Lease} from '@sanh/common/leases/models';
import {addDays} from '@sanh/common/rules/dates';
import {Sheets} from '@sanh/server/leases/contract/Sheets';
import {renewLease} from '@sanh/server/leases/lifetime/renewLease';
import {terminateLease} from '@sanh/server/leases/lifetime/terminateLease';
import {getLease} from '@sanh/server/leases/reading/getLease';
import {confirmPaperLease} from '@sanh/server/leases/signing/confirmPaperLease';
import {declineLease} from '@sanh/server/leases/signing/declineLease';
import {openLeaseFile} from '@sanh/server/leases/signing/openLeaseFile';
import {recordPaperLease} from '@sanh/server/leases/signing/recordPaperLease';
import {requestSigningCode} from '@sanh/server/leases/signing/requestSigningCode';
import {sendLease} from '@sanh/server/leases/signing/sendLease';
import {signLease} from '@sanh/server/leases/signing/signLease';
import {idOfFile} from '@sanh/common/files/endpoints';
import {today, type UserContext} from '@sanh/server/platform/context';
import {found} from '@sanh/server/platform/errors';
import {saveFile} from '@sanh/server/platform/files/fileStore';
import {demoCode} from './accounts';
import type {Fate} from './leasePlans';
import type {Stage} from './stage';

/** By e-mail address. */
export type Cast = Record<'staff' | 'tenant' | 'executive', string>;

async function signNext(stage: Stage, lease: Lease): Promise<Lease> {
  const {id} = lease;
  const {signerEmail, signerName, sha256} = found(
    lease.signatures.filter(({signedAt}) => !signedAt),
  );
  const signer = await stage.as(signerEmail);
  await openLeaseFile(signer, {
    ownerId: id,
    fileId: idOfFile(found(lease.documents).fileUrl),
  });
  await requestSigningCode(signer, {id});
  await signLease(signer, {
    id,
    sha256,
    typedName: signerName,
    consent: true,
    code: await demoCode(stage, signerEmail),
    deviceId: signer.viewer.signInId,
  });
  return getLease(signer, {id});
}

export function paperScan(text: string): Promise<Uint8Array> {
  return new Sheets('Bản quét')
    .heading({
      vi: 'BẢN QUÉT HỢP ĐỒNG KÝ GIẤY',
      en: 'SCAN OF A LEASE SIGNED ON PAPER',
    })
    .text(text)
    .finish();
}

export async function recordOnPaper(
  staff: UserContext,
  executive: UserContext,
  draft: Lease,
  bytes: Uint8Array,
): Promise<Lease> {
  const scan = await saveFile(staff, {
    kind: 'pdf',
    name: 'Bản quét hợp đồng.pdf',
    mimeType: 'application/pdf',
    bytes,
  });
  const recorded = await recordPaperLease(staff, {
    ...draft,
    scanUrl: scan.url,
    signedOn: today(staff),
  });
  return confirmPaperLease(executive, recorded);
}

/** Takes a draft that was made `age` days ago as far as its fate. */
export async function playOut(
  stage: Stage,
  cast: Cast,
  draft: Lease,
  fate: Fate,
  age: number,
): Promise<Lease> {
  if (fate === 'drafted') return draft;

  const staff = await stage.as(cast.staff);
  const executive = await stage.as(cast.executive);
  if (fate === 'onPaper') {
    const {tenantName, unitCode, centerName, clauses} = draft;
    const scan = await paperScan(
      `${tenantName}\n${unitCode}, ${centerName}\n\n${clauses}`,
    );
    return recordOnPaper(staff, executive, draft, scan);
  }

  const tenant = await stage.as(cast.tenant);
  stage.daysAgo(age - 0.02);
  const sent = await sendLease(staff, {
    ...draft,
    tenantSignerId: tenant.viewer.id,
    executiveSignerId: executive.viewer.id,
  });
  if (fate === 'sent') return sent;

  stage.daysAgo(age - 1.1);
  if (fate === 'declined') {
    return declineLease(tenant, {
      ...sent,
      reason:
        'Đề nghị giảm tiền đặt cọc xuống hai tháng tiền thuê như đã trao đổi.',
    });
  }
  const halfSigned = await signNext(stage, sent);
  if (fate === 'tenantSigned') return halfSigned;

  stage.daysAgo(age - 2.05);
  const signed = await signNext(stage, halfSigned);
  if (fate === 'signed') return signed;

  const decidedAgo = 170;
  stage.daysAgo(decidedAgo);
  return fate === 'renewed'
    ? playOut(
        stage,
        cast,
        await renewLease(staff, signed),
        'signed',
        decidedAgo,
      )
    : terminateLease(staff, {
        ...signed,
        date: addDays(today(staff), 60),
        reason:
          'Bên thuê chuyển sang gian hàng rộng hơn; hai bên thỏa thuận chấm dứt.',
      });
}
