import { failureOf } from './failure';

export type Params = Record<string, string | number | null>;

type Statement = {
  executeAsync<Row>(params: Params): Promise<{ changes: number; getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
};

/** The part of an expo-sqlite database that the app uses. */
type SqliteFile = {
  execAsync(source: string): Promise<void>;
  prepareAsync(source: string): Promise<Statement>;
  closeAsync(): Promise<void>;
};

/** Where databases live. `storage.ts` has the phone's and `storage.web.ts` the browser's. */
export type Storage = {
  open(name: string): Promise<SqliteFile>;
  remove(name: string): Promise<void>;
  hasFts5: boolean;
};

/** Parameters are named: `{ id }` binds `$id`. Values never go into the SQL text, which is the key of a cache. */
export type Sql = {
  all<Row>(source: string, params?: Params): Promise<Row[]>;
  first<Row>(source: string, params?: Params): Promise<Row | undefined>;
  /** Gives the number of rows changed. */
  run(source: string, params?: Params): Promise<number>;
  exec(source: string): Promise<void>;
};

const ignore = () => undefined;

/**
 * Statements stay prepared, which saves two round trips each. It also keeps their errors: in a browser, expo-sqlite's
 * `runAsync` and `getAllAsync` replace any error with "Error finalizing statement".
 */
export function connect(file: SqliteFile): Sql & { close(): Promise<void> } {
  const prepared = new Map<string, Statement>();

  async function execute<Row, Result>(
    source: string,
    params: Params,
    read: (result: { changes: number; getAllAsync(): Promise<Row[]> }) => Result | Promise<Result>,
  ) {
    try {
      const statement = prepared.get(source) ?? (await file.prepareAsync(source));
      prepared.set(source, statement);
      const named = Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value]));
      return await read(await statement.executeAsync<Row>(named));
    } catch (error) {
      // A statement that failed repeats its error when it is next reset or finalized.
      await prepared.get(source)?.finalizeAsync().catch(ignore);
      prepared.delete(source);
      throw failureOf(error, 'failed');
    }
  }

  // Always to the last row: a statement left half read would block checkpoints.
  const all = <Row>(source: string, params: Params = {}) =>
    execute<Row, Row[]>(source, params, (result) => result.getAllAsync());

  return {
    all,
    first: async <Row>(source: string, params?: Params) => (await all<Row>(source, params))[0],
    run: (source, params = {}) => execute(source, params, (result) => result.changes),
    exec: (source) => file.execAsync(source).catch((error) => Promise.reject(failureOf(error, 'failed'))),
    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await file.closeAsync();
    },
  };
}

export async function inTransaction<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  await sql.exec('BEGIN');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite may have rolled back by itself, and then refuses to do so again.
    await sql.exec('ROLLBACK').catch(ignore);
    throw error;
  }
}
