// Importing a file as the screen does.
import { placeById } from '@saju/engine';
import { openSpreadsheet, readOpened } from '@saju/intake';
import { readPractice } from '@/db/transfer/export';
import { runImport } from '@/db/transfer/import';
import { planImport } from '@/db/transfer/plan';
import { recallChoices } from '@/db/transfer/remembered';

export const unpaced = () => {};

/** `file` is lines of CSV, or bytes. `say` gives the changes to its choices. */
export async function preview(db, file, say = () => ({})) {
  const bytes = new Uint8Array(Array.isArray(file) ? Buffer.from(file.join('\n')) : file);
  const recalled = await recallChoices(db, '명부.csv', await openSpreadsheet(bytes));
  const choices = { ...recalled, ...say(recalled) };
  const reading = await readOpened(choices.spreadsheet, { today: '2027-01-06', ...choices });
  return { choices, reading, plan: await planImport(db, reading, choices.samePerson, unpaced) };
}

/** `takes` picks the differences in which the file's value is taken. */
export async function importFile(db, file, { school = null, pace = unpaced, cap, say, takes = () => false } = {}) {
  const { choices, reading, plan } = await preview(db, file, say);
  expect(reading.problems).toEqual([]);
  const taken = new Set(plan.differences.filter(takes).map(({ key }) => key));
  await runImport(db, { choices, reading, defaults: { place: placeById('seoul'), school }, taken, cap }, pace);
  return plan;
}

export const all = (db) => readPractice(db, unpaced);
export const named = async (db, name) => (await all(db)).clients.find((client) => client.name === name);

/** Each client's name and notes. */
export async function logOf(db) {
  const { clients, sessions } = await all(db);
  return clients.map(({ id, name }) =>
    [name, ...sessions.filter(({ clientId }) => clientId === id).map(({ note }) => note)].join(' '),
  );
}
