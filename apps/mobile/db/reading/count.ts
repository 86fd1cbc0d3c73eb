import type { Params, Sql } from '../connection/connection';

/** `from` is all that follows FROM. */
export async function countRows(sql: Pick<Sql, 'all'>, from: string, params?: Params): Promise<number> {
  const [row] = await sql.all<{ count: number }>(`SELECT count(*) AS count FROM ${from}`, params);
  return row?.count ?? 0;
}
