import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { exportedFile, shareExported } from './export-file';
import { A4, type Sheet } from './paper';

const { widthPt, heightPt, marginPt } = A4;

/** iOS rejects when its print dialog is closed without printing. */
const CANCELLED = /PRINT_INCOMPLETE|did not complete/;

export { clearExports } from './export-file';

async function toFile({ html, fileName }: Sheet): Promise<File> {
  // Android takes its margins from the page's CSS and iOS from here. Android would scale text by the system's size.
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, margins, textZoom: 100 });
  const file = new File(uri);
  await file.move(exportedFile(fileName, 'pdf'));
  return file;
}

export const sharePdf = async (sheet: Sheet) => shareExported(await toFile(sheet), 'pdf');

export async function printPdf(sheet: Sheet): Promise<void> {
  const { uri } = await toFile(sheet);
  await printAsync({ uri }).catch((error: Error & { code?: string }) => {
    if (!CANCELLED.test(`${error.code} ${error.message}`)) throw error;
  });
}
