// The clients that a first sync has yet to bring count against the free limit too.
import type { Database } from '../connection/database';
import { readState, writeState } from '../connection/state';
import { countRows } from '../reading/count';

export const expectClients = (db: Database, count: number) =>
  db.write('device', (tx) => writeState(tx, { clientsAtSignIn: { count, at: new Date(tx.now()).toISOString() } }));

export async function countUnfetched(db: Database): Promise<number> {
  const { firstSyncCount, clientsAtSignIn } = await readState(db);
  if (firstSyncCount === null || !clientsAtSignIn) return 0;
  const { count, at } = clientsAtSignIn;
  return Math.max(0, count - (await countRows(db, 'clients WHERE shown AND createdAt < $at', { at })));
}
