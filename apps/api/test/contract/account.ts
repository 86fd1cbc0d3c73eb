import { expect, test } from 'bun:test';
import { outcome, post, signIn } from '../support/api';
import { deleted, edited, minute, newClient, newSession } from '../support/samples';

export function accountContract(api) {
  test('a patch changes the fields that it names, and never the id or email', async () => {
    const phone = await signIn(api);
    const patch = (body) => phone.send('PATCH', '/account', { body });
    const displayName = `청운'; drop table accounts; --`;
    await patch({ displayName, plan: 'pro', planExpiresAt: minute(5) });
    await patch({ sortPref: 'birth', id: crypto.randomUUID(), email: 'other@example.com' });
    const expected = { ...phone.practitioner, displayName, plan: 'pro', planExpiresAt: minute(5), sortPref: 'birth' };
    expect((await patch({})).body).toEqual(expected);
    expect((await phone.send('GET', '/account')).body).toEqual(expected);
  });

  test("a subscription's end never moves back, though the rest of such a patch is taken", async () => {
    const phone = await signIn(api);
    const patch = async (body) => (await phone.send('PATCH', '/account', { body })).body;
    const running = { plan: 'pro', planExpiresAt: minute(9) };
    await patch(running);
    const stale = { plan: 'free', planExpiresAt: minute(5), sortPref: 'birth' };
    expect(await patch(stale)).toMatchObject({ ...running, sortPref: 'birth' });
    expect(await patch({ planExpiresAt: null })).toMatchObject(running);
    expect(await patch({ ...running, plan: 'free' })).toMatchObject({ plan: 'free' });
    expect(await patch({ plan: 'pro', planExpiresAt: minute(20) })).toMatchObject({
      plan: 'pro',
      planExpiresAt: minute(20),
    });
  });

  test('the contact line and the default school are kept until they are named again', async () => {
    const phone = await signIn(api);
    const patch = async (body) => (await phone.send('PATCH', '/account', { body })).body;
    expect(phone.practitioner).toMatchObject({ contactLine: '', defaultSchool: null });
    const settings = {
      contactLine: '010-1234-5678 · 종로구',
      defaultSchool: { correction: 'flat30', ratHour: 'sameDay', startingAge: 'wholeDays' },
    };
    await patch(settings);
    expect(await patch({ sortPref: 'birth' })).toMatchObject(settings);
    expect(await patch({ defaultSchool: null })).toMatchObject({ ...settings, defaultSchool: null });
  });

  test.each([
    { sortPref: 'age' },
    { defaultSchool: { correction: 'clock' } },
    { contactLine: 'a'.repeat(81) },
    { displayName: 'a'.repeat(41) },
    { displayName: 'a\0' },
    { defaultPlaceId: 'a\0' },
  ])('the patch %j is refused', async (body) => {
    expect(await outcome((await signIn(api)).send('PATCH', '/account', { body }))).toBe('400 invalid_request');
  });

  test('deleting ends every token, and the same email then starts an empty account with a new id', async () => {
    const [phone, neighbour] = [await signIn(api), await signIn(api)];
    for (const owner of [phone, neighbour]) await owner.push([newSession(newClient(), 'note')]);
    expect(await outcome(phone.send('DELETE', '/account'))).toBe('200');
    api.wait(60);
    const again = await signIn(api, phone.practitioner.email);

    expect(await outcome(phone.send('GET', '/sync/pull'))).toBe('401 account_deleted');
    expect(await outcome(post(api, '/auth/refresh', { refreshToken: phone.refreshToken }))).toBe('401 account_deleted');
    expect(again.practitioner.id).not.toBe(phone.practitioner.id);
    expect((await again.pull()).changes).toEqual([]);
    expect(await neighbour.notes()).toEqual(['note']);
  });

  test('a request that names another account is refused', async () => {
    const [phone, other] = [await signIn(api), await signIn(api)];
    const naming = ({ practitioner }) => ({ headers: { 'x-account-id': practitioner.id } });
    expect(await outcome(phone.send('DELETE', '/account', naming(other)))).toBe('403 account_mismatch');
    expect(await outcome(phone.send('GET', '/account', naming(phone)))).toBe('200');
  });

  test("an account cannot touch another's rows, whatever ids and owner it sends", async () => {
    const [owner, other] = [await signIn(api), await signIn(api)];
    const client = newClient({ ownerId: owner.practitioner.id });
    const session = edited(newSession(client, 'mine'), 1, { ownerId: owner.practitioner.id });
    await owner.push([client, session]);
    const before = await owner.pull();

    await other.push([deleted(client, 9)]);
    expect((await other.pull()).changes).toMatchObject([{ record: { deletedAt: minute(9) } }]);
    await other.push([edited(session, 9, { note: 'theirs' })]);

    expect(await owner.pull()).toEqual(before);
    expect(await other.notes()).toEqual(['theirs']);
    expect(JSON.stringify(await other.pull())).not.toContain(owner.practitioner.id);
  });

  test('holidays need no token, and a year without data has none', async () => {
    const holidays = (year) => api.handle({ method: 'GET', path: '/holidays', query: { year } });
    expect((await holidays(2025)).body.holidays).toContainEqual({
      date: '2025-05-05',
      names: ['어린이날', '부처님 오신 날'],
    });
    expect((await holidays(1950)).body).toEqual({ holidays: [] });
    expect(await outcome(holidays('soon'))).toBe('400 invalid_request');
  });

  test('the health route answers, and an unknown one is not found', async () => {
    expect(await outcome(api.handle({ method: 'GET', path: '/health' }))).toBe('200');
    expect(await outcome(api.handle({ method: 'GET', path: '/clients' }))).toBe('404 not_found');
  });
}
