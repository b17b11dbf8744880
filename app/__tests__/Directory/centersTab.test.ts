import {MINUTE} from '@sanh/common/rules/dates';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  aCategory,
  aCenter,
  aStore,
  everyDay,
  serveDirectory,
} from '../support/directory';
import {aUser, createPhone, wait} from '../support/phone';

const hanoi = aCenter('Đông Đô');
const saigon = aCenter('Dung Sài Gòn', {
  lat: 10.776,
  lng: 106.7,
  specialHours: [
    {date: '2027-01-08', open: '09:00', close: '17:00', note: 'Kiểm kê'},
  ],
});
const dining = aCategory('Ẩm thực', 'Dining');
const cafe = aCategory('Cà phê', 'Coffee', {parentId: dining.id});
const toilets = aCategory('Nhà vệ sinh', 'Toilets');
const inCafe = {categoryIds: [cafe.id]};
const watches = aStore('Đồng Hồ Hoà Bình', hanoi, 'L1-02');
const records = [
  hanoi,
  saigon,
  dining,
  cafe,
  toilets,
  watches,
  aStore('Lá Me', hanoi, 'L1-01', inCafe),
  aStore('Lá Me', saigon, 'L2-09', inCafe),
  aStore('Sớm Mai', hanoi, 'L2-03', {
    ...inCafe,
    hours: everyDay('06:00', '18:05'),
  }),
  aStore('WC', hanoi, 'L2-20', {categoryIds: [toilets.id], isService: true}),
];

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await wait(100);
}

function type(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function openTab() {
  fireEvent.press(screen.getByLabelText(/^Centers/));
  await wait(100);
}

/** At 18:00 on Friday 8 January 2027, in the operator's zone. */
async function openCenters(directory = records, user = aUser('stakeholder')) {
  jest.setSystemTime(new Date('2027-01-08T18:00+07:00'));
  const phone = createPhone();
  const feed = serveDirectory(phone, directory);
  await phone.launchAs(user);
  await openTab();
  return {phone, feed};
}

function expectInOrder(elements, texts) {
  expect(elements).toHaveLength(texts.length);
  texts.forEach((text, at) =>
    expect(elements[at]).toHaveTextContent(text, {exact: false}),
  );
}

const results = () =>
  within(screen.getByLabelText('Results')).getAllByRole('button');
const centerCards = () => screen.getAllByRole('button', {name: /Tràng Tiền/});

test('what was typed without accents is marked on the accented name', async () => {
  await openCenters();
  type('hoa b');
  expectInOrder(results(), [
    /Đồng Hồ Hoà Bình.*Đông Đô.*Floor L1 · L1-02.*Open · until 22:00/,
  ]);
  expect(screen.getByText('Hoà B')).toBeOnTheScreen();
});

test('a chain is one row, which opens to its locations, nearest first when known', async () => {
  const {phone} = await openCenters();
  phone.device.locate = async () => ({
    outcome: 'granted',
    value: {lat: 21.034, lng: 105.853},
  });
  type('la me');
  expectInOrder(results(), ['2 locations']);

  await press(/Lá Me/);
  const locations = () => screen.getAllByRole('button', {name: /Floor L/});
  expectInOrder(locations(), [
    /Dung Sài Gòn.*L2-09.*Closed · opens 09:00 tomorrow/,
    /Đông Đô.*L1-01.*Open/,
  ]);
  await press('Nearest first', 'checkbox');
  expectInOrder(locations(), [/Đông Đô.*1 km/, /Dung Sài Gòn.*1,144 km/]);
});

test('a refused location is explained, and centers stay in Vietnamese order', async () => {
  await openCenters();
  await press('Nearest center');
  expect(
    screen.getByText(/not allowed to use your location/),
  ).toBeOnTheScreen();
  expectInOrder(centerCards(), ['Dung Sài Gòn', 'Đông Đô']);
});

test('the center is remembered, and other centers with a match are named', async () => {
  const {phone} = await openCenters();
  await press('All centers');
  await press(/Dung Sài Gòn/, 'radio');
  await phone.restart();
  await openTab();

  type('dong ho');
  expect(screen.getByText('Nothing found at Dung Sài Gòn')).toBeOnTheScreen();
  await press(/Đông Đô/);
  expectInOrder(results(), [watches.name]);

  await press('Cancel');
  type('la me');
  expectInOrder(results(), ['L2-09']);
});

test('filters combine, and “open now” follows a store’s own hours as time passes', async () => {
  await openCenters();
  await press('Dining', 'link');
  await press('Open now', 'checkbox');
  expectInOrder(results(), [/Lá Me.*Đông Đô/, /Sớm Mai.*until 18:05/]);
  await wait(6 * MINUTE);
  expectInOrder(results(), ['Lá Me']);

  await press('Clear filters');
  await press('All centers');
  await press(/Đông Đô/, 'radio');
  await press('Floor');
  await press(/L2/, 'radio');
  expectInOrder(results(), ['Sớm Mai', 'WC']);
  await press('Services', 'checkbox');
  expectInOrder(results(), ['WC']);
});

test('scrolling brings more results', async () => {
  const kiosks = Array.from({length: 40}, (_, at) =>
    aStore(`Quầy ${at}`, hanoi, `L1-${at}`),
  );
  await openCenters([hanoi, ...kiosks]);
  type('quay');
  const list = screen.getByLabelText('Results');
  expect(list.props.data.length).toBeLessThan(20);

  fireEvent(list, 'endReached');
  fireEvent(list, 'endReached');
  expect(list.props.data).toHaveLength(40);
});

test('a center shows its special hours, and only its own managers may edit it', async () => {
  const {phone} = await openCenters(
    records,
    aUser('staff', {centerIds: [hanoi.id]}),
  );
  await press(/Dung Sài Gòn/);
  expect(screen.getByText('09:00 – 17:00')).toBeOnTheScreen();
  expect(screen.getByText('Special hours today · Kiểm kê')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Edit center')).toBeNull();
  type('coffee');
  expectInOrder(results(), ['L2-09']);

  await phone.restart();
  await openTab();
  await press(/Đông Đô/);
  expect(screen.getByLabelText('Edit center')).toBeOnTheScreen();
});

test('a store shows its brand’s logo, description and hours', async () => {
  const branded = aStore('Lá Me', hanoi, 'L1-01', {
    ...inCafe,
    logoUrl: '/logo',
    description: 'Cà phê rang mộc',
    hours: everyDay('06:30', '21:00'),
  });
  await openCenters([hanoi, dining, cafe, branded]);
  type('la me');
  await press(/Lá Me/);
  await press('View details');

  expect(screen.getByRole('img', {name: 'Logo'})).toBeOnTheScreen();
  expect(screen.getByText('Cà phê rang mộc')).toBeOnTheScreen();
  expect(screen.getByText('Open · until 21:00')).toBeOnTheScreen();
});

test('a locked phone without a network still finds a store and opens it', async () => {
  const {phone} = await openCenters();
  await phone.setOffline(true);
  jest.setSystemTime(Date.now() + 31 * MINUTE);
  await phone.restart();
  await press(/directory/i);

  type('dong ho');
  await press(/Đồng Hồ/);
  await press('View details');
  expect(screen.getByText('Floor L1 · Unit L1-02')).toBeOnTheScreen();
});

test('damaged stores are reloaded when a screen needs them', async () => {
  const {phone, feed} = await openCenters();
  const {entries} = phone.device.storage;
  entries.forEach(
    (value, key) => value.includes(watches.id) && entries.delete(key),
  );

  type('dong ho');
  await press(/Đồng Hồ/);
  await wait(100);
  expect(feed.cursorsAsked).toEqual([undefined, undefined]);
  expect(screen.getByRole('button', {name: 'View details'})).toBeOnTheScreen();
});

test('the remembered center’s plans are fetched ahead, and replaced ones dropped', async () => {
  const withPlan = planImageUrl => ({
    ...hanoi,
    floors: [{...hanoi.floors[0], planImageUrl}],
  });
  const {phone, feed} = await openCenters([withPlan('/old-plan')]);
  const kept = () =>
    [...phone.device.storage.entries.keys()].filter(key =>
      key.endsWith('-plan'),
    );
  expect(kept()).toEqual([]);
  await press('All centers');
  await press(/Đông Đô/, 'radio');
  expect(kept()).toEqual([expect.stringContaining('/old-plan')]);

  await phone.setOffline(true);
  feed.put(withPlan('/new-plan'));
  await phone.setOffline(false);
  await wait(100);
  expect(kept()).toEqual([expect.stringContaining('/new-plan')]);
});

test('a first sync that fails can be retried', async () => {
  const phone = createPhone();
  await phone.launchAs(aUser('stakeholder'));
  await openTab();
  expect(screen.getByText('Could not load this')).toBeOnTheScreen();

  serveDirectory(phone, []);
  await press('Retry');
  expect(screen.getByText('No centers yet')).toBeOnTheScreen();
});
