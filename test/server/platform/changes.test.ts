import {randomUUID} from 'node:crypto';
import {
  changesAfter,
  cursorAt,
  locateCursor,
  markChanged,
} from '@sanh/server/platform/changes';
import {transact} from '@sanh/server/platform/database/transaction';
import {expect, test} from 'vitest';
import {serverForFile} from '../../support/testServer';

const {ctx} = await serverForFile();

test('a reader that follows the feed misses none of 300 concurrent writes', async () => {
  const ids = Array.from({length: 300}, () => randomUUID());
  let {head: place} = await locateCursor(ctx, 'ledger');
  const seen = [];
  async function catchUp() {
    for (const {recordId, position} of await changesAfter(ctx, place, 1000)) {
      seen.push(recordId);
      place = {...place, position};
    }
  }

  const unwritten = [...ids];
  const writers = Array.from({length: 6}, async () => {
    for (let id; (id = unwritten.pop());) {
      await transact(ctx, async tx => markChanged(tx, 'invoice', [id, id]));
    }
  });
  while (unwritten.length > 0) await catchUp();
  await Promise.all(writers);
  await catchUp();

  expect(seen.sort()).toEqual(ids.sort());
});

test('a cursor from another epoch, or from the future, starts over', async () => {
  const {head} = await locateCursor(ctx, 'directory');
  const since = async place =>
    (await locateCursor(ctx, 'directory', cursorAt(place))).since;
  expect(await since(head)).toEqual(head);
  expect(await since({...head, epoch: randomUUID()})).toBeNull();
  expect(await since({...head, position: head.position + 1})).toBeNull();
});
