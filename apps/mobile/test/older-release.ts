import { rereadUnknown } from '@/db/sync/inbox';

function rename(change, [fromKind, from], [toKind, to]) {
  if (change.kind === fromKind) change.kind = toKind;
  for (const fields of [change.record, change.stamps, change.life?.saw]) {
    if (!fields) continue;
    delete fields[to];
    if (from in fields) fields[to] = fields[from];
    delete fields[from];
  }
}

const NAMES = ['phrase', 'standingNote'];
const LATER = ['laterPhrase', 'laterNote'];

/** A release that has never heard of phrases or the standing note: they reach it under other names. */
export function olderRelease() {
  let isUpdated = false;
  return {
    pulls: ({ changes }) => isUpdated || changes.forEach((change) => rename(change, NAMES, LATER)),
    pushes: ({ changes }) => isUpdated || changes.forEach((change) => rename(change, LATER, NAMES)),
    /** Learns the names, with no network. */
    async update(db) {
      isUpdated = true;
      await db.exclusively(async (sql) => {
        await sql.run(`UPDATE versions SET envelope = json_remove(envelope, '$.stamps.standingNote')`);
        for (const [index, later] of LATER.entries()) {
          await sql.run(
            'UPDATE versions SET id = replace(id, $later, $name), envelope = replace(envelope, $later, $name)',
            { later, name: NAMES[index] },
          );
        }
      });
      await rereadUnknown(db, 'updated');
    },
  };
}
