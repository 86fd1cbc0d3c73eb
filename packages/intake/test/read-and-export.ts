import { placeById } from '@saju/engine';
import { clientContent, clientIdOf, readSpreadsheet, sessionContent, sessionIdOf, writeBackup } from '../src';

const OPTIONS = { today: '2027-01-06' };
const ACCOUNT = '00000000-0000-4000-8000-000000000000';
const createdAt = '2027-01-06T00:00:00.000Z';

function recordsOf({ clients }) {
  const defaults = { place: placeById('seoul'), school: null };
  const records = { clients: [], sessions: [], groups: [], members: [], phrases: [] };
  for (const client of clients) {
    const id = clientIdOf(ACCOUNT, client);
    records.clients.push({ ...clientContent(client, id, defaults), createdAt });
    for (const visit of client.sessions)
      records.sessions.push({ ...sessionContent(visit, sessionIdOf(id, visit), id), createdAt });
  }
  return records;
}

/** For each file: its problem rows, its records, and the same after an export. */
export async function readAndExport(files) {
  const results = [];
  for (const bytes of files) {
    const reading = await readSpreadsheet(Uint8Array.from(bytes), OPTIONS);
    const records = recordsOf(reading);
    const again = recordsOf(await readSpreadsheet(await writeBackup(records, 'ko'), OPTIONS));
    results.push({ problems: reading.problems.map(({ row }) => row), records, again });
  }
  return JSON.stringify(results);
}
