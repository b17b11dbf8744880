import {
  freshCode,
  legalDetails,
  linkIn,
  takeMessage,
} from '../../support/accounts';
import {expect} from '../../support/journey';
import {fill, openFromHome, pick, pickSeveral, press, shown} from './gestures';

// Every step works the app in English.

export async function givePassword(page, {email, password}) {
  await fill(page, {Email: email, Password: password});
  await press(page, 'Sign in');
}

export async function giveCode(page, code) {
  await fill(page, {'One-time code': code});
  await press(page, 'Confirm');
}

/** Picks English if this is the install's first sign-in. */
export async function reachHome(page) {
  const question = page.getByText('Choose your language');
  const home = page.getByRole('tab', {name: 'Home'});
  await expect(question.or(home)).toBeVisible();
  if (await question.isVisible()) await page.getByText('English').click();
  await expect(home).toBeVisible();
}

/** From the sign-in screen to Home, for a user with `password` and `totpSecret`. */
export async function signIn(page, server, user) {
  await givePassword(page, user);
  await giveCode(page, freshCode(server, user));
  await reachHome(page);
}

/** Reads the key off the enrolment screen, confirms it, and gives it. */
export async function enrolAuthenticator(page, server) {
  const shown = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).textContent();
  const totpSecret = shown.replaceAll(' ', '');
  await giveCode(page, freshCode(server, {totpSecret}));
  return totpSecret;
}

/** From the sign-in screen to Home, with the mail that `email` got. Gives the login. */
export async function acceptInvitation(page, server, email) {
  const password = 'một mật khẩu mới';
  await press(page, 'I have an invitation');
  await fill(page, {
    'Code from the email': linkIn(await takeMessage(server.mail, email)),
  });
  await press(page, 'Continue');
  await fill(page, {'New password': password});
  await press(page, 'Continue');
  const totpSecret = await enrolAuthenticator(page, server);
  await reachHome(page);
  return {email, password, totpSecret};
}

/** From any screen, until the mail is out. `role`, `tenant` and `centers` are as shown. */
export async function inviteUser(page, {name, email, role, tenant, centers}) {
  await openFromHome(page, 'Accounts');
  await page.getByRole('button', {name: 'Invite a user'}).first().click();
  await fill(page, {'Full name': name, Email: email});
  await press(page, role, 'radio');
  if (tenant) await pick(page, 'Tenant', tenant);
  if (centers) await pickSeveral(page, 'Centers', centers);
  await press(page, 'Send invitation');
  await expect(shown(page, `Sent to ${email}.`)).toBeVisible();
}

export function fillLegalDetails(page, fields) {
  const details = legalDetails(fields);
  return fill(page, {
    'Legal name': details.legalName,
    'Tax code': details.taxCode,
    'Registered address': details.address,
    Representative: details.representative,
    'Job title': details.representativeTitle,
  });
}

/** From any screen. `centers` are names, and the rest are the tenant's fields. */
export async function addTenant(page, {centers, ...fields}) {
  await openFromHome(page, 'Tenants');
  await page.getByRole('button', {name: 'Add tenant'}).first().click();
  await fillLegalDetails(page, fields);
  await pickSeveral(page, 'Centers', centers);
  await press(page, 'Save');
  await expect(shown(page, 'Users')).toBeVisible();
}

/** From any screen, as an executive. */
export async function setOperatorDetails(page, fields) {
  await openFromHome(page, 'Operator details');
  await fillLegalDetails(page, fields);
  await press(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
}
