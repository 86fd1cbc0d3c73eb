import {
  clientContent,
  type Defaults,
  type Pace,
  type Reading,
  sessionContent,
  sessionIdOf,
  stretch,
} from '@saju/intake';
import { idOf, type RecordKind } from '@saju/records';
import { binRecords } from '../writing/binning';
import { countClients } from '../clients/clients';
import type { Database, Transaction } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { type Edit, importRecords, saveFields } from '../writing/saves';
import { AMONG_IDS, selectIds, tableOf } from '../writing/tables';
import { amend } from './amend';
import { type PlannedClient, planImport } from './plan';
import { type Choices, rememberChoices } from './remembered';
import { inSlices } from './slices';

type Contents<Kind extends RecordKind> = Parameters<typeof importRecords<Kind>>[2];

/**
 * Adds records, and notes them for Undo. What an undone import left in the bin takes the file's values, since the
 * columns may have been put right meanwhile; but not if anyone has edited it.
 */
async function add<Kind extends RecordKind>(tx: Transaction, kind: Kind, contents: Contents<Kind>): Promise<void> {
  const table = tableOf(kind);
  const byId = new Map(contents.map((content) => [idOf(kind, content), content]));
  const here = await tx.all<{ id: string; unedited: number }>(
    `SELECT id, EXISTS (
       SELECT 1 FROM imported WHERE kind = $kind AND undone = 1 AND id = ${table}.id AND updatedAt = ${table}.updatedAt
     ) AS unedited FROM ${table} WHERE id ${AMONG_IDS} AND +deletedAt IS NULL`,
    { kind, ids: JSON.stringify([...byId.keys()]) },
  );
  const added = await importRecords(tx, kind, contents);
  const renewed = here.filter(({ unedited }) => unedited).map(({ id }) => id);
  if (renewed.length > 0) {
    const edits = renewed.map((id) => {
      const { createdAt: _, ...fields } = byId.get(id)!;
      return { id, fields } as Edit<Kind>;
    });
    await saveFields(tx, kind, edits);
  }

  const ids = JSON.stringify([...added, ...renewed]);
  const edited = JSON.stringify(here.filter(({ unedited }) => !unedited).map(({ id }) => id));
  await tx.run(`DELETE FROM imported WHERE kind = $kind AND undone = 1 AND id ${AMONG_IDS}`, { kind, ids });
  await tx.run(
    `INSERT OR IGNORE INTO imported
     SELECT $kind, 0, id, iif(id IN (SELECT value FROM json_each($edited)), NULL, updatedAt) FROM ${table} WHERE id ${AMONG_IDS}`,
    { kind, ids, edited },
  );
}

/** A client that leaves the bin would bring along the sessions of the undone import, which this file does not have. */
async function leaveUndoneSessions(tx: Transaction, plan: PlannedClient[]): Promise<void> {
  const stale = await selectIds(
    tx,
    `SELECT id FROM imported CROSS JOIN sessions USING (id, updatedAt)
     WHERE kind = 'session' AND undone = 1 AND +shown AND +clientId ${AMONG_IDS}`,
    plan.map(({ id }) => id),
  );
  await binRecords(tx, 'session', stale);
}

interface ImportRequest {
  choices: Choices;
  reading: Reading;
  /** The keys of the differences in which the file's value is taken. */
  taken: ReadonlySet<string>;
  defaults: Defaults;
  /** Passing this many clients fails as `clientCap`. */
  cap?: number;
}

/** One transaction: a failure, a `pace` that throws or the end of the app leaves nothing of it. */
export function runImport(db: Database, { choices, reading, taken, defaults, cap }: ImportRequest, pace: Pace) {
  return db.write('save', async (tx) => {
    const plan = await planImport(tx, reading, choices.samePerson, stretch(pace, 0, 0.05));
    const { clients, sessions } = plan.counts;
    if (clients > 0 && cap !== undefined && (await countClients(tx)) + clients > cap) throw new DbFailure('clientCap');
    // Set aside, in case this import turns out to add nothing.
    await tx.run('UPDATE imported SET undone = 2 WHERE undone = 0');

    const split = 0.05 + (0.95 * clients) / (clients + sessions || 1);
    const fresh = plan.clients.filter(({ isNew }) => isNew);
    await inSlices(fresh, stretch(pace, 0.05, split), (slice) =>
      add(
        tx,
        'client',
        slice.map(({ client, id }) => clientContent(client, id, defaults)),
      ),
    );
    const visits = plan.clients.flatMap((planned) => planned.sessions.map((session) => ({ planned, session })));
    const idsHere = new Map(plan.clients.map(({ ownId, id }) => [ownId, id]));
    function contentOf({ planned, session }: (typeof visits)[number]) {
      const content = sessionContent(session, sessionIdOf(planned.ownId, session), planned.id);
      return { ...content, aboutClientIds: content.aboutClientIds.map((id) => idsHere.get(id) ?? id) };
    }
    await inSlices(visits, stretch(pace, split, 1), (slice) => add(tx, 'session', slice.map(contentOf)));
    await leaveUndoneSessions(tx, fresh);
    const last = stretch(pace, 1, 1);
    await inSlices(plan.groups, last, (slice) => add(tx, 'group', slice));
    await inSlices(plan.members, last, (slice) => add(tx, 'member', slice));
    await inSlices(plan.phrases, last, (slice) => add(tx, 'phrase', slice));
    await rememberChoices(tx, choices, plan.clients);
    const amendments = plan.differences.filter(({ key, fills }) => fills || taken.has(key));
    await pace(1);

    if (amendments.length === 0 && !(await tx.first('SELECT 1 FROM imported WHERE undone = 0 LIMIT 1'))) {
      await tx.run('UPDATE imported SET undone = 0 WHERE undone = 2');
      return;
    }
    await amend(tx, amendments, last);
    await tx.exec('DELETE FROM imported WHERE undone = 2; DELETE FROM lastImport');
    const at = new Date(tx.now()).toISOString();
    await tx.run('INSERT INTO lastImport VALUES ($fileName, $at, $clients, $sessions)', {
      fileName: choices.fileName,
      at,
      clients,
      sessions,
    });
  });
}
