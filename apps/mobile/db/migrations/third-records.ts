import type { Sql } from '../connection/connection';

/** The records that are here did not carry these columns, so the defaults must outrank nobody's edit. */
const markAbsent = (kind: string, columns: string[]) => `
  UPDATE versions SET envelope = json_insert(envelope, '$.absent', json('[]'),
    ${columns.map((column) => `'$.absent[#]', '${column}'`).join(', ')})
  WHERE kind = '${kind}' AND id IN (SELECT id FROM ${kind}s);`;

export const addReadingFields = (sql: Sql) =>
  sql.exec(`
    ALTER TABLE versions RENAME history TO envelope;
    ALTER TABLE versions RENAME turn TO sendingRank;

    ALTER TABLE clients ADD mergedInto TEXT;
    ALTER TABLE sessions ADD clientTitle TEXT NOT NULL DEFAULT '';
    ALTER TABLE sessions ADD readForYear INTEGER;
    ALTER TABLE sessions ADD aboutClientIds TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE sessions ADD formerClientId TEXT;
    ALTER TABLE sessions ADD formerName TEXT;
    ALTER TABLE rivals ADD formerName TEXT;
    ${markAbsent('rival', ['formerName'])}
    ${markAbsent('client', ['mergedInto'])}
    ${markAbsent('session', ['clientTitle', 'readForYear', 'aboutClientIds', 'formerClientId', 'formerName'])}

    CREATE TABLE phrases (
      id TEXT PRIMARY KEY,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      deletedAt TEXT,
      conflictCopy INTEGER NOT NULL,
      name TEXT NOT NULL,
      text TEXT NOT NULL
    ) STRICT;
    CREATE INDEX deletedPhrases ON phrases (id) WHERE deletedAt IS NOT NULL;`);
