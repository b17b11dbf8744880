import {expect} from '../../support/journey';
import {fill, openFromHome, pick, pickSeveral, press, shown} from './gestures';

/** Presses a card or row by the start of its text. */
export const open = (page, text) =>
  page.getByRole('button', {name: text}).first().click();

export async function saveSheet(page) {
  await press(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** `file` is a path, or `{name, mimeType, buffer}`. */
async function chooseFile(page, button, file) {
  const chooser = page.waitForEvent('filechooser');
  const upload = page.waitForResponse(/\/uploads\//);
  await press(page, button);
  await (await chooser).setFiles(file);
  await upload;
}

/** From any screen. Ends on the center's page, open daily from 09:00 to 22:00. */
export async function addCenter(page, {name, code = 'HN01'}) {
  await openFromHome(page, 'Manage directory');
  await open(page, 'Add center');
  await press(page, 'Same every day', 'radio');
  await fill(page, {
    'Center name': name,
    Code: code,
    Address: '18 Lý Thường Kiệt, Hà Nội',
    Latitude: '21,0226',
    Longitude: '105.8541',
    'Every day, Opens': '9h',
    'Every day, Closes': '22',
  });
  await press(page, 'Save');
  await expect(shown(page, '09:00 – 22:00')).toBeVisible();
}

/** From a center's page. */
export async function addFloor(page, label, planImage) {
  await press(page, 'Add floor');
  await fill(page, {'Floor name': label});
  if (planImage) await chooseFile(page, 'Choose image', planImage);
  await saveSheet(page);
  await expect(shown(page, label)).toBeVisible();
}

/** From the store form: taps this many points from the middle of the plan. */
export async function placePin(page, {x, y}) {
  await press(page, 'Pin on the plan');
  const plan = page.getByRole('group', {name: 'Floor plan'});
  const {width, height} = await plan.boundingBox();
  await plan.click({position: {x: width / 2 + x, y: height / 2 + y}});
  await expect(page.getByRole('button', {name: 'Remove pin'})).toBeEnabled();
  await press(page, 'Done');
}

/** From a center's page. Ends on its list of stores. */
export async function addStore(page, {name, floor, unitCode, categories, pin}) {
  await open(page, 'Stores and services');
  await open(page, 'Add store');
  await fill(page, {'Store name': name, 'Unit code': unitCode});
  await pick(page, 'Floor', floor);
  if (categories) await pickSeveral(page, 'Categories', categories);
  if (pin) await placePin(page, pin);
  await press(page, 'Save');
  await expect(page.getByRole('button', {name})).toBeVisible();
}

export const asFiles = csvs =>
  Object.entries(csvs).map(([name, text]) => ({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  }));

/** From the screen that lists an import's files. */
export async function checkFiles(page, files) {
  for (const file of files) await chooseFile(page, 'Add a file', file);
  await press(page, 'Check files');
}

/** From any screen. Ends on the list of centers to manage. */
export async function importFiles(page, files) {
  await openFromHome(page, 'Manage directory');
  await open(page, 'Import from files');
  await checkFiles(page, files);
  await press(page, 'Import now');
  await press(page, 'Done');
}
