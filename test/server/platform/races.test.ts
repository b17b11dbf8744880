import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {expect, onTestFinished, test} from 'vitest';
import {draftLease, send} from '../../support/leases';
import {addCenter, addMall} from '../../support/records';
import {serverForFile} from '../../support/testServer';

const server = await serverForFile();
const mall = await addMall(server);
const {pool} = server.ctx;

/** Starts a call that runs into an open transaction, and hands back both. */
async function heldUpBy(statement, id, call) {
  const rival = await pool.connect();
  onTestFinished(() => rival.release(true));
  await rival.query('begin');
  await rival.query(statement, [id]);
  const answer = call().catch(error => error);
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(waiting)).rowCount).toBe(1);
  return {rival, answer};
}

test('a draft in a center that is being removed is not found', async () => {
  const center = await addCenter(server);
  const {rival, answer} = await heldUpBy(
    'delete from centers where id = $1',
    center.id,
    () => draftLease(server, {...mall, center, staff: mall.executive}),
  );
  await rival.query('commit');
  expect(await answer).toMatchObject({status: 404});
});

test('muting a topic keeps a language that was chosen at the same moment', async () => {
  const {rival, answer} = await heldUpBy(
    "update users set language = 'vi' where id = $1",
    mall.staff.id,
    () =>
      mall.staff.call(sessionEndpoints.setPreferences, {mutedTopics: ['fees']}),
  );
  await rival.query('commit');
  expect(await answer).toMatchObject({language: 'vi', mutedTopics: ['fees']});
});

test('a call that loses a deadlock is told to try again', async () => {
  const draft = await draftLease(server, mall);
  // Which side of a real deadlock loses depends on timing.
  await pool.query(`
    create function lose() returns trigger language plpgsql
      as 'begin raise deadlock_detected; end';
    create trigger lose before insert on signatures execute function lose()`);
  await expect(send(mall, draft)).rejects.toMatchObject({status: 503});
  await pool.query('drop function lose cascade');
  expect(await send(mall, draft)).toMatchObject({status: 'pending_signature'});
});
