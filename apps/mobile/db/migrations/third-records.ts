import type { Sql } from '../connection/connection';

/** The records that are here did not carry these columns, so the defaults must outrank nobody's edit. */
const markAbsent = (kind: string, columns: string[]) => `
  UPDATE versions SET history = json_insert(history, '$.absent', json('[]'),
    ${columns.map((column) => `'$.absent[#]', '${column}'`).join(', ')})
  WHERE kind = '${kind}' AND id IN (SELECT id FROM ${kind}s);`;

export const addReadingFields = (sql: Sql) =>
  sql.exec(`
    ALTER TABLE clients ADD mergedInto TEXT;
    ALTER TABLE sessions ADD clientTitle TEXT NOT NULL DEFAULT '';
    ALTER TABLE sessions ADD readForYear INTEGER;
    ALTER TABLE sessions ADD aboutClientIds TEXT NOT NULL DEFAULT '[]';
    ${markAbsent('client', ['mergedInto'])}
    ${markAbsent('session', ['clientTitle', 'readForYear', 'aboutClientIds'])}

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
