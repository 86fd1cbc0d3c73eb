import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const expoFiles = {
  // By default closing finalizes every statement of the connection, FTS5's own too, which FTS5 then frees again.
  open: (name: string) => openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false }),
  remove: (name: string) => deleteDatabaseAsync(name),
};
