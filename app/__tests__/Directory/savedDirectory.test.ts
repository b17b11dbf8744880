import fc from 'fast-check';
import {search} from '../../Search';
import {openDirectoryServices} from '../../Services/Directory/directoryServices';
import {aCenter, aStore, createDirectoryFeed} from '../support/directory';
import {createMemoryDevice} from '../support/memoryDevice';

const centers = ['Sen', 'Đông', 'Áo'].map(name => aCenter(name));
const [sen, dong] = centers;
const watches = aStore('Đồng Hồ Hoà Bình', sen, 'L1-01');
const tea = aStore('Trà Sữa Mây', dong, 'L2-07');

async function open(storage, serverUrl = 'https://sanh.example') {
  const {directory} = openDirectoryServices({device: {storage}, serverUrl});
  await directory.opened;
  return directory;
}

async function syncedPhone(records = [...centers, watches, tea]) {
  const {storage} = createMemoryDevice();
  const feed = createDirectoryFeed(records);
  const directory = await open(storage);
  await directory.sync(feed.fetchDelta);
  return {storage, feed, directory};
}

function found(directory, query = '') {
  const {index} = directory.current.get();
  return search(index, query, Infinity).hits.map(hit => hit.name);
}

async function contentOf(directory) {
  const {outline, manifest} = directory.current.get();
  const stores = await Promise.all(
    outline.centers.map(({id}) => directory.storesOf(id)),
  );
  return {cursor: manifest.cursor, outline, stores, names: found(directory)};
}

function keyHolding({entries}, text) {
  return [...entries].find(([, value]) => value.includes(text))[0];
}

function damage(storage, text, spoil) {
  const key = keyHolding(storage, text);
  storage.entries.set(key, spoil(storage.entries.get(key)));
}

/** Storage as the app leaves it when killed after that many writes. */
function killedAfter(storage, writes) {
  const mortal =
    write =>
    async (...values) => {
      if (writes-- <= 0) throw new Error('Killed');
      await write(...values);
    };
  return {...storage, set: mortal(storage.set), remove: mortal(storage.remove)};
}

describe('opening', () => {
  test('answers from the saved index, reading no store and writing nothing', async () => {
    const {storage} = await syncedPhone();
    const get = jest.spyOn(storage, 'get');
    const set = jest.spyOn(storage, 'set');
    const directory = await open(storage);

    expect(found(directory, 'dong ho')).toEqual([watches.name]);
    expect(get).not.toHaveBeenCalledWith(keyHolding(storage, watches.id));
    expect(set).not.toHaveBeenCalled();
    expect(await directory.storesOf(sen.id)).toEqual([watches]);
  });

  test('lists centers as An, Áo, Ăn, Âu, Dung, Đông', async () => {
    const names = ['An', 'Áo', 'Ăn', 'Âu', 'Dung', 'Đông'];
    const {storage} = await syncedPhone(
      names.toReversed().map(name => aCenter(name)),
    );
    const {outline} = (await open(storage)).current.get();
    expect(outline.centers.map(({name}) => name)).toEqual(names);
  });

  test('keeps each server’s copy apart', async () => {
    const {storage} = await syncedPhone();
    const other = await open(storage, 'https://sanh.example/other');
    expect(other.current.get()).toBeUndefined();

    await other.sync(createDirectoryFeed([dong, tea]).fetchDelta);
    expect(found(await open(storage))).toEqual([watches.name, tea.name]);
  });

  test.each([
    ['cut short', saved => saved.slice(0, -5)],
    ['changed in one letter', saved => saved.replace('Mây', 'Máy')],
    ['of another version', saved => saved.replace(/\d+/, '0')],
  ])('rebuilds an index that is %s, without the server', async (_, spoil) => {
    const {storage} = await syncedPhone();
    const intact = storage.entries.get(keyHolding(storage, 'sanh-index'));
    damage(storage, 'sanh-index', spoil);

    expect(found(await open(storage))).toEqual([watches.name, tea.name]);
    expect(storage.entries.get(keyHolding(storage, 'sanh-index'))).toBe(intact);
  });

  test.each([
    [
      'a manifest of another version',
      'sanh-directory',
      saved => saved.replace(/\d+/, '0'),
    ],
    ['a manifest cut short', 'sanh-directory', saved => saved.slice(0, -9)],
    [
      'damaged centers',
      'Tràng Tiền',
      saved => saved.replace('floors', 'flours'),
    ],
  ])('starts over from %s', async (_, text, spoil) => {
    const {storage, feed} = await syncedPhone();
    const entryCount = storage.entries.size;
    damage(storage, text, spoil);
    const directory = await open(storage);
    expect(directory.current.get()).toBeUndefined();

    await directory.sync(feed.fetchDelta);
    expect(found(await open(storage))).toEqual([watches.name, tea.name]);
    expect(storage.entries.size).toBe(entryCount);
  });
});

describe('damaged stores', () => {
  const misspell = saved => saved.replace('Mây', 'Máy');

  test('found on reading leave search working, and are reloaded whole', async () => {
    const {storage, feed, directory} = await syncedPhone();
    damage(storage, tea.id, misspell);
    expect(await directory.storesOf(dong.id)).toBeUndefined();
    expect(found(directory, 'tra sua')).toEqual([tea.name]);

    await directory.sync(feed.fetchDelta);
    expect(feed.cursorsAsked).toEqual([undefined, undefined]);
    expect(await directory.storesOf(dong.id)).toEqual([tea]);
    expect(directory.status.get().damaged).toBe(false);
  });

  test('found while applying a delta are reloaded whole', async () => {
    const {storage, feed, directory} = await syncedPhone();
    damage(storage, tea.id, misspell);
    feed.remove(watches);
    await directory.sync(feed.fetchDelta);

    expect(feed.cursorsAsked).toEqual([undefined, '0', undefined]);
    expect(found(directory)).toEqual([tea.name]);
  });
});

describe('syncing', () => {
  test('writes nothing when nothing changed', async () => {
    const {storage, feed, directory} = await syncedPhone();
    const before = directory.current.get();
    const set = jest.spyOn(storage, 'set');
    await directory.sync(feed.fetchDelta);

    expect(set).not.toHaveBeenCalled();
    expect(directory.current.get()).toBe(before);
  });

  test('a moved pin rewrites its center’s stores and the manifest alone', async () => {
    const {storage, feed, directory} = await syncedPhone();
    const entryCount = storage.entries.size;
    const set = jest.spyOn(storage, 'set');
    feed.put({...tea, pinX: 0.9});
    await directory.sync(feed.fetchDelta);

    expect(set.mock.calls.map(([key]) => key)).toEqual([
      keyHolding(storage, tea.id),
      keyHolding(storage, 'sanh-directory'),
    ]);
    expect(storage.entries.size).toBe(entryCount);
  });

  test('events during a sync share one more, and the old index answers meanwhile', async () => {
    const {feed, directory} = await syncedPhone();
    let followUps;
    feed.remove(watches);
    await directory.sync(async cursor => {
      const delta = await feed.fetchDelta(cursor);
      feed.put({...tea, name: 'Trà Sữa Gió'});
      followUps = [1, 2, 3].map(() => directory.sync(feed.fetchDelta));
      return delta;
    });
    expect(found(directory)).toEqual([tea.name]);
    expect(directory.status.get().busy).toBe(true);

    await Promise.all(followUps);
    expect(feed.cursorsAsked).toEqual([undefined, '0', '1']);
    expect(found(directory)).toEqual(['Trà Sữa Gió']);
    expect(directory.status.get().busy).toBe(false);
  });

  test('a full disk loses nothing, and the next sync saves the copy', async () => {
    const {storage, feed, directory} = await syncedPhone();
    const before = new Map(storage.entries);
    const renamed = {...tea, name: 'Trà Sữa Gió'};
    const write = storage.set;
    jest
      .spyOn(storage, 'set')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('Disk full'));
    feed.put(renamed);
    await directory.sync(feed.fetchDelta);

    expect(directory.status.get().unsaved).toBe(true);
    expect(await directory.storesOf(dong.id)).toEqual([renamed]);
    expect(storage.entries).toEqual(before);

    await directory.sync(feed.fetchDelta);
    expect(directory.status.get().unsaved).toBe(false);
    expect(await (await open(storage)).storesOf(dong.id)).toEqual([renamed]);
  });

  test('a large center is saved in entries under 1 MB that survive UTF-8', async () => {
    const stores = Array.from({length: 1500}, (_, at) =>
      aStore(`Quầy ${at}`, sen, `L1-${at}`, {
        description: `${'ệ'.repeat(at % 7)}${'🧋'.repeat(700)}`,
      }),
    );
    const {storage} = await syncedPhone([sen, ...stores]);
    for (const [key, value] of storage.entries) {
      const bytes = Buffer.from(value);
      expect(bytes.length).toBeLessThan(1_000_000);
      storage.entries.set(key, bytes.toString());
    }
    expect(await (await open(storage)).storesOf(sen.id)).toEqual(stores);
  });
});

test('a kill at any write leaves the old copy or the new one, and no litter after a sync', async () => {
  const edit = fc.record({
    slot: fc.nat(5),
    center: fc.constantFrom(...centers),
    name: fc.option(fc.constantFrom('Phở 73', 'Giày Việt', 'H&M'), {freq: 3}),
  });
  const edits = fc.array(edit, {minLength: 1, maxLength: 6});

  function apply(feed, {slot, center, name}) {
    const store = aStore(name, center, `L1-${slot}`, {id: `store ${slot}`});
    if (name) feed.put(store);
    else feed.remove(store);
    if (slot === 0) feed.put({...center, address: `Phố ${name}`});
  }

  await fc.assert(
    fc.asyncProperty(
      edits,
      edits,
      fc.boolean(),
      async (earlier, later, whole) => {
        const {storage, feed, directory} = await syncedPhone();
        earlier.forEach(change => apply(feed, change));
        await directory.sync(feed.fetchDelta);
        const saved = new Map(storage.entries);
        const before = await contentOf(directory);

        later.forEach(change => apply(feed, change));
        const fetchDelta = cursor =>
          feed.fetchDelta(whole ? undefined : cursor);
        const writes = ['set', 'remove'].map(name => jest.spyOn(storage, name));
        await directory.sync(fetchDelta);
        const after = await contentOf(directory);
        const [sets, removals] = writes.map(spy => spy.mock.calls.length);

        for (let done = 0; done < sets + removals; done++) {
          const disk = createMemoryDevice().storage;
          saved.forEach((value, key) => disk.entries.set(key, value));
          await (await open(killedAfter(disk, done))).sync(fetchDelta);

          const restarted = await open(disk);
          expect(await contentOf(restarted)).toEqual(
            done < sets ? before : after,
          );
          await restarted.sync(fetchDelta);
          expect(await contentOf(await open(disk))).toEqual(after);
          expect(disk.entries.size).toBe(storage.entries.size);
        }
      },
    ),
    {seed: 2027, numRuns: 12},
  );
});
