import {inviteExecutive} from '@sanh/server/accounts/invitations/inviteExecutive';
import {signInAs} from '../support/accounts';
import {expect, journey} from '../support/journey';
import {addCenter, addMall} from '../support/records';
import {
  acceptInvitation,
  addTenant,
  fillLegalDetails,
  givePassword,
  inviteUser,
  setOperatorDetails,
} from './steps/accounts';
import {
  agree,
  fill,
  openFromHome,
  pickSeveral,
  press,
  shown,
} from './steps/gestures';

journey(
  "invitations read from SMTP lead from the first executive to a tenant's user",
  async ({server, openPhone}) => {
    async function phoneOf(email) {
      const page = await openPhone();
      await acceptInvitation(page, server, email);
      return page;
    }
    const center = await addCenter(server);
    await inviteExecutive(server.ctx, {
      email: 'ha@senhong.example',
      displayName: 'Phạm Thu Hà',
    });

    const executive = await phoneOf('ha@senhong.example');
    await setOperatorDetails(executive, {
      legalName: 'Công ty Cổ phần Sen Hồng',
    });
    await inviteUser(executive, {
      name: 'Lê Minh Quân',
      email: 'quan@senhong.example',
      role: 'Staff',
      centers: [center.name],
    });

    const staff = await phoneOf('quan@senhong.example');
    await addTenant(staff, {
      legalName: 'Công ty TNHH Lá Me',
      centers: [center.name],
    });
    await inviteUser(staff, {
      name: 'Nguyễn Thị Đặng',
      email: 'dang@lame.example',
      role: 'Tenant',
      tenant: 'Lá Me',
    });

    const tenant = await phoneOf('dang@lame.example');
    await expect(tenant.getByRole('tab', {name: 'Leases'})).toBeVisible();
    await expect(shown(staff, 'Active')).toBeVisible();
  },
);

journey(
  'a bad or taken tax code is shown beside its field, and the form keeps the rest',
  async ({server, openPhone}) => {
    const {staff, tenant, center} = await addMall(server);
    const page = await openPhone({as: staff});
    await openFromHome(page, 'Tenants');
    await press(page, 'Add tenant');
    await fillLegalDetails(page, {
      legalName: 'Đồng Hồ Hoà Bình',
      taxCode: '12345',
    });
    await pickSeveral(page, 'Centers', [center.name]);
    await press(page, 'Save');
    await expect(shown(page, /^A tax code has 10 or 12 digits/)).toBeVisible();

    await fill(page, {'Tax code': tenant.taxCode});
    await press(page, 'Save');
    await expect(
      shown(page, /^A tenant already has this tax code/),
    ).toBeVisible();
    await expect(page.getByLabel('Tax code', {exact: true})).toBeFocused();

    await fill(page, {'Tax code': '0312 345 678'});
    await press(page, 'Save');
    await expect(shown(page, '0312345678')).toBeVisible();
    await expect(shown(page, 'Đồng Hồ Hoà Bình')).toBeVisible();
  },
);

journey(
  'an executive unlocks an account, resets its lost phone and disables it',
  async ({server, openPhone}) => {
    const {executive, staff} = await addMall(server);
    await Promise.allSettled(
      [1, 2, 3, 4, 5].map(() =>
        signInAs(server, {...staff, password: 'a guess'}),
      ),
    );
    const theirs = await openPhone();
    await givePassword(theirs, staff);
    await expect(shown(theirs, /locked until \d\d:\d\d/)).toBeVisible();

    const page = await openPhone({as: executive});
    await press(page, 'Accounts');
    await page.getByRole('searchbox').fill('minh quan');
    await expect(shown(page, executive.email)).toBeHidden();
    await press(page, /Lê Minh Quân/);
    await press(page, 'Unlock');
    await expect(shown(page, 'Active')).toBeVisible();

    await press(page, /Reset MFA device/);
    await fill(page, {Reason: 'Mất điện thoại'});
    await press(page, 'Reset and invite');
    await acceptInvitation(theirs, server, staff.email);

    await press(page, 'Disable account');
    await agree(page, 'Disable account');
    await expect(shown(theirs, /^Your sign-in has ended/)).toBeVisible();
  },
);
