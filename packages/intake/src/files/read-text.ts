import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import type { Pace } from '../pace';
import { FileRefusal, newMeter } from './limits';
import { rowGatherer, type Worksheet } from './worksheet';

/** What Korean Excel, Google Sheets and Numbers write. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR'];
const SAMPLE = 20_000;
const BLOCK = 200_000;

/** The start of a PDF, a web page, JSON or RTF, or the control characters of any binary file. */
const NO_TABLE = /^\s*(%PDF|<[?!a-z]|\{|\[\s*[{[])|([\0-\x08\x0e-\x1a][^]{0,20}){8}/i;

/** The one that parts most lines into a table's cells. A title above the table misleads Papa's own guess. */
function delimiterOf(sample: string): string {
  const score = (delimiter: string) =>
    Papa.parse<string[]>(sample, { delimiter, preview: 50 }).data.filter((cells) => cells.length > 2).length;
  return ['\t', ',', ';', '|'].reduce((best, other) => (score(other) > score(best) ? other : best));
}

/** CSV or tab-separated text, as one worksheet without a name. */
export async function readText(bytes: Uint8Array, pace: Pace): Promise<Worksheet[]> {
  const encoding = analyse(bytes.subarray(0, SAMPLE)).find(({ name }) => ENCODINGS.includes(name))?.name;
  if (!encoding) throw new FileRefusal('otherKind');
  const decoder = iconv.getDecoder(encoding);
  const rows = rowGatherer(newMeter());
  let parser: Papa.Parser | undefined;
  let [unread, number] = ['', 0];

  for (let start = 0; start < bytes.length; start += BLOCK) {
    await pace(start / bytes.length);
    const more = start + BLOCK < bytes.length;
    unread += decoder.write(Buffer.from(bytes.subarray(start, start + BLOCK)));
    // A block's last CR may be half of a CRLF.
    unread = unread.replace(more ? /\r\n|\r(?!$)/g : /\r\n?/g, '\n');
    if (!parser && NO_TABLE.test(unread.slice(0, SAMPLE))) throw new FileRefusal('otherKind');
    parser ??= new Papa.Parser({ delimiter: delimiterOf(unread.slice(0, SAMPLE)), newline: '\n' });

    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(unread, 0, more);
    // A stray quote swallows the rows after it, up to the next quote. A cell that only begins with a quotation is fine.
    const swallowing = errors.find(({ row = 0 }) => data[row]?.some((cell) => cell.includes('\n')));
    if (swallowing) throw new FileRefusal('openQuote', number + (swallowing.row ?? 0) + 1);
    const garbled = data.findIndex((cells) => cells.some((cell) => cell.includes('\uFFFD')));
    if (garbled >= 0) throw new FileRefusal('encoding', number + garbled + 1);
    for (const cells of data) rows.add(++number, cells);
    unread = unread.slice(meta.cursor);
  }
  return [{ name: '', rows: rows.finish() }];
}
