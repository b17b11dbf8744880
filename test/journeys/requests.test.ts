import {requestEndpoints} from '@sanh/common/requests/endpoints';
import sharp from 'sharp';
import {expect, journey, setSwitches} from '../support/journey';
import {addLease, addMall, jpeg} from '../support/records';
import {addRequest} from '../support/requests';
import {agree, fill, press, restart, shown} from './steps/gestures';
import {addPhotos} from './steps/photos';

const description = 'Cửa cuốn bị kẹt, không đóng được.';

const card = (page, text) => page.getByRole('button').filter({hasText: text});
const openRequests = page => page.getByRole('tab', {name: 'Requests'}).click();
const latestStep = page => page.getByRole('listitem').first();

function grainyPhoto() {
  const noise = {type: 'gaussian', mean: 128, sigma: 60};
  return sharp({create: {width: 2400, height: 1800, channels: 3, noise}})
    .jpeg()
    .toBuffer();
}

async function requestsOf(mall) {
  return (await mall.staff.call(requestEndpoints.list)).items;
}

journey(
  'acceptance check 7: a repair request with 2 photos is queued offline, and arrives once',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const {unitCode} = await addLease(server, mall);
    const page = await openPhone({as: mall.tenantUser});
    await page.getByRole('tab', {name: 'Centers'}).click();
    await expect(card(page, mall.center.name)).toBeVisible();
    await openRequests(page);
    await expect(shown(page, 'No requests yet')).toBeVisible();

    await setSwitches(page, {offline: true});
    await restart(page);
    await openRequests(page);
    await press(page, 'New request');
    await expect(page.getByRole('textbox', {name: 'Unit'})).toHaveValue(
      unitCode,
    );
    await press(page, 'Repair', 'radio');
    await fill(page, {Description: 'Hỏng điện'.normalize('NFD')});
    await press(page, 'Send request');
    await expect(shown(page, 'Enter at least 10 characters')).toBeVisible();

    await fill(page, {Description: description});
    await addPhotos(page, [await grainyPhoto()], 'Take a photo');
    await addPhotos(page, [await jpeg()]);
    const picked = await page.getByAltText('Photo 1').evaluate(async image => ({
      width: image.naturalWidth,
      size: (await (await fetch(image.src)).blob()).size,
    }));
    expect(picked.width).toBe(1600);
    expect(picked.size).toBeLessThanOrEqual(500 * 1024);
    await press(page, 'Send request');
    await expect(shown(page, 'Queued')).toBeVisible();

    await restart(page);
    await openRequests(page);
    await expect(shown(page, 'Queued')).toBeVisible();
    expect(await requestsOf(mall)).toEqual([]);

    await setSwitches(page, {offline: false});
    await expect(card(page, description)).toContainText('Submitted');
    await expect(shown(page, 'Queued')).toBeHidden();
    const photoUrls = [expect.any(String), expect.any(String)];
    expect(await requestsOf(mall)).toMatchObject([
      {
        status: 'submitted',
        category: 'repair',
        unitCode,
        description,
        photoUrls,
      },
    ]);

    await card(page, description).click();
    await press(page, 'Photo 2');
    await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty(
      'naturalWidth',
      640,
    );
  },
);

journey(
  'acceptance check 8: a denied camera is explained with a link to settings, and the form still works',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    const page = await openPhone({as: mall.tenantUser});
    await setSwitches(page, {cameraDenied: true});
    await openRequests(page);
    await press(page, 'New request');

    await press(page, 'Add photo');
    await press(page, 'Take a photo');
    await expect(
      page.getByText('not allowed to use the camera'),
    ).toBeInViewport();
    await expect(card(page, 'Open settings')).toBeInViewport();

    await fill(page, {Unit: 'k-02', Description: description});
    await press(page, 'Technical', 'radio');
    await addPhotos(page, [await jpeg()]);
    await press(page, 'Send request');
    await expect(card(page, description)).toContainText('Submitted');
    expect(await requestsOf(mall)).toMatchObject([
      {unitCode: 'K-02', photoUrls: [expect.any(String)]},
    ]);
  },
);

journey(
  'staff work through their queue, and the tenant reopens what is not fixed',
  async ({server, openPhone}) => {
    const mall = await addMall(server);
    await addRequest(mall, {description, priority: 'urgent'});
    await addRequest(mall, {description: 'Xin kê bàn ngoài hành lang.'});
    const staff = await openPhone({as: mall.staff});
    const tenant = await openPhone({as: mall.tenantUser});
    await openRequests(tenant);

    await press(staff, 'Request queue');
    await card(staff, 'Xin kê bàn').click();
    await press(staff, 'Reject request');
    await fill(staff, {Reason: 'Đây là lối thoát hiểm.'});
    await press(staff.getByRole('dialog'), 'Reject request');
    await expect(latestStep(staff)).toContainText(
      'Reason: Đây là lối thoát hiểm.',
    );
    await expect(card(tenant, 'Xin kê bàn')).toContainText('Rejected');

    await staff.getByLabel('Back').click();
    await expect(card(staff, description)).toContainText('Urgent');
    await expect(card(staff, 'Xin kê bàn')).toBeHidden();
    await card(staff, description).click();
    await press(staff, 'Assign');
    await staff.getByRole('radio', {name: '(you)'}).click();
    await press(staff, 'Start work');
    await press(staff, 'Mark as resolved');
    await agree(staff, 'Mark as resolved');

    await card(tenant, description).click();
    await press(tenant, 'Reopen request');
    await fill(tenant, {Reason: 'Cửa lại kẹt.'});
    await press(tenant.getByRole('dialog'), 'Reopen request');
    await expect(latestStep(staff)).toContainText(/Reopened.*Cửa lại kẹt/);
    await press(tenant, 'Messages', 'tab');
    await fill(tenant, {Message: 'Nhờ anh qua sớm.'});
    await press(tenant, 'Send');

    await press(staff, 'Messages 1', 'tab');
    await expect(shown(staff, 'Nhờ anh qua sớm.')).toBeVisible();
    await press(staff, 'Details', 'tab');
    for (const step of ['Mark as resolved', 'Close request']) {
      await press(staff, step);
      await agree(staff, step);
    }
    await press(tenant, 'Details', 'tab');
    await expect(latestStep(tenant)).toContainText('Closed');
    await expect(card(tenant, 'Reopen request')).toBeHidden();
  },
);
