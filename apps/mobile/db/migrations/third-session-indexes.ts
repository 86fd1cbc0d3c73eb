import type { Sql } from '../connection/connection';

/** For the notice of conflict copies, and for the sessions that name a client who is merged. */
export const addSessionIndexes = (sql: Sql) =>
  sql.exec(`
    CREATE INDEX conflictCopies ON sessions (at) WHERE shown AND conflictCopy = 1;
    CREATE INDEX sessionsNamingOthers ON sessions (aboutClientIds) WHERE aboutClientIds <> '[]';`);
