import {freshCode, linkIn, takeMessage} from '../../support/accounts';
import {expect} from '../../support/journey';

// Every step works the app in English.

export const press = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).click();

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', {name, exact: true}).fill(value);
}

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
