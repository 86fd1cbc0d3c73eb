import type { Storage } from './connection';
import { expoFiles } from './expo-files';

export const storage: Storage = {
  ...expoFiles,
  hasFts5: false,
  async open(name) {
    // Asks the browser not to clear the database when it runs short of space.
    void navigator.storage.persist();
    const file = await expoFiles.open(name);
    // A browser has no shared memory for the write-ahead log, and this does without. It must precede the first read.
    // Not for phones: there a connection outlives a reload of the JavaScript, and its lock would shut the app out.
    await file.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return file;
  },
};
