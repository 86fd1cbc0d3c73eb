import type { Sql } from '../connection/connection';

const forgetWith = (table: string) => `
  CREATE TRIGGER ${table}LeaveImports AFTER DELETE ON ${table} BEGIN
    DELETE FROM importChanges WHERE id = old.id;
    ${table === 'clients' ? 'DELETE FROM importCorrections WHERE clientId = old.id;' : ''}
  END;`;

export const addImportMemory = (sql: Sql) =>
  sql.exec(`
    -- What the last import changed in records that were here, as JSON of the same fields before and after.
    CREATE TABLE importChanges (
      id TEXT NOT NULL,
      kind TEXT NOT NULL,
      ours TEXT NOT NULL,
      theirs TEXT NOT NULL
    ) STRICT;
    CREATE INDEX importChangesOf ON importChanges (id);

    -- What was said in the preview of a file, which is known again by the digests of its people.
    CREATE TABLE importFiles (seq INTEGER PRIMARY KEY, people TEXT NOT NULL, said TEXT NOT NULL) STRICT;

    CREATE TABLE importCorrections (
      file INTEGER NOT NULL,
      cell TEXT NOT NULL, -- a digest of the cell as the file has it, and of whose it is
      field TEXT NOT NULL,
      text TEXT NOT NULL,
      clientId TEXT,
      PRIMARY KEY (file, cell)
    ) STRICT;
    CREATE INDEX importCorrectionsOf ON importCorrections (clientId);

    ${['clients', 'sessions', 'groups', 'phrases'].map(forgetWith).join('')}

    -- Once a client who was here before is merged into an imported one, that one is no longer the import's to undo.
    CREATE TRIGGER mergedIntoImported AFTER UPDATE OF mergedInto ON clients
    WHEN new.mergedInto IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM imported WHERE kind = 'client' AND undone = 0 AND id = new.id)
    BEGIN
      DELETE FROM imported WHERE kind = 'client' AND undone = 0 AND id = new.mergedInto;
    END;`);
