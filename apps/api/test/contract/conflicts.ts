import { beforeEach, expect, test } from 'bun:test';
import { seenOf } from '@saju/records';
import { signIn } from '../support/api';
import { deleted, edited, minute, newClient, newSession } from '../support/samples';

const BOTH_ORDERS = [
  ['in this order', (pushes) => pushes],
  ['in the other order', (pushes) => pushes.toReversed()],
];

/** Each test starts with a client and a session that two phones have both pulled, up to `cursor`. */
export function conflictContract(api) {
  let phone, client, session, cursor;
  beforeEach(async () => {
    phone = await signIn(api);
    client = newClient();
    session = newSession(client, 'start');
    await phone.push([client, session]);
    cursor = (await phone.pull()).lastPulledAt;
  });

  async function pushEach(...pushes) {
    for (const changes of pushes) await phone.push([changes].flat(), cursor);
  }
  const storedClient = async () => (await phone.pull()).changes.find(({ kind }) => kind === 'client').record;

  test.each(BOTH_ORDERS)('the newer edit wins and the older is kept as a copy, %s', async (_, order) => {
    await pushEach(...order([edited(session, 1, { note: 'older' }), edited(session, 2, { note: 'newer' })]));
    expect(await phone.notes()).toEqual(['newer', 'older*']);
  });

  test.each(BOTH_ORDERS)('the greater edit id breaks a tie, %s', async (_, order) => {
    await pushEach(...order(['a', 'b'].map((note) => ({ ...edited(session, 1, { note }), editIds: [note] }))));
    expect(await phone.notes()).toEqual(['a*', 'b']);
  });

  test.each([
    [{ topic: 'other' }, ['start', 'start*']],
    [{ clientText: 'other' }, ['start', 'start*']],
    [{ followUpDone: true }, ['start']],
  ])('a loser that differs by %j leaves %j', async (fields, notes) => {
    await pushEach(edited(session, 1, fields), edited(session, 2, {}));
    expect(await phone.notes()).toEqual(notes);
  });

  test('an edit of a pulled version, or of an own earlier save, is no conflict', async () => {
    const first = { ...edited(session, 1, { note: 'first' }), editIds: ['first'] };
    await pushEach(first, edited(first, 2, { note: 'second' }));
    expect(await phone.notes()).toEqual(['second']);
  });

  test('a push that arrives after its successor changes nothing', async () => {
    const first = edited(session, 1, { note: 'first' });
    await pushEach(edited(first, 2, { note: 'second' }), first);
    expect(await phone.notes()).toEqual(['second']);
  });

  test('a repeat after a lost response changes nothing', async () => {
    const edits = [edited(session, 2, { note: 'newer' }), edited(session, 1, { note: 'older' })];
    await pushEach(...edits);
    const before = await phone.pull();
    await pushEach(...edits);
    expect(await phone.pull()).toEqual(before);
  });

  test('a repeat whose edit id is forgotten makes no second copy, and leaves a deleted copy deleted', async () => {
    const older = edited(session, 1, { note: 'older' });
    let newer = edited(session, 2, { note: 'newer' });
    await pushEach(older, newer);
    const copy = (await phone.pull()).changes.find(({ record }) => record.conflictCopy);
    for (let save = 0; save < 25; save++) await pushEach((newer = edited(newer, 3 + save, {})));
    await pushEach(deleted(copy, 50), older);
    expect(await phone.notes()).toEqual(['newer']);
  });

  test('an older edit is kept, and its phone gets the winner, even if its cursor is past it', async () => {
    await pushEach(edited(session, -5, { note: 'slow clock' }));
    expect((await phone.pull(cursor)).changes).toMatchObject([
      { record: { note: 'slow clock', conflictCopy: true } },
      { record: { note: 'start' } },
    ]);
  });

  test.each(BOTH_ORDERS)('a later deletion leaves an unseen edit as a copy, %s', async (_, order) => {
    await pushEach(...order([deleted(session, 5), edited(session, 1, { note: 'unseen' })]));
    expect(await phone.notes()).toEqual(['unseen*']);
  });

  test.each(BOTH_ORDERS)('an edit that is newer than a deletion brings the record back, %s', async (_, order) => {
    await pushEach(...order([deleted(client, 1), edited(client, 5, { phone: '1' })]));
    expect(await storedClient()).toMatchObject({ name: '김하늘', phone: '1', deletedAt: null });
  });

  test.each(BOTH_ORDERS)('stamped changes to different fields are both kept, %s', async (_, order) => {
    const pulled = (await phone.pull()).changes.find(({ kind }) => kind === 'client');
    const change = (at, field, fields) => ({
      ...pulled,
      record: { ...pulled.record, ...fields, updatedAt: minute(at) },
      stamps: {
        ...pulled.stamps,
        [field]: { at: Date.parse(minute(at)), by: field, seen: seenOf([pulled.stamps['*']]) },
      },
    });
    await pushEach(...order([change(1, 'birth', { birthTime: '14:30' }), change(2, 'phone', { phone: '1' })]));
    expect(await storedClient()).toMatchObject({
      birthTime: '14:30',
      phone: '1',
      pillars: { hour: { stem: 8, branch: 6 } },
    });
    expect((await phone.pull()).changes).toHaveLength(2);
  });

  test('a row with no stamps or edit ids changes the fields that it carries, and no others', async () => {
    const row = (at, fields) => ({ kind: 'client', record: edited(client, at, fields).record });
    await pushEach(row(1, { standingNote: '메모', birthTime: '14:30' }));
    await phone.push([row(3, { phone: 'newer' }), row(2, { phone: 'older' })]);
    expect(await storedClient()).toMatchObject({ phone: 'newer', birthTime: '10:00', standingNote: '메모' });
    expect((await phone.pull()).changes).toHaveLength(2);
  });

  test('a pulled row that is edited and sent back with its old stamps counts as an edit of it', async () => {
    const pulled = (await phone.pull()).changes.find(({ kind }) => kind === 'session');
    await phone.push([{ ...pulled, record: { ...pulled.record, note: 'a', updatedAt: minute(1) } }]);
    expect(await phone.notes()).toEqual(['a']);
  });

  test('a client and its sessions can be deleted in any order within a push', async () => {
    await pushEach([deleted(client, 5), deleted(session, 5)]);
    expect((await storedClient()).deletedAt).toBe(minute(5));
  });

  test('an older edit of a deleted client does not bring it back', async () => {
    await pushEach([deleted(session, 5), deleted(client, 5)], edited(client, 1, { name: 'edited' }));
    expect((await storedClient()).deletedAt).toBe(minute(5));
  });

  test('a stale phone that sends everything again revives nothing and copies nothing', async () => {
    const stale = (await phone.pull()).changes;
    await pushEach([deleted(session, 5), deleted(client, 5)]);
    const before = await phone.pull();
    await phone.push(stale, null);
    expect(await phone.pull()).toEqual(before);
  });
}
