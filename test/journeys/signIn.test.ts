import {MINUTE} from '@sanh/common/rules/dates';
import {signIns} from '@sanh/server/accounts/sessions/tables';
import {vi} from 'vitest';
import {
  codeIn,
  freshCode,
  invite,
  takeMessage,
  wrongCode,
} from '../support/accounts';
import {expect, journey, setSwitches} from '../support/journey';
import {addMall} from '../support/records';
import {
  enrolAuthenticator,
  giveCode,
  givePassword,
  reachHome,
  signIn,
} from './steps/accounts';
import {
  agree,
  fill,
  pickSeveral,
  press,
  restart,
  shown,
} from './steps/gestures';

const tapLink = (page, link) =>
  page.evaluate(hash => void (globalThis.location.hash = hash), link);

journey(
  'acceptance check 1: credentials and a code lead to Home in the chosen language',
  async ({server, openPhone}) => {
    const {tenantUser} = await addMall(server);
    const page = await openPhone();
    await givePassword(page, {...tenantUser, password: 'a guess'});
    await expect(page.getByText('Email or password incorrect')).toBeVisible();

    await givePassword(page, tenantUser);
    await giveCode(page, wrongCode(server, tenantUser));
    await expect(page.getByText('The code is incorrect.')).toBeVisible();
    await giveCode(page, freshCode(server, tenantUser));

    await page.getByRole('button', {name: 'Tiếng Việt'}).click();
    const home = page.getByRole('tab', {name: 'Trang chủ', selected: true});
    await expect(home).toBeVisible();
    await restart(page);
    await expect(home).toBeVisible();
  },
);

journey(
  'a tapped invitation enrols a phone number',
  async ({server, openPhone}) => {
    const {executive} = await addMall(server);
    const {token} = await invite(server, executive);
    const page = await openPhone();
    await expect(page.getByText('I have an invitation')).toBeVisible();
    await tapLink(page, token);

    await expect(page.getByText('Welcome, Đinh Gia Hân')).toBeVisible();
    await page.getByRole('radio', {name: 'SMS'}).click();
    await fill(page, {'New password': 'ngắn', 'Mobile number': '0912.345.678'});
    await press(page, 'Continue');
    await expect(page.getByText('Enter at least 10 characters')).toBeVisible();

    await fill(page, {'New password': 'một mật khẩu mới'});
    await press(page, 'Continue');
    await expect(page.getByText('Sent to •••678.')).toBeVisible();
    await giveCode(page, codeIn(await takeMessage(server.sms, '+84912345678')));
    await reachHome(page);
  },
);

journey(
  'a forgotten password is reset with the mailed code',
  async ({server, openPhone}) => {
    const {staff} = await addMall(server);
    const password = 'một mật khẩu mới';
    const page = await openPhone();
    await fill(page, {Email: staff.email});
    await press(page, 'Forgot password');
    await press(page, 'Get a reset code');

    const {text} = await takeMessage(server.mail, staff.email);
    await fill(page, {
      'Code from the email': /^[\w-]{19}$/m.exec(text)[0].toLowerCase(),
      'New password': password,
    });
    await press(page, 'Set password');
    await expect(page.getByText('Password changed')).toBeVisible();
    await signIn(page, server, {...staff, password});
  },
);

journey(
  'thirty idle minutes lock all but the saved directory, and lose no draft',
  async ({server, openPhone}) => {
    const {staff, center} = await addMall(server);
    const page = await openPhone();
    await page.clock.install();
    await restart(page);
    await signIn(page, server, staff);
    await press(page, 'Tenants');
    await press(page, 'Add tenant');
    await pickSeveral(page, 'Centers', [center.name]);
    await fill(page, {'Legal name': 'Công ty Đang Nhập Dở'});

    await page.clock.fastForward(30 * MINUTE);
    await expect(page.getByText('Locked after 30 minutes')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
    await expect(page.getByLabel('Email')).toHaveValue(staff.email);
    await vi.waitUntil(
      async () => (await server.ctx.db.$count(signIns)) === 0,
      {timeout: 15_000},
    );

    await setSwitches(page, {offline: true});
    await press(page, 'Search the saved directory');
    await expect(shown(page, center.name)).toBeVisible();

    await setSwitches(page, {offline: false});
    await restart(page);
    await signIn(page, server, staff);
    await press(page, 'Tenants');
    await press(page, 'Add tenant');
    await expect(page.getByLabel('Legal name')).toHaveValue(
      'Công ty Đang Nhập Dở',
    );
  },
);

journey(
  'Settings mutes a topic, and changes the password and the MFA device',
  async ({server, openPhone}) => {
    const {tenantUser} = await addMall(server);
    const password = 'một mật khẩu mới';
    const page = await openPhone({as: tenantUser});
    await press(page, 'Settings');
    await press(page, 'Brands', 'switch');

    await press(page, 'Change password');
    await fill(page, {'Current password': 'a guess', 'New password': password});
    await press(page, 'Save');
    await expect(
      shown(page, 'The current password is incorrect.'),
    ).toBeVisible();
    await fill(page, {'Current password': tenantUser.password});
    await press(page, 'Save');

    await press(page, /MFA device/);
    await fill(page, {'Current password': password});
    await press(page, 'Continue');
    const totpSecret = await enrolAuthenticator(page, server);

    await press(page, 'Sign out');
    await agree(page, 'Sign out');
    await signIn(page, server, {...tenantUser, password, totpSecret});
    await press(page, 'Settings');
    await expect(page.getByRole('switch', {checked: false})).toHaveText([
      'Brands',
    ]);
  },
);
