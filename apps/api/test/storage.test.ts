import { afterEach, describe, expect, test } from 'bun:test';
import { createFakeApi } from '@saju/records/fake';
import { signIn } from './support/api';
import { deleted, edited, minute, newClient, newGroup, newSession } from './support/samples';
import { serve } from './support/servers';
import { cleanUp, databaseOf, newStore, STORES } from './support/stores';

afterEach(cleanUp);

const client = newClient();
/** About 10,000 bytes each. */
const notes = (count) => Array.from({ length: count }, () => newSession(client, 'a'.repeat(9400)));
const full = (...indexes) => indexes.map((index) => ({ index, reason: 'storage_full' }));

describe.each(['the fake', ...STORES])('a limit of 100 kB on %s', (target) => {
  async function filledWith(count) {
    const api =
      target === 'the fake'
        ? createFakeApi({ storageBytes: 100_000 })
        : await serve({ ...(await newStore(target)), ACCOUNT_STORAGE_MB: '0.1' });
    const phone = await signIn(api);
    const held = notes(count);
    expect((await phone.push([client, ...held])).rejected).toEqual([]);
    return { api, phone, held };
  }

  test('refuses each change that would add to it, and takes the rest', async () => {
    const { api, phone, held } = await filledWith(10);
    const changes = [
      newGroup('가족'),
      edited(held[0], 1, { note: 'a'.repeat(9401) }),
      edited(held[1], 1, { note: 'b'.repeat(9400) }),
      edited(held[2], 1, { binnedAt: minute(1) }),
      held[3],
      deleted(newGroup('보낸 적 없음'), 1),
    ];
    expect((await phone.push(changes)).rejected).toEqual(full(0, 1));
    const stored = await phone.notes();
    expect(stored.map((note) => `${note[0]}${note.length}`)).toEqual([...Array(9).fill('a9400'), 'b9400']);
    expect((await (await signIn(api)).push(notes(1))).rejected).toEqual([]);
  });

  test('takes what it refused once deleting has made room', async () => {
    const { phone, held } = await filledWith(10);
    const waiting = notes(1);
    expect((await phone.push([...waiting, deleted(held[0], 1), deleted(held[1], 1)])).rejected).toEqual(full(0));
    expect((await phone.push(waiting)).rejected).toEqual([]);
    expect(await phone.notes()).toHaveLength(9);
  });

  test('far past the limit, deletes what it holds but stores no marker for what it never held', async () => {
    const { phone, held } = await filledWith(15);
    expect((await phone.push([deleted(newGroup('가족'), 1), deleted(held[0], 1)])).rejected).toEqual(full(0));
    expect(await phone.notes()).toHaveLength(14);
  });
});

test.each(STORES)(
  'a push of many steps names its rejections by place, and is counted exactly, on %s',
  async (store) => {
    const settings = await newStore(store);
    const phone = await signIn(await serve(settings));
    const sent = notes(150);
    const { rejected } = await phone.push(
      [...sent, edited(sent[0], 1, { note: '' }), deleted(sent[1], 1)].with(140, {}),
    );
    expect(rejected.map(({ index }) => index)).toEqual([140]);

    const db = await databaseOf(settings);
    const rows = await db.selectFrom('records').select('change').execute();
    expect(rows).toHaveLength(149);
    expect(await db.selectFrom('accounts').select('storedBytes').execute()).toEqual([
      { storedBytes: rows.reduce((sum, { change }) => sum + change.length, 0) },
    ]);
  },
);
