import type { Sql } from '../connection';

export const addEarlierTexts = (sql: Sql) => sql.exec('SELECT 1');
