import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { printAsync, printToFileAsync } from 'expo-print';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { clearExports, shareFile } from '@/lib/platform/export-file';
import { see, signInAndAddClient, tap } from './app';
import { File, Paths } from './files';

beforeEach(async () => {
  await signInAndAddClient();
  await tap('Export PDF');
});

const idle = () => waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());

test('check 12: the previewed HTML goes to expo-print at A4, and the named file to expo-sharing', async () => {
  await tap('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const { html } = screen.UNSAFE_getByType('WebView').props.source;
  expect(html).toMatch(/성춘향.*丁卯.*丁未.*乙丑.*庚辰/s);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html, width: 595, height: 842, textZoom: 100 }),
  );

  const [uri, options] = shareAsync.mock.lastCall;
  expect(basename(fileURLToPath(uri))).toMatch(/^성춘향_\d{4}-\d\d-\d\d\.pdf$/);
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe(html);
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
});

test('pdf: cancelling the print dialog is silent', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await tap('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.pdf$/) }));
  await idle();
  expect(screen.queryByText(/could not be made/)).toBeNull();
});

test('pdf: a failure offers a retry', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await tap('Share');
  await see(/The PDF could not be made/);
  await tap('Try again');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('private: clearing leaves no PDF or spreadsheet in the cache, nor a copy that a library made', async () => {
  await tap('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await shareFile(new Uint8Array([1, 2, 3]), '고객', 'xlsx');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([...readFileSync(fileURLToPath(uri))]).toEqual([1, 2, 3]);
  expect(mimeType).toMatch(/spreadsheetml/);
  await printToFileAsync({ html: 'left by an export that was cut short' });
  const picked = new File(Paths.cache, 'DocumentPicker', 'picked.csv');
  picked.parentDirectory.create();
  picked.write('이름');

  clearExports();
  expect(readdirSync(Paths.cache.path)).toEqual([]);
});
