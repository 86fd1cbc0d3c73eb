import { withFreshChart } from '@saju/records';
import type { Database, Transaction } from '../connection/database';
import { readState, writeState } from '../connection/state';
import { readRecords, writeRecords } from '../writing/tables';

const SLICE = 200;

async function refreshSlice(tx: Transaction, after: string): Promise<string | undefined> {
  const rows = await tx.all<{ id: string }>(`SELECT id FROM clients WHERE id > $after ORDER BY id LIMIT ${SLICE}`, {
    after,
  });
  const ids = rows.map(({ id }) => id);
  const corrected = (await readRecords(tx, 'client', ids)).flatMap((client) => {
    const fresh = withFreshChart(client);
    return !fresh || JSON.stringify(fresh) === JSON.stringify(client) ? [] : [fresh];
  });
  await writeRecords(tx, 'client', corrected);
  return ids.at(-1);
}

/**
 * Recalculates the cached charts, a slice at a time, once for each `release` (the app's version: the tables change with
 * nothing else). It is not a save: `updatedAt` stays and nothing is sent. Call it after launch, without waiting.
 */
export async function refreshCharts(db: Database, release: string): Promise<void> {
  if ((await readState(db)).chartsCheckedBy === release) return;
  let after: string | undefined = '';
  while (after !== undefined) {
    const from: string = after;
    after = await db.write('device', (tx) => refreshSlice(tx, from));
  }
  await db.write('device', (tx) => writeState(tx, { chartsCheckedBy: release }));
}
