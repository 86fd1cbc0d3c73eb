import type { Sql } from '../connection';

export const addImports = (sql: Sql) => sql.exec('SELECT 1');
