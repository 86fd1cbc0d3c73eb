import fc from 'fast-check';
import { addClient, addSession, openTestDatabase, readAll } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { deleteSession, saveSession } from '../sessions/sessions';
import { startUpkeep } from '../connection/upkeep';
import { eraseStalePairs, findCandidates, updatePairIndex } from './pair-index';
import { searchSessions } from './sessions';

afterEach(eraseAllDatabases);

// Few letters, so that words often match. Each stands beside what it must be found as.
// prettier-ignore
const LETTERS = {
  이: '이', 사: '사', ['사'.normalize('NFD')]: '사', ㅋ: 'ㅋ', a: 'a', A: 'a', Ａ: 'a', É: 'é', 'e\u0301': 'é', ß: 'ss', s: 's',
  '😀': '😀', '%': '%', _: '_', '"': '"', '\\': '\\', '*': '*', ' ': ' ', '\n': ' ',
};
const letters = (maxLength) => fc.array(fc.constantFrom(...Object.keys(LETTERS)), { maxLength, size: 'max' });
const plain = (typed) => typed.map((letter) => LETTERS[letter]).join('');

const moves = fc.record({
  move: fc.constantFrom('add', 'add', 'add', 'edit', 'delete', 'purge', 'index', 'erase'),
  choice: fc.nat(),
  texts: fc.tuple(letters(4), letters(40), letters(6)),
  query: letters(4),
});

test('with the index in any state, search finds what the scan does, and what a plain reading does', async () => {
  let hits = 0;
  const property = fc.asyncProperty(fc.array(moves, { maxLength: 40, size: 'max' }), async (steps) => {
    const db = await openTestDatabase();
    const client = await addClient(db);
    const live = [];
    for (const { move, choice, texts, query } of steps) {
      const [topic, note, clientText] = texts.map((typed) => typed.join(''));
      const text = texts.map(plain).join(' ');
      const chosen = live[choice % live.length];
      if (move === 'add') live.unshift({ session: await addSession(db, client, { topic, note, clientText }), text });
      if (move === 'edit' && chosen) {
        await saveSession(db, { ...chosen.session, topic, note, clientText });
        chosen.text = text;
      }
      if (move === 'delete' && chosen) await deleteSession(db, live.splice(live.indexOf(chosen), 1)[0].session.id);
      if (move === 'purge') await db.exclusively((sql) => sql.run('DELETE FROM sessions WHERE deletedAt IS NOT NULL'));
      if (move === 'index') await updatePairIndex(db);
      if (move === 'erase') await eraseStalePairs(db);

      const words = [...new Set(plain(query).split(' '))];
      const matching = live.filter((entry) => words.every((word) => entry.text.includes(word)));
      const search = (hasPairIndex) => readAll((page) => searchSessions({ ...db, hasPairIndex }, query.join(''), page));
      const found = await search(true);
      expect(found).toEqual(await search(false));
      expect(found.map(({ id }) => id)).toEqual(
        [...words.join('')].length < 2 ? [] : matching.map(({ session }) => session.id),
      );
      for (const { match } of found) expect(match.end).toBeGreaterThan(match.start);
      hits += found.length;
    }
    await db.exclusively((sql) => sql.exec(`INSERT INTO pairs (pairs) VALUES ('integrity-check')`));
    eraseAllDatabases();
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
  expect(hits).toBeGreaterThan(200);
}, 60_000);

test('upkeep indexes sessions from before the index and after, and the index then narrows', async () => {
  jest.useFakeTimers();
  const storage = newStorage();
  let db = await openTestDatabase({ storage: { ...storage, hasFts5: false } });
  const client = await addClient(db);
  for (const note of ['포장이사', '직장']) await addSession(db, client, { note });
  await db.close();

  db = await openTestDatabase({ storage });
  const candidates = () => db.exclusively((sql) => findCandidates(sql, [{ word: '이사', clientIds: null }]));
  const stop = startUpkeep(db, '1.0.0');
  expect(await candidates()).toBe('[1,2]');
  await jest.advanceTimersByTimeAsync(2000);
  await addSession(db, client, { note: '결혼' });
  expect(await candidates()).toBe('[3,1]');
  await jest.advanceTimersByTimeAsync(2000);
  expect(await candidates()).toBe('[1]');
  stop();
  jest.useRealTimers();
});
