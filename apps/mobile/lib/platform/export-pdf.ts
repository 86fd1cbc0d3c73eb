import type { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { runErrand } from './errand';
import { exportedFile, shareExported } from './export-file';
import type { Sheet } from './paper';

/** In points. expo-print's own paper is US Letter. */
const A4 = { width: 595, height: 842 };

/** iOS rejects when its print dialog is closed without printing. */
const CANCELLED = /PRINT_INCOMPLETE|did not complete/;

async function toFile({ html, fileName }: Sheet): Promise<File> {
  // No `margins`, since the sheet draws its own. Android would scale text by the system's size.
  const { base64 = '' } = await printToFileAsync({ html, ...A4, textZoom: 100, base64: true });
  // Expo Go on Android may not read the file that expo-print wrote.
  const file = exportedFile(fileName, 'pdf');
  file.write(base64, { encoding: 'base64' });
  return file;
}

export const sharePdf = async (sheet: Sheet) => shareExported(await toFile(sheet), 'pdf');

export async function printPdf(sheet: Sheet): Promise<void> {
  const { uri } = await toFile(sheet);
  await runErrand(() => printAsync({ uri })).catch((error: Error & { code?: string }) => {
    if (!CANCELLED.test(`${error.code} ${error.message}`)) throw error;
  });
}
