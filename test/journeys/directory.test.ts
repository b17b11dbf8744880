import {directoryEndpoints} from '@sanh/common/directory/endpoints';
import {addDays} from '@sanh/common/rules/dates';
import {formatDate} from '@sanh/common/rules/format';
import {addUser} from '../support/actors';
import {sampleCsvs} from '../support/directory';
import {expect, journey} from '../support/journey';
import {jpeg} from '../support/records';
import {
  addCenter,
  addFloor,
  addStore,
  asFiles,
  checkFiles,
  importFiles,
  open,
  saveSheet,
} from './steps/directory';
import {agree, fill, openFromHome, press, shown} from './steps/gestures';

journey(
  'staff build a directory by hand from an empty system',
  async ({server, openPhone}) => {
    const staff = await addUser(server, 'staff');
    const page = await openPhone({as: staff});
    const holiday = addDays(server.today(), 30);

    await press(page, 'Manage directory');
    await open(page, 'Names and search keywords');
    await open(page, 'Add category');
    await fill(page, {
      'Vietnamese name': 'Cà phê',
      'English name': 'Café',
      Code: 'cafe',
      'Vietnamese keywords': 'cf, bạc xỉu',
    });
    await saveSheet(page);

    await addCenter(page, {name: 'Sen Hồng Plaza'});
    await addFloor(page, 'L1', {
      name: 'plan.jpg',
      mimeType: 'image/jpeg',
      buffer: await jpeg(800, 800),
    });
    await addFloor(page, 'B1');
    await press(page, 'Add day');
    await fill(page, {Date: formatDate(holiday), 'Note for visitors': 'Tết'});
    await press(page, 'Closed all day', 'switch');
    await saveSheet(page);
    // The plan is drawn 328 points wide, so 82 points are a quarter of it.
    await addStore(page, {
      name: 'Cà phê Lá Me',
      floor: 'L1',
      unitCode: 'l1-05',
      categories: ['Café'],
      pin: {x: 82, y: -82},
    });

    const {centers, categories, stores} = await staff.call(
      directoryEndpoints.sync,
    );
    expect(categories).toMatchObject([{keywordsVi: ['cf', 'bạc xỉu']}]);
    expect(centers[0].floors).toMatchObject([
      {label: 'B1'},
      {label: 'L1', width: 800},
    ]);
    expect(centers[0].specialHours).toEqual([{date: holiday, note: 'Tết'}]);
    expect(stores).toMatchObject([
      {
        unitCode: 'L1-05',
        categoryIds: [categories[0].id],
        pinX: expect.closeTo(0.75, 2),
        pinY: expect.closeTo(0.25, 2),
      },
    ]);

    await open(page, 'Cà phê Lá Me');
    await fill(page, {'Store name': 'Lá Me'});
    await press(page, 'Delete store');
    await agree(page, 'Delete');
    await expect(shown(page, 'No stores yet')).toBeVisible();
  },
);

journey(
  'staff are shown the faulty row of a file, and import the corrected one',
  async ({server, openPhone}) => {
    const page = await openPhone({as: await addUser(server, 'staff')});
    const csvs = sampleCsvs();

    await openFromHome(page, 'Manage directory');
    await open(page, 'Import from files');
    await checkFiles(
      page,
      asFiles({
        ...csvs,
        'stores.csv': csvs['stores.csv'].replace('0.125', '12.5'),
      }),
    );
    await expect(shown(page, 'Row 2, column “pin_x”')).toBeVisible();
    await expect(shown(page, 'Must be at most 1.')).toBeVisible();

    await importFiles(page, asFiles(csvs));
    await open(page, 'Sen Hồng Plaza');
    await open(page, 'Stores and services');
    await expect(shown(page, 'Đồng Hồ Hoà Bình')).toBeVisible();
  },
);
