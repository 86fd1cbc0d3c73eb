import { afterEach, describe, expect, test } from 'bun:test';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { outcome, phoneOf, post, signIn } from './support/api';
import { edited, newClient, newGroup, newSession } from './support/samples';
import { launch, serve } from './support/servers';
import { cleanUp, newFolder, newStore, STORES } from './support/stores';

afterEach(cleanUp);

const run = (settings, ...args) => launch(settings, args).ended;
const failure = (text) => ({ status: 1, output: expect.stringContaining(text) });
const pullIn = (phone, epoch) => outcome(phone.send('GET', '/sync/pull', { query: { epoch } }));

describe.each(STORES)('on %s', (store) => {
  async function populated() {
    const settings = { ...(await newStore(store)), CODE_RESEND_SECONDS: '0' };
    const api = await serve(settings);
    const phone = await signIn(api);
    const session = newSession(newClient(), 'backed up');
    const { epoch } = await phone.push([session, ...Array.from({ length: 450 }, () => newGroup('가족'))]);
    return { settings, api, phone, session, epoch, file: join(newFolder(), 'backup.db') };
  }

  test('a restore changes the epoch, and a phone then sends back what the backup lacks', async () => {
    const { settings, api, phone, session, epoch, file } = await populated();
    const leaver = await signIn(api);
    expect(await run(settings, 'backup', file)).toEqual({ status: 0, output: 'Accounts backed up: 2\n' });
    await phone.push([edited(session, 1, { note: 'edited since' }), newSession(newClient(), 'written since')]);
    const held = (await phone.pull()).changes;
    await leaver.send('DELETE', '/account');
    const newcomer = await signIn(api);

    expect(await run(settings, 'restore', file)).toEqual(failure('--replace'));
    expect(await run(settings, 'restore', file, '--replace')).toEqual({ status: 0, output: 'Accounts restored: 1\n' });

    expect(await pullIn(phone, epoch)).toBe('409 epoch_mismatch');
    expect(await phone.notes()).toEqual(['backed up']);
    await phone.push(held);
    expect(await phone.notes()).toEqual(['edited since', 'written since']);

    expect(await pullIn(leaver)).toBe('401 account_deleted');
    expect(await outcome(post(api, '/auth/refresh', { refreshToken: newcomer.refreshToken }))).toBe(
      '401 invalid_token',
    );
    expect((await signIn(api, newcomer.practitioner.email)).practitioner.id).toBe(newcomer.practitioner.id);
  });

  test.each(STORES)('a backup loads into an empty %s', async (target) => {
    const { settings, phone, epoch, file } = await populated();
    await run(settings, 'backup', file);
    const fresh = await newStore(target);
    await run(fresh, 'restore', file);
    const api = await serve(fresh);
    expect(await pullIn(phoneOf(api, phone))).toBe('401 invalid_token');
    const again = await signIn(api, phone.practitioner.email);
    expect(again.practitioner).toEqual(phone.practitioner);
    expect((await again.pull()).changes).toEqual((await phone.pull()).changes);
    expect(await pullIn(again, epoch)).toBe('409 epoch_mismatch');
  });

  test('new-epoch changes the epoch alone', async () => {
    const { settings, phone, epoch } = await populated();
    expect((await run(settings, 'new-epoch')).status).toBe(0);
    expect(await pullIn(phone, epoch)).toBe('409 epoch_mismatch');
    expect(await phone.notes()).toEqual(['backed up']);
  });
});

test('a mistaken command changes nothing', async () => {
  const [settings, folder] = [await newStore(), newFolder()];
  const file = join(folder, 'backup.db');
  expect(await run(settings, 'backup', file)).toEqual(failure('There is no database'));
  const phone = await signIn(await serve(settings));
  const { epoch } = await phone.push([newSession(newClient(), 'kept')]);
  await run(settings, 'backup', file);
  expect(await run(settings, 'backup', file)).toEqual(failure('exists already'));
  expect(await run(settings, 'bakcup', file)).toEqual(failure('Commands:'));

  const whole = readFileSync(file);
  for (const damaged of ['', 'not a database', whole.subarray(0, whole.length / 2)]) {
    writeFileSync(file, damaged);
    expect(await run(settings, 'restore', file, '--replace')).toEqual(failure('not a backup'));
  }
  expect(await pullIn(phone, epoch)).toBe('200');
  expect(await phone.notes()).toEqual(['kept']);
  expect(readdirSync(folder)).toEqual(['backup.db']);
});
