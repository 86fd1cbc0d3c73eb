import { Directory, Paths } from 'expo-file-system';
import type { Storage } from './connection';
import { expoFiles } from './expo-files';

export const storage: Storage = { ...expoFiles, hasFts5: true };

/** The names of the files in expo-sqlite's folder. */
export async function listStoredFiles(): Promise<string[]> {
  const folder = new Directory(Paths.document, 'SQLite');
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}
