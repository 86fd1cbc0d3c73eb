import { beforeEach, expect, test } from 'bun:test';
import { NO_CLIENT, writtenOver } from '@saju/records';
import { signIn } from '../support/api';
import { deleted, edited, minute, newClient, newSession } from '../support/samples';

const BOTH_ORDERS = [
  ['in this order', (pushes) => pushes],
  ['in the other order', (pushes) => pushes.toReversed()],
];

/** Each test starts with a client and a session that two phones have both pulled. */
export function conflictContract(api) {
  let phone, client, session;
  beforeEach(async () => {
    phone = await signIn(api);
    const row = newClient();
    await phone.push([row, newSession(row, 'start')]);
    [client, session] = (await phone.pull()).changes;
  });

  async function pushEach(...pushes) {
    for (const changes of pushes) expect((await phone.push([changes].flat())).rejected).toEqual([]);
  }
  const stored = async (wanted) =>
    (await phone.pull()).changes.filter(({ kind }) => kind === wanted).map(({ record }) => record);
  const bare = ({ kind, record }) => ({ kind, record });

  /** A device's save at the given minute. `field` is the one that these columns make up. */
  function saved(change, by, at, columns, field = Object.keys(columns)[0]) {
    const stamp = writtenOver({ at: Date.parse(minute(at)), by }, [change.stamps[field] ?? change.stamps['*']]);
    return { ...edited(change, at, columns), stamps: { ...change.stamps, [field]: stamp } };
  }
  const deletedBy = (change, by, at) => ({
    ...bare(deleted(change, at)),
    life: { at: Date.parse(minute(at)), by, saw: change.stamps },
  });

  test.each(BOTH_ORDERS)('the newer edit wins and the older is kept as a copy, %s', async (_, order) => {
    await pushEach(...order([saved(session, 'b', 1, { note: 'older' }), saved(session, 'a', 2, { note: 'newer' })]));
    expect(await phone.notes()).toEqual(['newer', 'older*']);
  });

  test.each(BOTH_ORDERS)('the greater author breaks a tie, %s', async (_, order) => {
    await pushEach(...order(['a', 'b'].map((note) => saved(session, note, 1, { note }))));
    expect(await phone.notes()).toEqual(['a*', 'b']);
  });

  test.each(BOTH_ORDERS)('a losing phone number is kept as a rival, %s', async (_, order) => {
    await pushEach(...order([saved(client, 'a', 1, { phone: '1' }), saved(client, 'b', 2, { phone: '2' })]));
    expect([await stored('client'), await stored('rival')]).toMatchObject([
      [{ phone: '2' }],
      [{ lost: { phone: '1' } }],
    ]);
  });

  test('a phone number from release 2.0.0, which does not say what it replaced, leaves no rival', async () => {
    const first = saved(client, 'a', 1, { phone: '1' });
    const second = saved(first, 'b', 2, { phone: '2' });
    delete second.stamps.phone.seen;
    await pushEach(first, second);
    expect([await stored('client'), await stored('rival')]).toMatchObject([[{ phone: '2' }], []]);
  });

  test.each(BOTH_ORDERS)('an edit on top of another is no conflict, %s', async (_, order) => {
    const first = saved(session, 'a', 1, { note: 'first' });
    await pushEach(...order([first, saved(first, 'b', 2, { note: 'second' })]));
    expect(await phone.notes()).toEqual(['second']);
  });

  test('a repeat changes nothing, and leaves a deleted copy deleted', async () => {
    const edits = [saved(session, 'a', 2, { note: 'newer' }), saved(session, 'b', 1, { note: 'older' })];
    await pushEach(...edits);
    const copy = (await phone.pull()).changes.find(({ record }) => record.conflictCopy);
    await pushEach(deletedBy(copy, 'a', 50));
    const before = await phone.pull();
    await pushEach(...edits);
    expect([await phone.pull(), await phone.notes()]).toEqual([before, ['newer']]);
  });

  test.each(BOTH_ORDERS)('a deletion holds over a newer edit, whose text alone is kept, %s', async (_, order) => {
    await pushEach(...order([deletedBy(session, 'a', 1), saved(session, 'b', 5, { note: 'unseen' })]));
    expect((await stored('session')).filter(({ deletedAt }) => !deletedAt)).toMatchObject([
      { clientId: NO_CLIENT, formerClientId: client.record.id, topic: '', note: 'unseen' },
    ]);
  });

  test.each(BOTH_ORDERS)('a deletion holds over a phone number, and keeps nothing, %s', async (_, order) => {
    await pushEach(...order([deletedBy(client, 'a', 1), saved(client, 'b', 5, { phone: '1' })]));
    expect([await stored('client'), await stored('rival')]).toMatchObject([[{ deletedAt: minute(1) }], []]);
  });

  test.each(BOTH_ORDERS)('changes to different fields are both kept, %s', async (_, order) => {
    await pushEach(
      ...order([saved(client, 'a', 1, { birthTime: '14:30' }, 'birth'), saved(client, 'b', 2, { phone: '1' })]),
    );
    expect(await stored('client')).toMatchObject([
      { birthTime: '14:30', phone: '1', pillars: { hour: { stem: 8, branch: 6 } } },
    ]);
    expect((await phone.pull()).changes).toHaveLength(2);
  });

  test('a bare row changes the fields that it carries, and no others', async () => {
    const row = (at, fields) => bare(edited(client, at, fields));
    await pushEach(row(1, { standingNote: '메모', birthTime: '14:30' }));
    await phone.push([row(3, { phone: 'newer' }), row(2, { phone: 'older' })]);
    expect(await stored('client')).toMatchObject([{ phone: 'newer', birthTime: '10:00', standingNote: '메모' }]);
    expect((await phone.pull()).changes).toHaveLength(2);
  });

  test('a push of release 1.0.0, with edit ids and a cursor, is taken as bare rows', async () => {
    const row = (at, note) => ({ ...bare(edited(session, at, { note })), editIds: [note] });
    const body = { changes: [row(2, 'newer'), row(1, 'older')], lastPulledAt: minute(0) };
    expect((await phone.send('POST', '/sync/push', { body })).body.rejected).toEqual([]);
    expect(await phone.notes()).toEqual(['newer']);
  });

  test('a pulled row that is edited and sent back with its old stamps counts as an edit of it', async () => {
    const pulled = saved(session, 'a', 1, { note: 'pulled' });
    await pushEach(pulled, edited(pulled, 2, { note: 'edited' }));
    expect(await phone.notes()).toEqual(['edited']);
  });

  test.each([
    ['pulled', []],
    ['start', ['pulled*']],
  ])('a bare deletion whose row says %j leaves %j', async (note, notes) => {
    await pushEach(saved(session, 'a', 1, { note: 'pulled' }), bare(deleted(edited(session, 1, { note }), 5)));
    expect(await phone.notes()).toEqual(notes);
  });

  test.each(BOTH_ORDERS)('of a bare row and a deletion the newer wins, %s', async (_, order) => {
    await pushEach(...order([bare(deleted(client, 2)), bare(edited(client, 1, { name: 'older' }))]));
    expect(await stored('client')).toMatchObject([{ deletedAt: minute(2) }]);
    await pushEach(...order([bare(deleted(client, 3)), bare(edited(client, 5, { name: 'newer' }))]));
    expect(await stored('client')).toMatchObject([{ name: 'newer', deletedAt: null }]);
  });

  test('a stale phone that sends everything again revives nothing and copies nothing', async () => {
    await pushEach([deletedBy(client, 'a', 5), deletedBy(session, 'a', 5)]);
    const before = await phone.pull();
    await pushEach([client, session]);
    expect(await phone.pull()).toEqual(before);
  });
}
