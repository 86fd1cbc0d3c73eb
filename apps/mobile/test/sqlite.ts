// expo-sqlite on real SQLite files: jest.mock('expo-sqlite', () => require('@/test/sqlite')).
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { expoSqliteOn, storageOn } from './sqlite-driver';

const root = mkdtempSync(join(tmpdir(), 'saju-sqlite-'));
const connections = new Set();
let folders = 0;

function connect(path) {
  const connection = new BetterSqlite(path, { timeout: 0 });
  connections.add(connection);
  return connection;
}

function newFolder() {
  const folder = join(root, String(folders++));
  mkdirSync(folder, { recursive: true });
  return folder;
}

let appFolder;

export const { openDatabaseAsync, deleteDatabaseAsync } = expoSqliteOn(connect, () => (appFolder ??= newFolder()));

/** One more device's storage, in a folder of its own. */
export function newStorage({ hasFts5 = true } = {}) {
  const folder = newFolder();
  const sqlite = expoSqliteOn(connect, () => folder);
  return { ...storageOn(sqlite, hasFts5), folder };
}

/** Ends every connection, as the death of the app would. What was committed stays. */
function dropConnections() {
  for (const connection of connections) connection.close();
  connections.clear();
}

/** Back to a fresh install. Call it after each test. */
export function eraseAllDatabases() {
  dropConnections();
  appFolder = undefined;
  rmSync(root, { recursive: true, force: true });
}
