import type { Sql } from '../connection/connection';

/** How many earlier versions of one text are kept. */
const KEPT = 20;

const keepReplaced = (table: string) => (field: string) => `
  CREATE TRIGGER ${field}Replaced AFTER UPDATE OF ${field} ON ${table}
  WHEN old.${field} <> '' AND old.${field} <> new.${field} BEGIN
    DELETE FROM earlierTexts WHERE recordId = old.id AND field = '${field}' AND text = old.${field};
    INSERT INTO earlierTexts (recordId, field, savedAt, text) VALUES (old.id, '${field}', old.updatedAt, old.${field});
    DELETE FROM earlierTexts WHERE seq IN (
      SELECT seq FROM earlierTexts WHERE recordId = old.id AND field = '${field}' ORDER BY seq DESC LIMIT -1 OFFSET ${KEPT}
    );
  END;`;

const keepTexts = (table: string, fields: string[]) => `
  ${fields.map(keepReplaced(table)).join('')}
  CREATE TRIGGER ${table}Purged AFTER DELETE ON ${table} BEGIN DELETE FROM earlierTexts WHERE recordId = old.id; END;`;

/** Triggers catch every way in which a text is replaced, a pull included, and adding a record fires none of them. */
export function addEarlierTexts(sql: Sql): Promise<void> {
  return sql.exec(`
    CREATE TABLE earlierTexts (
      seq INTEGER PRIMARY KEY,
      recordId TEXT NOT NULL,
      field TEXT NOT NULL,
      savedAt TEXT NOT NULL,
      text TEXT NOT NULL
    ) STRICT;
    CREATE INDEX earlierTextsByRecord ON earlierTexts (recordId, field);
    ${keepTexts('sessions', ['topic', 'note', 'clientText'])}
    ${keepTexts('clients', ['standingNote'])}`);
}
