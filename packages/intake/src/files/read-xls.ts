import { CFB, read } from '@e965/xlsx';
import { eachPaced, type Pace } from '../pace';
import { FileRefusal, newMeter } from './limits';
import { numberText } from './number-text';
import { rowGatherer, type Worksheet } from './worksheet';

/** The binary format of Excel 97–2003. A workbook with a password comes in the same container, even as an .xlsx. */
export async function readXls(bytes: Uint8Array, pace: Pace): Promise<Worksheet[]> {
  const container = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, 'EncryptedPackage')) throw new FileRefusal('password');
  if (!CFB.find(container, 'Workbook') && !CFB.find(container, 'Book')) throw new FileRefusal('otherKind');

  const book = read(bytes, { dense: true, cellNF: true, cellText: false, cellFormula: false, cellHTML: false });
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const count = newMeter();
  const worksheets: Worksheet[] = [];
  for (const [name, sheet] of Object.entries(book.Sheets)) {
    const rows = rowGatherer(count);
    await eachPaced(sheet['!data'] ?? [], pace, (cells = [], index) => {
      const texts = cells.map(({ t: type, v: value = '', z: format = 0 }) =>
        type === 'n'
          ? numberText(format, date1904)(+value)
          : type === 'e'
            ? '#N/A'
            : type === 'b'
              ? String(value).toUpperCase()
              : String(value),
      );
      rows.add(index + 1, texts);
    });
    worksheets.push({ name, date1904, rows: rows.finish(sheet['!merges']) });
  }
  return worksheets;
}
