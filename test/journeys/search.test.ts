import {
  floorEndpoints,
  storeEndpoints,
} from '@sanh/common/directory/editingEndpoints';
import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {importDirectory} from '@sanh/server/directory/import/importDirectory';
import {addUser} from '../support/actors';
import {sampleCsvs} from '../support/directory';
import {expect, journey, setSwitches} from '../support/journey';
import {jpeg} from '../support/records';
import {asFiles, importFiles, open} from './steps/directory';
import {press, restart, shown} from './steps/gestures';

const files = asFiles(sampleCsvs());

const openCenters = page => page.getByRole('tab', {name: 'Centers'}).click();
const results = page => page.getByLabel('Results').getByRole('button');
const type = (page, text) => page.getByRole('searchbox').fill(text);
const pin = (page, name) => page.getByRole('button', {name, exact: true});

journey(
  'an imported store is found, shown on its pin, and found again after an offline restart',
  async ({server, openPhone}) => {
    const page = await openPhone({as: await addUser(server, 'executive')});
    await importFiles(page, files);
    await restart(page);
    await openCenters(page);

    await page.getByRole('searchbox').pressSequentially('dong ho hoa binh');
    await expect(results(page)).toHaveText([
      /Đồng Hồ Hoà Bình.*Sen Hồng Plaza.*Floor L1 · L1-02/,
    ]);
    await type(page, 'wc');
    await expect(results(page)).toHaveText([/Nhà vệ sinh/]);
    await type(page, 'coffee');
    await open(page, 'Cà phê Lá Me');

    await expect(pin(page, 'Cà phê Lá Me')).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await pin(page, 'Cà phê Lá Me').click();
    await expect(
      page.getByRole('heading', {name: 'Cà phê Lá Me'}),
    ).toBeVisible();
    await expect(shown(page, 'Floor L1 · Unit L1-01')).toBeVisible();

    await setSwitches(page, {offline: true});
    await restart(page);
    await openCenters(page);
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await press(page, 'coffee', 'link');
    await expect(results(page)).toHaveText([/Cà phê Lá Me/]);

    await type(page, 'ddoongf hoof');
    await expect(shown(page, 'Showing results for đồng hồ')).toBeVisible();
    await open(page, 'Đồng Hồ Hoà Bình');
    await expect(shown(page, 'Not marked on the plan yet')).toBeVisible();
  },
);

journey(
  'edits reach an open phone by themselves, and a plan once seen is there offline',
  async ({server, openPhone}) => {
    await importDirectory(
      server.ctx,
      files.map(({name, buffer}) => ({name, bytes: buffer})),
    );
    const executive = await addUser(server, 'executive');
    const {stores} = await executive.call(directoryEndpoints.sync);
    const cafe = stores.find(({unitCode}) => unitCode === 'L1-01');
    const page = await openPhone({as: await addUser(server, 'stakeholder')});
    await openCenters(page);
    await type(page, 'ca phe');
    await expect(results(page)).toHaveText([/Cà phê Lá Me/]);

    const {url} = await executive.upload('plan', await jpeg(800, 600));
    await executive.call(floorEndpoints.update, {
      id: cafe.floorId,
      planImageUrl: url,
    });
    await executive.call(storeEndpoints.update, {
      id: cafe.id,
      name: 'Cà phê Gió Bấc',
    });
    await expect(results(page)).toHaveText([/Cà phê Gió Bấc/]);
    await open(page, 'Cà phê Gió Bấc');
    const image = page.getByRole('group', {name: 'Floor plan'}).locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', 800);

    await setSwitches(page, {offline: true});
    await restart(page);
    await openCenters(page);
    await open(page, 'Sen Hồng Plaza');
    await open(page, 'Floor L1');
    await expect(image).toHaveJSProperty('naturalWidth', 800);
    await expect(pin(page, 'Cà phê Gió Bấc')).toBeVisible();
  },
);
