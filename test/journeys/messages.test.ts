import {threadEndpoints} from '@sanh/common/messages/endpoints';
import {expect, journey, setSwitches} from '../support/journey';
import {addMall, jpeg} from '../support/records';
import {addDirectMessage} from '../support/requests';
import {fill, press, shown} from './steps/gestures';
import {addPhotos} from './steps/photos';

const MORE_THAN_A_PAGE = 35;

async function openMessages(page) {
  await page.getByRole('tab', {name: 'Inbox'}).click();
  await page.getByRole('tab', {name: 'Messages'}).click();
  return page;
}

async function send(page, text) {
  await fill(page, {Message: text});
  await press(page, 'Send');
  await expect(page.getByRole('textbox', {name: 'Message'})).toHaveValue('');
}

journey(
  'direct messages with a photo arrive live, and those written offline follow in order',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const tenant = await openMessages(await openPhone({as: mall.tenantUser}));
    const staff = await openMessages(await openPhone({as: mall.staff}));

    await press(tenant, 'New message');
    await addPhotos(tenant, [await jpeg()]);
    await send(tenant, 'Bảng hiệu mới đây ạ.');

    const thread = staff.getByRole('button').filter({hasText: 'Bảng hiệu mới'});
    await expect(thread.getByLabel('Unread')).toBeVisible();
    await thread.click();
    await expect(
      staff.getByRole('button', {name: 'Photo', exact: true}).locator('img'),
    ).toHaveJSProperty('naturalWidth', 640);
    const threads = async () =>
      (await mall.staff.call(threadEndpoints.list)).items;
    await expect.poll(threads).toMatchObject([{unread: false}]);
    await send(staff, 'Đã nhận, cảm ơn chị.');
    await expect(shown(tenant, 'Đã nhận, cảm ơn chị.')).toBeVisible();
    await expect(shown(tenant, mall.staff.displayName)).toBeVisible();

    await setSwitches(tenant, {offline: true});
    await send(tenant, 'Một');
    await send(tenant, 'Hai');
    await expect(shown(tenant, 'Queued')).toHaveCount(2);
    await setSwitches(tenant, {offline: false});
    await expect(shown(staff, 'Hai')).toBeVisible();
    await expect(shown(tenant, 'Queued')).toHaveCount(0);
    await expect(shown(tenant, 'Hai')).toHaveCount(1);

    const [{id}] = await threads();
    const {items} = await mall.staff.call(threadEndpoints.messages, {id});
    expect(items.map(({body}) => body)).toEqual([
      'Hai',
      'Một',
      'Đã nhận, cảm ơn chị.',
      'Bảng hiệu mới đây ạ.',
    ]);
  },
);

journey(
  'staff choose a tenant to write to, and scroll back through the thread’s older pages',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    for (let number = 0; number <= MORE_THAN_A_PAGE; number++) {
      await addDirectMessage(mall, {body: `Tin số ${number}`});
    }
    const page = await openMessages(await openPhone({as: mall.staff}));
    await expect(shown(page, `Tin số ${MORE_THAN_A_PAGE}`)).toBeVisible();
    await press(page, 'New message');
    await press(page, mall.tenant.legalName, 'radio');

    await expect(async () => {
      await shown(page, /^Tin số/)
        .last()
        .scrollIntoViewIfNeeded();
      expect(await shown(page, 'Tin số 0').count()).toBe(1);
    }).toPass({timeout: 30_000});
  },
);
