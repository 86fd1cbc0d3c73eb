// Lets `bun test --preload` run the convergence test, several times faster than jest does: Bun has its own SQLite.
import { Database } from 'bun:sqlite';
import { mock } from 'bun:test';

mock.module('better-sqlite3', () => ({
  default: function (path) {
    return new Database(path, { strict: true });
  },
}));
