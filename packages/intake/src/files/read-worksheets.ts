import { type Pace, UNPACED } from '../pace';
import { FileRefusal, holdTo, MEGABYTE } from './limits';
import { readText } from './read-text';
import { readXls } from './read-xls';
import { readXlsx } from './read-xlsx';
import type { Worksheet } from './worksheet';

/** By the file's first bytes: its name may say anything. */
function readerOf(bytes: Uint8Array) {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  return start === 'PK\x03\x04' ? readXlsx : start === '\xD0\xCF\x11\xE0' ? readXls : readText;
}

/** The worksheets that hold something. Rejects with a `FileRefusal`, or with what `pace` throws. */
export async function readWorksheets(bytes: Uint8Array, pace: Pace = UNPACED): Promise<Worksheet[]> {
  holdTo('fileMegabytes', bytes.length / MEGABYTE);
  if (bytes.length === 0) throw new FileRefusal('empty');
  const all = await readerOf(bytes)(bytes, pace).catch(async (error: unknown) => {
    await pace(1); // Throws again, if it was a cancellation.
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal(/password|encrypt/i.test(String(error)) ? 'password' : 'damaged');
  });
  const worksheets = all.filter(({ rows }) => rows.length > 0);
  if (worksheets.length === 0) throw new FileRefusal('empty');
  return worksheets;
}
