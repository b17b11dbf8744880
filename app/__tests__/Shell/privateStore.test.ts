import {openPrivateStore} from '../../Services/Session/privateStore';
import {openSavedAnswers} from '../../Services/Session/savedAnswers';
import {createMemoryDevice} from '../support/memoryDevice';

const aWorld = () => ({
  device: createMemoryDevice(),
  serverUrl: 'https://one.example',
});

test('an entry is encrypted, and opens only for its user on its server', async () => {
  const world = aWorld();
  const secret = {rent: 'Tiền thuê tháng một 🏬'};
  await (await openPrivateStore(world, 'a')).set('lease', secret);
  const read = async (...owner) =>
    (await openPrivateStore(...owner)).get('lease');

  const [stored] = world.device.storage.entries.values();
  expect(Buffer.from(stored, 'base64').includes('"rent"')).toBe(false);
  expect(await read(world, 'a')).toEqual(secret);
  expect(await read(world, 'b')).toBeUndefined();
  expect(
    await read({...world, serverUrl: 'https://two.example'}, 'a'),
  ).toBeUndefined();
});

test('the answer fetched longest ago makes room for the 301st', async () => {
  const store = await openPrivateStore(aWorld(), 'a');
  const answers = await openSavedAnswers(store);
  for (const page of [...Array(300).keys(), 0, 300]) {
    await answers.save({path: `/${page}`, data: page, savedAt: 1});
  }
  const reopened = await openSavedAnswers(store);
  const kept = await Promise.all(['/0', '/1', '/2', '/300'].map(reopened.get));
  expect(kept.map(answer => answer?.data)).toEqual([0, undefined, 2, 300]);
});
