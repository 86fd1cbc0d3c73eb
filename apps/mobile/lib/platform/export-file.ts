import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { runErrand } from './errand';
import { FILE_TYPES, type FileType } from './export-types';

const OURS = 'Exports';
/** Where expo-print writes a PDF, and expo-document-picker copies a chosen spreadsheet. */
const THE_LIBRARIES = ['Print', 'DocumentPicker'];

/** Removes every PDF, picture and spreadsheet from the cache. Not done after sharing: the receiving app may read late. */
export function clearExports(): void {
  for (const name of [OURS, ...THE_LIBRARIES]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** A free place for an export, where `clearExports` finds it. */
export function exportedFile(name: string, type: FileType): File {
  const file = new File(Paths.cache, OURS, `${name}.${type}`);
  file.parentDirectory.create({ idempotent: true });
  if (file.exists) file.delete();
  return file;
}

export const shareExported = (file: File, type: FileType) =>
  runErrand(() => shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: file.name }));

/** Opens the phone's share panel on these bytes. `name` has no extension, and is safe as a file's name. */
export async function shareFile(bytes: Uint8Array, name: string, type: FileType): Promise<void> {
  const file = exportedFile(name, type);
  file.write(bytes);
  await shareExported(file, type);
}
