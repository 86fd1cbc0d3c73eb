import type { Sql } from '../connection/connection';

/**
 * The form of 2.0.0 switched to Lunar as a solar date was typed. This lists the lunar births that it saved. Those of
 * 1.0.0 have no time zone. An imported one is stamped at 0, or is still as the import left it.
 */
export const addLunarCheck = (sql: Sql) =>
  sql.exec(`
    CREATE TABLE lunarCheck (id TEXT PRIMARY KEY, solarBirthDate TEXT NOT NULL) STRICT, WITHOUT ROWID;
    INSERT INTO lunarCheck
    SELECT clients.id, solarBirthDate FROM clients JOIN versions ON kind = 'client' AND versions.id = clients.id
    WHERE calendarInput = 'lunar' AND deletedAt IS NULL AND timeZone IS NOT NULL
      AND coalesce(history ->> '$.stamps.birth.at', history ->> '$.stamps."*".at') > 0
      AND NOT EXISTS (SELECT 1 FROM imported WHERE kind = 'client' AND id = clients.id AND updatedAt = clients.updatedAt);
    CREATE TRIGGER lunarCheckPurged AFTER DELETE ON clients BEGIN DELETE FROM lunarCheck WHERE id = old.id; END;`);
