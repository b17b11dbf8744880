import {addDays} from '@sanh/common/rules/dates';
import {formatDate} from '@sanh/common/rules/format';
import {addListedBrand} from '../support/brands';
import {expect, journey} from '../support/journey';
import {addMall, jpeg} from '../support/records';
import {agree, fill, openFromHome, press, shown} from './steps/gestures';

async function propose(tenant, name) {
  await fill(tenant, {'Brand name': name});
  await press(tenant, 'Send for review');
  await expect(shown(tenant, 'Pending review')).toBeVisible();
}

journey(
  'acceptance check 9: a rejected brand change shows its note, and only an approved one is listed',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    await addListedBrand(server, mall);
    const tenant = await openPhone({as: mall.tenantUser});
    const staff = await openPhone({as: mall.staff});
    const visitor = await openPhone({as: mall.stakeholder});
    await press(visitor, 'Centers', 'tab');
    await visitor.getByRole('searchbox').fill('la me');

    await openFromHome(tenant, 'Brands');
    await shown(tenant, 'Lá Me').click();
    await press(tenant, 'Edit brand');
    await press(tenant, 'Choose logo');
    const [chooser] = await Promise.all([
      tenant.waitForEvent('filechooser'),
      press(tenant, /gallery/i),
    ]);
    await chooser.setFiles({
      name: 'logo.jpg',
      mimeType: 'image/jpeg',
      buffer: await jpeg(),
    });
    await expect(tenant.getByRole('img', {name: 'Logo'})).toBeVisible();
    await propose(tenant, 'Lá Me Số Một');

    await openFromHome(staff, 'Brand review');
    await shown(staff, 'Lá Me Số Một').click();
    await expect(shown(staff, 'Lá Me')).toBeVisible();
    await press(staff, 'Reject');
    await fill(staff, {'Note to the tenant': 'Không dùng từ “số một”'});
    await press(staff.getByRole('dialog'), 'Reject');

    await expect(shown(tenant, 'Rejected')).toBeVisible();
    await expect(shown(tenant, 'Không dùng từ “số một”')).toBeVisible();
    await expect(shown(visitor, 'Lá Me')).toBeVisible();
    await expect(shown(visitor, /Số Một/)).toBeHidden();

    await press(tenant, 'Edit brand');
    await propose(tenant, 'Lá Me Xanh');
    await press(staff, 'Approve');
    await agree(staff, 'Approve');
    await expect(shown(visitor, 'Lá Me Xanh')).toBeVisible();
  },
);

journey(
  'staff create a promotion, and a tenant enrols a brand',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    await addListedBrand(server, mall);
    const tenant = await openPhone({as: mall.tenantUser});
    await openFromHome(tenant, 'Promotions');
    await expect(shown(tenant, 'No promotions')).toBeVisible();

    const staff = await openPhone({as: mall.staff});
    await openFromHome(staff, 'Promotions');
    await press(staff, 'New promotion');
    const day = offset => formatDate(addDays(server.today(), offset));
    await fill(staff, {
      Title: 'Tết sum vầy',
      'First day': day(3),
      'Last day': day(9),
    });
    await press(staff, 'Create promotion');
    await agree(staff, 'Confirm');

    await shown(tenant, 'Upcoming').click();
    await press(tenant, 'Lá Me', 'checkbox');
    await press(tenant, 'Save');
    await expect(shown(tenant, 'Enrolled')).toBeVisible();
    await expect(shown(staff, 'Taking part: Lá Me')).toBeVisible();
  },
);
