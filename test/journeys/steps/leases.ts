import {expect} from '../../support/journey';
import {fill, pick, press, restart, shown} from './gestures';

// Each step works in English, and starts on the lease's detail unless it says otherwise.

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});

async function openTab(page, name) {
  await restart(page);
  await page.getByRole('tab', {name}).click();
}

/** From any screen. */
export function openLeases(page) {
  return openTab(page, 'Leases');
}

/** From any screen: the newest lease of that unit. */
export async function openLease(page, unitCode) {
  await openLeases(page);
  await page
    .getByRole('button', {name: `${unitCode} ·`})
    .first()
    .click();
  await expect(
    page.getByRole('heading', {name: `${unitCode} ·`}),
  ).toBeVisible();
}

/** From any screen. `tenant` and `center` are names, and the rest are fields by label. */
export async function draftLease(page, {tenant, center, ...fields}) {
  await openLeases(page);
  await press(page, 'New lease');
  await pick(page, 'Tenant', tenant);
  await pick(page, 'Center', center);
  await fill(page, {
    Unit: 'l1-05',
    Area: '32,05',
    'Start date': '1/3/2027',
    'End date': '28.02.2057',
    'Base rent per m²': '450.050',
    'Service charge per m²': '60 000',
    Deposit: '45,000,000đ',
    Clauses: 'Bên thuê kinh doanh đúng ngành hàng đã đăng ký.',
    ...fields,
  });
  await press(page, 'Save draft');
  await expect(button(page, 'Send for signature')).toBeVisible();
}

export async function editLease(page, fields) {
  await press(page, 'Edit');
  await fill(page, fields);
  await press(page, 'Save draft');
  await expect(button(page, 'Send for signature')).toBeVisible();
}

/** A side with only one candidate needs no name. */
export async function sendLease(page, {tenantSigner, executive} = {}) {
  await press(page, 'Send for signature');
  for (const [label, name] of [
    ['Signs first, for the tenant', tenantSigner],
    ['Countersigns, for the operator', executive],
  ]) {
    if (name) await pick(page, label, name);
    await expect(button(page, label)).not.toContainText('Choose');
  }
  await press(page, 'Send');
  await expect(shown(page, 'Signature tracker')).toBeVisible();
}

export async function declineLease(page, reason) {
  await press(page, 'Read and sign');
  await press(page, 'Decline');
  await fill(page, {Reason: reason});
  await press(page, 'Decline to sign');
  await expect(shown(page, /^Declined by/)).toBeVisible();
}

export function pdfPages(page) {
  return page
    .getByTestId('pdf-pages')
    .locator('canvas')
    .filter({visible: true});
}

/** On the Sign screen: reads the contract, and fills in all but the code. */
export async function readAndConsent(page, fullName) {
  await pdfPages(page).last().scrollIntoViewIfNeeded();
  await press(page, 'Continue to sign');
  await fill(page, {'Your full name': fullName});
  await page.getByRole('checkbox', {name: 'I have read'}).click();
}

export async function enterSigningCode(page, code) {
  await fill(page, {'One-time code': code});
  await press(page, 'Sign');
}

/** On the Sign screen. `code` is called once the server has issued one. Ends on the receipt. */
export async function readAndSign(page, {fullName, code}) {
  await readAndConsent(page, fullName);
  await enterSigningCode(page, await code());
  await expect(shown(page, 'You have signed')).toBeVisible();
}

export async function signLease(page, signer) {
  await press(page, 'Read and sign');
  await readAndSign(page, signer);
}

/** From any screen. Ends on the receipt. */
export async function countersignLease(page, unitCode, signer) {
  await openTab(page, 'Home');
  await page.getByRole('button', {name: 'Countersign'}).first().click();
  await page.getByRole('button', {name: `${unitCode} ·`}).click();
  await readAndSign(page, signer);
}

/** Ends on the renewal's draft. */
export async function renewLease(page) {
  await button(page, 'Renew').first().click();
  await press(page, 'Draft the renewal');
  await expect(button(page, 'Send for signature')).toBeVisible();
}
