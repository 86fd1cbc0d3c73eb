import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A4, type Sheet } from './paper';

const { widthPt, heightPt, marginPt } = A4;

/** iOS rejects when its print dialog is closed without printing. */
const CANCELLED = /PRINT_INCOMPLETE|did not complete/;

/** Removes earlier exports from expo-print's folder. The latest stays until the next, since the receiving app may read it late. */
export function clearExports(): void {
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.delete();
}

async function toFile({ html, fileName }: Sheet): Promise<string> {
  clearExports();
  // Android takes its margins from the page's CSS and iOS from here. Android would scale text by the system's size.
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, margins, textZoom: 100 });
  const file = new File(uri);
  await file.move(new File(file.parentDirectory, `${fileName}.pdf`));
  return file.uri;
}

export async function sharePdf(sheet: Sheet): Promise<void> {
  await shareAsync(await toFile(sheet), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: sheet.fileName,
  });
}

export async function printPdf(sheet: Sheet): Promise<void> {
  const uri = await toFile(sheet);
  await printAsync({ uri }).catch((error: Error & { code?: string }) => {
    if (!CANCELLED.test(`${error.code} ${error.message}`)) throw error;
  });
}
