import { rereadUnknown } from '@/db/sync/inbox';

const KINDS = { group: 'laterGroup', member: 'laterMember' };

function rename(change, kinds, from, to) {
  change.kind = kinds[change.kind] ?? change.kind;
  // Every kind that a later release adds has an id.
  if (change.kind === KINDS.member) change.record.id = `${change.record.groupId}:${change.record.clientId}`;
  if (change.kind === 'member') delete change.record.id;
  for (const fields of [change.record, change.stamps, change.life?.saw]) {
    if (!fields) continue;
    delete fields[to];
    if (from in fields) fields[to] = fields[from];
    delete fields[from];
  }
}

/** A release that has never heard of groups, memberships or the standing note: they reach it under other names. */
export function olderRelease() {
  const back = Object.fromEntries(Object.entries(KINDS).map(([kind, later]) => [later, kind]));
  let isUpdated = false;
  return {
    pulls: ({ changes }) =>
      isUpdated || changes.forEach((change) => rename(change, KINDS, 'standingNote', 'laterNote')),
    pushes: ({ changes }) =>
      isUpdated || changes.forEach((change) => rename(change, back, 'laterNote', 'standingNote')),
    /** Learns the names, with no network. */
    async update(db) {
      isUpdated = true;
      await db.exclusively(async (sql) => {
        await sql.run(`UPDATE versions SET history = json_remove(history, '$.stamps.standingNote')`);
        await sql.run(`UPDATE versions SET history = json_remove(history, '$.record.id') WHERE id LIKE 'laterMember%'`);
        for (const [later, name] of Object.entries({ ...back, laterNote: 'standingNote' })) {
          await sql.run(
            'UPDATE versions SET id = replace(id, $later, $name), history = replace(history, $later, $name)',
            { later, name },
          );
        }
      });
      await rereadUnknown(db, 'updated');
    },
  };
}
