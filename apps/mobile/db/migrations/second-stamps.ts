import type { Sql } from '../connection/connection';

// A record of format 1 is a bare row, named by its edit ids, that carries none of the new columns. Format 1 dropped
// what it did not know, so everything is pulled again.
const VERSIONS = `
  ALTER TABLE versions RENAME TO firstVersions;
  DROP INDEX unsentVersions;
  -- What sync knows of each record. The row outlives a purge, as the record's marker.
  CREATE TABLE versions (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    turn INTEGER NOT NULL, -- the queue is sent in the order of turn, then unsent
    unsent INTEGER, -- its place in the order of saves, until the server acknowledges it
    refusal TEXT, -- the server's reason, if the record is set aside
    marker TEXT, -- ids and times, if the record is deleted
    history TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO versions SELECT kind, id, iif(kind IN ('client', 'group'), iif(marker IS NULL, 0, 2), 1), unsent, refusal, marker,
    json_object('editIds', json(editIds), 'absent', json(CASE kind
      WHEN 'client' THEN '["timeZone","school","termChoice","standingNote","binnedAt"]'
      WHEN 'member' THEN '[]' ELSE '["binnedAt"]' END))
  FROM firstVersions;
  CREATE INDEX unsentVersions ON versions (unsent, refusal) WHERE unsent IS NOT NULL;
  CREATE INDEX sendingOrder ON versions (turn, unsent) WHERE unsent IS NOT NULL AND refusal IS NULL;
  CREATE INDEX clientMarkers ON versions (id) WHERE kind = 'client' AND marker IS NOT NULL;
  DELETE FROM state WHERE name = 'lastPulledAt';

  ALTER TABLE drafts RENAME sessionId TO id;
  ALTER TABLE drafts ADD seen TEXT NOT NULL DEFAULT '{}';
  CREATE TRIGGER draftFollows AFTER UPDATE OF clientId ON sessions WHEN old.clientId <> new.clientId
    BEGIN UPDATE drafts SET clientId = new.clientId WHERE id = new.id; END;`;

type Drafted = { id: string; fields: string; stored: string; updatedAt: string; editIds: string };

/** A draft of format 1 holds every field. Pulls waited for it, so it was written over the session as that is stored. */
async function convertDrafts(sql: Sql) {
  const drafts = await sql.all<Drafted>(
    `SELECT id, fields, sessions.updatedAt, editIds,
       json_object('at', at, 'topic', topic, 'note', note, 'clientText', clientText, 'followUp', coalesce(followUp, '')) AS stored
     FROM drafts JOIN sessions USING (id) JOIN firstVersions USING (id) WHERE sessions.deletedAt IS NULL`,
  );
  for (const { id, updatedAt, ...json } of drafts) {
    const stored: Record<string, string> = JSON.parse(json.stored);
    const changed = Object.entries(JSON.parse(json.fields)).filter(([field, typed]) => typed !== stored[field]);
    const at = Math.max(Date.parse(updatedAt), 0);
    const authors = (JSON.parse(json.editIds) as string[]).map((editId) => `~${editId}`);
    const stamp = { at, by: authors.pop(), seen: Object.fromEntries(authors.map((author) => [author, at])) };
    await sql.run('UPDATE drafts SET fields = $fields, seen = $seen WHERE id = $id', {
      id,
      fields: JSON.stringify(Object.fromEntries(changed)),
      seen: JSON.stringify({ topic: stamp, note: stamp, clientText: stamp }),
    });
  }
}

export async function addStamps(sql: Sql): Promise<void> {
  await sql.exec(VERSIONS);
  await convertDrafts(sql);
  await sql.exec('DROP TABLE firstVersions');
}
