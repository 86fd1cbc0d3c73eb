import { type Pace, type Practice, stretch } from '@saju/intake';
import { idOf, type RecordKind, type Records } from '@saju/records';
import { getProfile } from '../account/profile';
import type { Database } from '../connection/database';
import { listOrphans } from '@/db/sync/orphans';
import { readRecords, selectIds } from '../writing/tables';
import { inSlices } from './slices';

const OF_SHOWN_CLIENT = 'JOIN clients ON clients.id = clientId AND clients.shown';
const BY_CLIENT = 'clients.name, clients.id';

/** Every record that is not in the bin, as of one moment: clients by name, and each one's sessions by date. */
export async function readPractice(db: Database, pace: Pace): Promise<Practice> {
  const { id, email, plan, planExpiresAt, ...settings } = await getProfile(db);
  return db.exclusively(async (sql) => {
    async function read<Kind extends RecordKind>(kind: Kind, source: string, part: Pace) {
      const records: Records[Kind][] = [];
      await inSlices(await selectIds(sql, source), part, async (ids) => {
        const found = await readRecords(sql, kind, ids);
        const byId = new Map(found.map((record) => [idOf(kind, record), record]));
        records.push(...ids.flatMap((id) => byId.get(id) ?? []));
      });
      return records;
    }
    const last = stretch(pace, 1, 1);
    return {
      clients: await read('client', `SELECT id FROM clients WHERE shown ORDER BY ${BY_CLIENT}`, stretch(pace, 0, 0.25)),
      sessions: await read(
        'session',
        `SELECT sessions.id FROM sessions ${OF_SHOWN_CLIENT} WHERE sessions.shown ORDER BY ${BY_CLIENT}, at`,
        stretch(pace, 0.25, 1),
      ),
      groups: await read('group', 'SELECT id FROM groups WHERE shown ORDER BY name, id', last),
      members: await read(
        'member',
        `SELECT members.id FROM members ${OF_SHOWN_CLIENT} JOIN groups ON groups.id = groupId AND groups.shown
         WHERE members.deletedAt IS NULL ORDER BY members.createdAt, members.id`,
        last,
      ),
      phrases: await read('phrase', 'SELECT id FROM phrases WHERE deletedAt IS NULL ORDER BY createdAt, id', last),
      rivals: await read(
        'rival',
        `SELECT rivals.id FROM rivals ${OF_SHOWN_CLIENT} WHERE rivals.deletedAt IS NULL ORDER BY ${BY_CLIENT}, rivals.id`,
        last,
      ),
      settings,
      orphans: await listOrphans(sql),
    };
  });
}
