import type { Sql } from '../connection/connection';

/** For the notice of conflict copies, and for the sessions that name other clients. */
export const addSessionIndexes = (sql: Sql) =>
  sql.exec(`
    CREATE INDEX conflictCopies ON sessions (at) WHERE shown AND conflictCopy = 1;
    CREATE INDEX sessionsNamingOthers ON sessions (at, seq, aboutClientIds) WHERE aboutClientIds <> '[]';`);
