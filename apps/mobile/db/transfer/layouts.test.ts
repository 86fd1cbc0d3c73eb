import fc from 'fast-check';
import { localDate } from '@/lib/format';
import { all, importFile } from '@/test/importing';
import { openTestDatabase } from '@/test/records';
import { laidOut, LAYOUTS, practices } from '../../../../packages/intake/test/layouts';

const described = ({ name, gender, solarBirthDate, birthTime }, visits) =>
  [name, gender, solarBirthDate, birthTime, ...visits.map(({ date, note }) => `${date} ${note}`).sort()].join('|');

test.each(Object.keys(LAYOUTS))(
  'a practice kept with %s is that practice, imported once or twice',
  async (layout) => {
    const db = await openTestDatabase();
    const kept = [];
    const property = fc.asyncProperty(practices, async (generated) => {
      // One database takes every run's practice, each under names of its own.
      const people = generated.map((each) => ({ ...each, name: `${each.name}${kept.length}` }));
      kept.push(...people.map((each) => described(each, each.visits)));
      const bytes = laidOut(layout, people);
      for (let round = 0; round < 2; round++) {
        await importFile(db, bytes);
        const { clients, sessions } = await all(db);
        const visitsOf = ({ id }) =>
          sessions.filter(({ clientId }) => clientId === id).map(({ at, note }) => ({ date: localDate(at), note }));
        expect(clients.map((client) => described(client, visitsOf(client))).sort()).toEqual([...kept].sort());
      }
    });
    await fc.assert(property, { seed: 24, numRuns: 8, endOnFailure: true });
  },
  60_000,
);
