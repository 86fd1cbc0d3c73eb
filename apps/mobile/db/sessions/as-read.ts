// A session's pillars follow its client's while the visit is planned, and at each save on its own day. Then they hold.
import type { Client } from '@saju/records';
import { startOfDay } from 'date-fns/startOfDay';
import type { Transaction } from '../connection/database';
import { saveFields } from '../writing/saves';
import { AMONG_IDS } from '../writing/tables';

/** After a change of these clients' charts. A visit of today is still to come while nothing is written for it. */
export async function updatePlannedPillars(tx: Transaction, clients: Client[]): Promise<void> {
  const pillars = new Map(clients.map((client) => [client.id, client.pillars]));
  const planned = await tx.all<{ id: string; clientId: string }>(
    `SELECT id, clientId FROM sessions WHERE shown AND clientId ${AMONG_IDS} AND at >= $today
       AND (at > $now OR (note = '' AND clientText = ''))`,
    {
      ids: JSON.stringify([...pillars.keys()]),
      today: startOfDay(tx.now()).toISOString(),
      now: new Date(tx.now()).toISOString(),
    },
  );
  const edits = planned.map(({ id, clientId }) => ({ id, fields: { pillarsAsRead: pillars.get(clientId) } }));
  if (edits.length > 0) await saveFields(tx, 'session', edits);
}
