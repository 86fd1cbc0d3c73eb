import type { RecordKind } from '@saju/records';
import { inTransaction, type connect, type Params, type Sql } from './connection';
import { DbFailure } from './failure';

/** `purge`: something was deleted for good, and should leave no copy on the device. */
export type DataKind = RecordKind | 'draft' | 'profile' | 'holiday' | 'notice' | 'purge';

/**
 * `save`: the practitioner's doing, after which a sync is due.
 * `pull`: the server's. `device`: a draft was written or a cache renewed, and there is nothing to send.
 */
type Origin = 'save' | 'pull' | 'device';

/** A commit. A kind is also named when only its derived fields or its visibility changed. */
type DbChange = { kinds: DataKind[]; origin: Origin };

export type Identity = {
  accountId: string;
  /** Milliseconds since 1970. */
  now(): number;
  /** A new UUID. */
  newId(): string;
};

export type Transaction = Sql & Identity & { changed(...kinds: DataKind[]): void };

/** One account's open database. Screens use `subscribe` and `close`; the rest is for the functions of this folder. */
export type Database = Identity & {
  hasPairIndex: boolean;
  /** The clients that an open form shows. Were one deleted elsewhere, its purge waits, so that a save can name it. */
  inUse: Set<{ clientId: string }>;
  /** Tells of each commit that changed something. Returns the function that stops it. */
  subscribe(listener: (change: DbChange) => void): () => void;
  /** Lets queued work finish. Later calls fail as `closed`. */
  close(): Promise<void>;
  all<Row>(source: string, params?: Params): Promise<Row[]>;
  /** Several statements with no other work between them. `work` must not call the database itself: it would wait forever. */
  exclusively<Result>(work: (sql: Sql & Identity) => Promise<Result>): Promise<Result>;
  /** Likewise, as one transaction. */
  write<Result>(origin: Origin, work: (tx: Transaction) => Promise<Result>): Promise<Result>;
};

/** The rows that are written between two checkpoints. */
const CHECKPOINT_ROWS = 500;

/** Everything waits in one queue: on a shared connection, a rollback would take other callers' writes with it. */
export function createDatabase(sql: ReturnType<typeof connect>, identity: Identity, hasPairIndex: boolean): Database {
  const listeners = new Set<(change: DbChange) => void>();
  let queue: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | undefined;
  // The last run may have left a log.
  let rowsInLog = CHECKPOINT_ROWS;

  async function run(source: string, params?: Params) {
    const rows = await sql.run(source, params);
    rowsInLog += rows;
    return rows;
  }

  /**
   * Empties the write-ahead log into the file. SQLite would do so within a COMMIT, where a browser that is short of
   * room throws although all is stored. After a failure the next commit tries again.
   */
  const checkpoint = () =>
    sql.exec('PRAGMA wal_checkpoint(TRUNCATE)').then(
      () => (rowsInLog = 0),
      () => (rowsInLog = CHECKPOINT_ROWS),
    );

  function exclusively<Result>(work: (sql: Sql & Identity) => Promise<Result>): Promise<Result> {
    if (closing) return Promise.reject(new DbFailure('closed'));
    const result = queue.then(() => work({ ...sql, ...identity }));
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    ...identity,
    hasPairIndex,
    inUse: new Set(),
    exclusively,
    all: (source, params) => exclusively(() => sql.all(source, params)),

    write: (origin, work) =>
      exclusively(async () => {
        const kinds = new Set<DataKind>();
        const changed = (...more: DataKind[]) => more.forEach((kind) => kinds.add(kind));
        const result = await inTransaction(sql, () => work({ ...sql, ...identity, run, changed }));
        // Each listener runs on its own, so that one that throws cannot make a committed save look failed.
        const change = { kinds: [...kinds], origin };
        if (kinds.size > 0) listeners.forEach((listener) => void Promise.resolve(change).then(listener));
        if (kinds.has('purge') || rowsInLog >= CHECKPOINT_ROWS) await checkpoint();
        return result;
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    close: () => (closing ??= exclusively(() => sql.close())),
  };
}
