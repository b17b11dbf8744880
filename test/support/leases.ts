import {buffer} from 'node:stream/consumers';
import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import {signingEndpoints} from '@sanh/common/leases/signingEndpoints';
import {addDays} from '@sanh/common/rules/dates';
import {notifications} from '@sanh/server/inbox/notifications/tables';
import {eq} from 'drizzle-orm';
import PDFDocument from 'pdfkit';
import {freshCode} from './accounts';

let serial = 0;

/** Terms for a unit that no other lease names. */
export function termsFor(server, {center, tenant}, terms = {}) {
  return {
    tenantId: tenant.id,
    centerId: center.id,
    unitCode: `L2-${++serial}`,
    startDate: server.today(),
    endDate: addDays(server.today(), 729),
    areaM2: 32.05,
    baseRentPerM2: 450_050,
    serviceChargePerM2: 60_000,
    depositVnd: 45_000_000,
    clauses: 'Bên thuê kinh doanh đúng ngành hàng đã đăng ký.',
    ...terms,
  };
}

export function draftLease(server, mall, terms) {
  return mall.staff.call(leaseEndpoints.create, termsFor(server, mall, terms));
}

export function send(mall, {id, version}) {
  return mall.staff.call(signingEndpoints.send, {
    id,
    version,
    tenantSignerId: mall.tenantUser.id,
    executiveSignerId: mall.executive.id,
  });
}

export async function sentLease(server, mall, terms) {
  return send(mall, await draftLease(server, mall, terms));
}

export function reread(actor, {id}) {
  return actor.call(leaseEndpoints.get, {id});
}

/** Calls an endpoint that changes the lease, at the version given. */
export function change(actor, endpoint, {id, version}, input = {}) {
  return actor.call(endpoint, {id, version, ...input});
}

export function signWith(actor, lease, code, input = {}) {
  return actor.call(signingEndpoints.sign, {
    id: lease.id,
    sha256: lease.documents[0].sha256,
    typedName: actor.displayName,
    consent: true,
    code,
    deviceId: 'phone-1',
    ...input,
  });
}

export async function sign(server, actor, lease) {
  await actor.call(signingEndpoints.requestCode, {id: lease.id});
  return signWith(actor, lease, freshCode(server, actor));
}

export async function signByBoth(server, mall, lease) {
  await sign(server, mall.tenantUser, lease);
  await sign(server, mall.executive, lease);
  return reread(mall.staff, lease);
}

export async function signedLease(server, mall, terms) {
  return signByBoth(server, mall, await sentLease(server, mall, terms));
}

/** A PDF with one line of text on each page. */
export function pdf(pages = ['Our own contract'], options = {}) {
  const document = new PDFDocument({autoFirstPage: false, ...options});
  for (const text of pages) document.addPage().text(text);
  document.end();
  return buffer(document);
}

/** The English titles of a user's notifications about a lease, oldest first. */
export async function titlesFor(server, user, lease) {
  const rows = await server.ctx.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id))
    .orderBy(notifications.id);
  return rows.filter(({link}) => link.id === lease.id).map(row => row.titleEn);
}
