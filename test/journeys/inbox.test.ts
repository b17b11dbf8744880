import {noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {addListedBrand} from '../support/brands';
import {noticeFields} from '../support/inbox';
import {expect, journey, setSwitches} from '../support/journey';
import {sentLease} from '../support/leases';
import {addMall} from '../support/records';
import {
  agree,
  fill,
  openFromHome,
  press,
  restart,
  shown,
} from './steps/gestures';

const unreadDots = page => page.getByRole('img', {name: 'Unread'});

journey(
  "acceptance check 10: a notice to one center is absent from another center's Inbox",
  async ({server, openPhone}) => {
    const [here, there] = [await addMall(server), await addMall(server)];
    const tenant = await openPhone({as: here.tenantUser});
    await press(tenant, 'Inbox', 'tab');

    const staff = await openPhone({as: here.staff});
    await press(staff, 'Inbox', 'tab');
    await press(staff, 'New notice');
    await fill(staff, {
      'Title in Vietnamese': 'Diễn tập',
      'Text in Vietnamese': 'Lúc 8 giờ.',
      'Title in English': 'Fire drill',
    });
    await press(staff, 'Publish');
    await expect(staff.getByLabel('Text in English')).toBeFocused();
    await fill(staff, {'Text in English': 'At 8 o’clock.'});
    await press(staff, 'Publish');
    await agree(staff, 'Publish');

    await expect(unreadDots(tenant)).toHaveCount(1);
    await shown(tenant, 'Fire drill').click();
    await expect(
      tenant.getByRole('heading', {name: 'Fire drill'}),
    ).toBeVisible();
    await tenant.getByLabel(/back/i).click();
    await expect(shown(tenant, 'Notices')).toBeVisible();
    await expect(unreadDots(tenant)).toHaveCount(0);

    const outsider = await openPhone({as: there.tenantUser});
    await press(outsider, 'Inbox', 'tab');
    await expect(shown(outsider, 'No notices')).toBeVisible();
  },
);

journey(
  'acceptance check 12: in Vietnamese, categories and notices show their Vietnamese fields',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    await addListedBrand(server, mall);
    await mall.executive.call(noticeEndpoints.publish, noticeFields());
    const page = await openPhone({as: mall.tenantUser});
    await press(page, 'Centers', 'tab');
    await expect(shown(page, 'Coffee shop')).toBeVisible();
    await press(page, 'Inbox', 'tab');
    await expect(shown(page, 'Lift maintenance')).toBeVisible();

    await openFromHome(page, 'Settings');
    await shown(page, 'Tiếng Việt').click();
    await expect(page.getByRole('heading', {name: 'Cài đặt'})).toBeVisible();
    await setSwitches(page, {offline: true});
    await restart(page);

    await press(page, 'Trung tâm', 'tab');
    await expect(shown(page, 'Quán cà phê')).toBeVisible();
    await press(page, 'Hộp thư', 'tab');
    await expect(shown(page, 'Bảo trì thang máy')).toBeVisible();
  },
);

journey(
  'a notification in Inbox opens its lease',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const {clauses} = await sentLease(server, mall);
    const page = await openPhone({as: mall.tenantUser});
    await press(page, 'Inbox', 'tab');
    await press(page, 'For you 1', 'tab');
    await unreadDots(page).click();
    await expect(shown(page, clauses)).toBeVisible();
  },
);
