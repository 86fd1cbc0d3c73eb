import { askToKeepStorage } from '@/lib/platform/eviction';
import { claimRecords } from '@/lib/platform/tabs';
import type { Storage } from './connection';
import { expoFiles } from './expo-files';
import { DbFailure } from './failure';

export const storage: Storage = {
  ...expoFiles,
  hasFts5: false,
  async open(name) {
    if (!(await claimRecords())) throw new DbFailure('otherTab');
    void askToKeepStorage();
    const file = await expoFiles.open(name);
    // A browser has no shared memory for the write-ahead log, and this does without. It must precede the first read.
    // Not for phones: there a connection outlives a reload of the JavaScript, and its lock would shut the app out.
    await file.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return file;
  },
};

const PATH_BYTES = 512;

/** expo-sqlite keeps a pool of files with random names, each headed by the path that it stands for. */
export async function listStoredFiles(): Promise<string[]> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const names: string[] = [];
  for await (const entry of pool.values()) {
    if (entry.kind !== 'file') continue;
    const header = await (await entry.getFile()).slice(0, PATH_BYTES).text();
    names.push(header.replace(/\0.*/s, '').replace(/.*\//, ''));
  }
  return names;
}
