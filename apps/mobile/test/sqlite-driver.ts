import { rmSync } from 'node:fs';
import { join } from 'node:path';

const unprefixed = (params) =>
  Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), value]));

/**
 * The part of expo-sqlite's async API that the app uses, on a synchronous driver: better-sqlite3 in tests, bun:sqlite
 * in benchmarks. `connect` opens a path; `directory` gives the folder of the files.
 */
export function expoSqliteOn(connect, directory) {
  const pathOf = (name) => join(directory(), name);
  return {
    async openDatabaseAsync(name) {
      const db = connect(pathOf(name));
      return {
        execAsync: async (source) => void db.exec(source),
        closeAsync: async () => void db.close(),
        async prepareAsync(source) {
          const statement = db.prepare(source);
          const reads = /^\s*(SELECT|WITH|EXPLAIN)\b/i.test(source);
          return {
            async executeAsync(params) {
              const rows = reads ? statement.all(unprefixed(params)) : [];
              const changes = reads ? 0 : statement.run(unprefixed(params)).changes;
              return { changes, getAllAsync: async () => rows };
            },
            finalizeAsync: async () => statement.finalize?.(),
          };
        },
      };
    },
    // As on a phone, only the main file is removed, and a missing one is an error.
    deleteDatabaseAsync: async (name) => rmSync(pathOf(name)),
  };
}

export const storageOn = (sqlite, hasFts5) => ({
  open: sqlite.openDatabaseAsync,
  remove: sqlite.deleteDatabaseAsync,
  hasFts5,
});
