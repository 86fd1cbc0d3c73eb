import { beforeEach, expect, test } from 'bun:test';
import { pullResponseSchema } from '@saju/records';
import { outcome, signIn } from '../support/api';
import { deleted, edited, minute, newClient, newGroup, newMember, newSession } from '../support/samples';

const rowOf = ({ kind, record }) => ({ kind, record });

export function syncContract(api) {
  let phone, client;
  beforeEach(async () => {
    phone = await signIn(api);
    client = newClient({ ownerId: phone.practitioner.id });
  });
  const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

  test('every kind of record comes back as it was pushed', async () => {
    const owner = { ownerId: phone.practitioner.id };
    const session = edited(newSession(client, `포장이사 😀 "quoted" \\ ' %_ \ud800\n`), 1, owner);
    const group = edited(newGroup('가족'), 1, owner);
    const member = newMember(group.record.id, client.record.id);
    expect((await phone.push([client, session, group, member])).rejected).toEqual([]);
    const page = await phone.pullPage();
    expect(page.changes.map(rowOf)).toEqual([client, session, group, member].map(rowOf));
    expect(pullResponseSchema.parse(page)).toEqual(page);
  });

  test('a pull returns what follows its cursor, whatever the clocks of phone and server say', async () => {
    expect(await phone.pullPage()).toMatchObject({ changes: [], lastPulledAt: null, hasMore: false });
    await phone.push([client]);
    const { lastPulledAt } = await phone.pull();
    expect(await phone.pullPage(lastPulledAt)).toMatchObject({ changes: [], lastPulledAt });
    api.wait(-30);
    await phone.push([edited(newGroup('late'), -500_000, {})]);
    expect((await phone.pull(lastPulledAt)).changes).toMatchObject([{ record: { name: 'late' } }]);
  });

  test('since may be any ISO time, and nothing else', async () => {
    await phone.push([client]);
    for (const since of ['1900-01-01T00:00:00Z', '2020-01-01T09:00:00+09:00']) {
      expect((await phone.pull(since)).changes).toHaveLength(1);
    }
    await expect(phone.pull('yesterday')).rejects.toThrow('400 invalid_request');
  });

  test('pages stop at 1,000 records', async () => {
    const groups = many(1001, (index) => newGroup(String(index)));
    await phone.push(groups.slice(0, 1000));
    expect((await phone.pullPage()).hasMore).toBe(false);
    await phone.push(groups.slice(1000));
    expect((await phone.pullPage()).changes).toHaveLength(1000);
    expect((await phone.pull()).changes.map(({ record }) => record.name)).toEqual(many(1001, String));
  });

  test('pages of long notes stop at about 1 MB', async () => {
    await phone.push(many(30, () => newSession(client, '가'.repeat(20_000))));
    expect(await phone.pullPage()).toMatchObject({ hasMore: true, changes: { length: 16 } });
    expect(await phone.notes()).toHaveLength(30);
  });

  test('a push past 1,000 records or 2 MB is refused whole', async () => {
    await expect(phone.push(many(1001, () => newGroup('a')))).rejects.toThrow('400 invalid_request');
    await expect(phone.push(many(36, () => newSession(client, '가'.repeat(20_000))))).rejects.toThrow('413 too_large');
    expect((await phone.pull()).changes).toEqual([]);
  });

  test('a faulty record is rejected alone, with the field named and its text unquoted', async () => {
    const faulty = [
      newSession(client, 'secret'.repeat(4000)),
      newSession(client, 'secret\0'),
      { kind: 'secret' },
      null,
    ];
    const { rejected } = await phone.push([newSession(client, '😀'.repeat(20_000)), ...faulty]);
    expect(rejected.map(({ index }) => index)).toEqual([1, 2, 3, 4]);
    expect(rejected[0].reason).toBe('record.note: is longer than 20000 characters');
    expect(JSON.stringify(rejected)).not.toContain('secret');
    expect(await phone.notes()).toHaveLength(1);
  });

  test('a kind or field that the server does not know is stored as it came, within a size', async () => {
    const reminder = { kind: 'reminder', record: { ...newGroup('').record, text: '전화', every: [1, { day: 2 }] } };
    const named = edited(client, 1, { nickname: '하늘' });
    const huge = edited(newGroup('큰'), 1, { picture: 'x'.repeat(400_000) });
    expect((await phone.push([reminder, named, huge])).rejected).toEqual([
      { index: 2, reason: 'record: is too large' },
    ]);
    expect((await phone.pull()).changes.map(rowOf)).toEqual([reminder, named].map(rowOf));
  });

  test('a page can be asked to be smaller, and the first of several tells how many records there are', async () => {
    await phone.push(many(5, () => newSession(client, '가'.repeat(2000))));
    const { body } = await phone.send('GET', '/sync/pull', { query: { bytes: 15_000 } });
    expect(body).toMatchObject({ hasMore: true, total: 5, changes: { length: 2 } });
  });

  test('one record twice in a push ends as its later version', async () => {
    const first = newSession(client, 'first');
    await phone.push([first, first, edited(first, 1, { note: 'second' })]);
    expect(await phone.notes()).toEqual(['second']);
  });

  test('a deletion leaves ids and times alone, even when it is sent with its content', async () => {
    const session = newSession(client, 'private');
    await phone.push([client, session]);
    await phone.push([deleted(session, 1), deleted(client, 1)]);
    const marker = { ownerId: phone.practitioner.id, createdAt: minute(0), updatedAt: minute(1), deletedAt: minute(1) };
    expect((await phone.pull()).changes.map(({ record }) => record)).toEqual([
      { id: session.record.id, clientId: client.record.id, ...marker },
      { id: client.record.id, ...marker },
    ]);
  });

  test('a member who was removed can be added again', async () => {
    const member = newMember(crypto.randomUUID(), client.record.id);
    const removed = deleted(member, 1);
    await phone.push([member, removed]);
    await phone.push([edited(removed, 2, { deletedAt: null, relation: 'child' })]);
    expect((await phone.pull()).changes).toMatchObject([{ record: { relation: 'child', deletedAt: null } }]);
  });

  test('a free account may hold more than 30 clients', async () => {
    await phone.push(many(31, () => newClient()));
    expect((await phone.pull()).changes).toHaveLength(31);
  });

  test('a request of another epoch is refused, and told the current one', async () => {
    const { epoch } = await phone.push([]);
    const refusal = { status: 409, body: { error: { code: 'epoch_mismatch', epoch } } };
    expect(await phone.send('POST', '/sync/push', { body: { epoch: 'old', changes: [client] } })).toMatchObject(
      refusal,
    );
    expect(await phone.send('GET', '/sync/pull', { query: { epoch: 'old' } })).toMatchObject(refusal);
    expect(await outcome(phone.send('GET', '/sync/pull', { query: { epoch } }))).toBe('200');
    expect((await phone.pull()).changes).toEqual([]);
  });
}
