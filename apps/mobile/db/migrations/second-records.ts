import type { Sql } from '../connection/connection';

const withBin = (table: string) => `
  ALTER TABLE ${table} ADD binnedAt TEXT;
  ALTER TABLE ${table} ADD shown INTEGER AS (deletedAt IS NULL AND binnedAt IS NULL);
  CREATE INDEX ${table}InBin ON ${table} (binnedAt, id) WHERE binnedAt IS NOT NULL AND deletedAt IS NULL;`;

export function addRecordFields(sql: Sql): Promise<void> {
  return sql.exec(`
    ${['clients', 'sessions', 'groups'].map(withBin).join('')}
    CREATE INDEX hiddenClients ON clients (id) WHERE NOT shown;
    CREATE INDEX hiddenSessions ON sessions (clientId) WHERE NOT shown;
    ALTER TABLE clients ADD timeZone TEXT;
    ALTER TABLE clients ADD school TEXT;
    ALTER TABLE clients ADD termChoice TEXT;
    ALTER TABLE clients ADD standingNote TEXT NOT NULL DEFAULT '';

    CREATE TABLE rivals (
      id TEXT PRIMARY KEY,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      deletedAt TEXT,
      clientId TEXT NOT NULL,
      lost TEXT NOT NULL
    ) STRICT;
    CREATE INDEX rivalsByClient ON rivals (clientId) WHERE deletedAt IS NULL;
    CREATE INDEX deletedRivals ON rivals (id) WHERE deletedAt IS NOT NULL;

    CREATE TABLE returns (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id)) STRICT, WITHOUT ROWID;

    CREATE TABLE binWatch (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      binnedAt TEXT NOT NULL,
      serverMs INTEGER NOT NULL, -- when this device first saw it in the bin, by each clock
      deviceMs INTEGER NOT NULL,
      checked INTEGER NOT NULL -- it hides no edit that its binning had not seen
    ) STRICT, WITHOUT ROWID;`);
}
