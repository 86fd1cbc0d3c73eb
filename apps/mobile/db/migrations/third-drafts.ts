import type { Sql } from '../connection/connection';

/** A session that was never saved has earlier texts only for as long as it has a draft. `seen` is left to mean a stamp's. */
export const addDraftVersions = (sql: Sql) =>
  sql.exec(`
    ALTER TABLE drafts RENAME seen TO basis;
    CREATE TRIGGER draftRemoved AFTER DELETE ON drafts
    WHEN NOT EXISTS (SELECT 1 FROM sessions WHERE id = old.id UNION ALL SELECT 1 FROM clients WHERE id = old.id)
    BEGIN DELETE FROM earlierTexts WHERE recordId = old.id; END;`);
