import type { Sql } from '../connection/connection';

export const addImports = (sql: Sql) =>
  sql.exec(`
    -- The one import that can be undone.
    CREATE TABLE lastImport (
      fileName TEXT NOT NULL,
      at TEXT NOT NULL,
      clients INTEGER NOT NULL,
      sessions INTEGER NOT NULL
    ) STRICT;

    -- What it added, and what undone imports had added.
    CREATE TABLE imported (
      kind TEXT NOT NULL,
      undone INTEGER NOT NULL,
      id TEXT NOT NULL,
      updatedAt TEXT, -- the record's own, for as long as it holds nothing but what the file gave
      PRIMARY KEY (kind, undone, id)
    ) STRICT, WITHOUT ROWID;`);
