import { placeById } from '@saju/engine';
import { readSpreadsheet } from '@saju/intake';
import fc from 'fast-check';
import { localDate } from '@/lib/format';
import { openTestDatabase } from '@/test/records';
import { laidOut, LAYOUTS, practices } from '../../../../packages/intake/test/layouts';
import { readPractice } from './export';
import { runImport } from './import';

const unpaced = () => {};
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
      for (const fileName of ['once', 'twice']) {
        const reading = await readSpreadsheet(bytes, { today: '2027-01-06' });
        expect(reading.problems).toEqual([]);
        await runImport(db, { fileName, reading, defaults: { place: placeById('seoul'), school: null } }, unpaced);
        const { clients, sessions } = await readPractice(db, unpaced);
        const visitsOf = ({ id }) =>
          sessions.filter(({ clientId }) => clientId === id).map(({ at, note }) => ({ date: localDate(at), note }));
        expect(clients.map((client) => described(client, visitsOf(client))).sort()).toEqual([...kept].sort());
      }
    });
    await fc.assert(property, { seed: 24, numRuns: 8, endOnFailure: true });
  },
  60_000,
);
