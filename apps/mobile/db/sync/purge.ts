import type { RecordKind } from '@saju/records';
import type { Database } from '../database';
import { eraseStalePairs } from '../search/pair-index';
import { readState, writeState } from '../state';
import { RECORD_KINDS, TABLES } from '../tables';

/** A deleted client stays for as long as a draft or a live session might bring it back. */
const UNNEEDED_CLIENT = `
  AND id NOT IN (SELECT clientId FROM drafts)
  AND NOT EXISTS (SELECT 1 FROM sessions WHERE clientId = clients.id AND sessions.shown)`;

function purgeable(kind: RecordKind): string {
  const { name } = TABLES[kind];
  return `FROM ${name} WHERE deletedAt IS NOT NULL
    AND EXISTS (SELECT 1 FROM versions WHERE kind = '${kind}' AND versions.id = ${name}.id AND unsent IS NULL)
    ${kind === 'client' ? UNNEEDED_CLIENT : ''}`;
}

const ANY_PURGEABLE = RECORD_KINDS.map((kind) => `SELECT 1 ${purgeable(kind)}`).join(' UNION ALL ') + ' LIMIT 1';

/**
 * Erases the content of the deletions that the server knows of, leaving their markers. SQLite zeroes the freed space;
 * what the search index and the write-ahead log still hold goes next, or at the next sync if the app dies first.
 */
export async function purge(db: Database): Promise<void> {
  if ((await db.all(ANY_PURGEABLE)).length > 0) {
    await db.write('device', async (tx) => {
      for (const kind of RECORD_KINDS) await tx.run(`DELETE ${purgeable(kind)}`);
      await writeState(tx, { scrubDue: true });
    });
  }
  if (!(await readState(db)).scrubDue) return;
  await eraseStalePairs(db);
  await db.turn(async (sql) => {
    await sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    await writeState(sql, { scrubDue: false });
  });
}
