import type { Sql } from '../connection';

const withBin = (table: string) => `
  ALTER TABLE ${table} ADD binnedAt TEXT;
  ALTER TABLE ${table} ADD shown INTEGER AS (deletedAt IS NULL AND binnedAt IS NULL);`;

export function addRecordFields(sql: Sql): Promise<void> {
  return sql.exec(`
    ${['clients', 'sessions', 'groups'].map(withBin).join('')}
    CREATE INDEX hiddenClients ON clients (id) WHERE NOT shown;
    CREATE INDEX hiddenSessions ON sessions (clientId) WHERE NOT shown;
    ALTER TABLE clients ADD timeZone TEXT;
    ALTER TABLE clients ADD school TEXT;
    ALTER TABLE clients ADD termChoice TEXT;
    ALTER TABLE clients ADD standingNote TEXT NOT NULL DEFAULT '';`);
}
