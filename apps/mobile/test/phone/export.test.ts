import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { printAsync, printToFileAsync } from 'expo-print';
import { fireEventAsync, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { NativeModules } from 'react-native';
import { clearExports, shareFile } from '@/lib/platform/export-file';
import { see, signInAndAddClient, tap } from './app';
import { File, Paths } from './files';

beforeEach(async () => {
  await signInAndAddClient();
  await tap('Export PDF');
});

afterEach(() => delete NativeModules.RNShare);

const idle = () => waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());

test('check 12: the previewed HTML goes to expo-print at A4, and the named file to expo-sharing', async () => {
  await tap('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const { html } = screen.UNSAFE_getByType('WebView').props.source;
  expect(html).toMatch(/성춘향.*丁卯.*丁未.*乙丑.*庚辰/s);
  // The margins are drawn in the page, so neither the options nor the CSS add any.
  expect(printToFileAsync).toHaveBeenCalledWith({ html, width: 595, height: 842, textZoom: 100, base64: true });
  expect(html).toMatch(/@page { size: A4; margin: 0; }/);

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

/** The web view that paints. Its script needs a real canvas, and is run by the browser tests. */
const painter = () =>
  waitFor(() => {
    const found = screen.UNSAFE_getAllByType('WebView').find(({ props }) => props.onMessage);
    expect(found).toBeDefined();
    return found;
  });

test('picture: in Expo Go each page goes to a painting web view, and its PNG to expo-sharing', async () => {
  await tap('Picture', 'radio');
  await tap('Share as a picture');
  await tap(/Picture 1 \/ 2/);
  const view = await painter();
  expect(view.props.source.html).toMatch(/<canvas width="1080".*성춘향.*丁卯.*1 \/ 2/s);
  const png = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 255]);
  await fireEventAsync(view, 'message', { nativeEvent: { data: png.toString('base64') } });
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, options] = shareAsync.mock.lastCall;
  expect(basename(fileURLToPath(uri))).toMatch(/^성춘향_[\d-]+_1\.png$/);
  expect(readFileSync(fileURLToPath(uri))).toEqual(png);
  expect(options).toMatchObject({ mimeType: 'image/png', UTI: 'public.png' });
  expect(screen.UNSAFE_getAllByType('WebView')).toHaveLength(1);
  clearExports();
  expect(readdirSync(Paths.cache.path)).toEqual([]);
});

test('picture: a web view that dies shares nothing, and offers a retry of that picture', async () => {
  await tap('Picture', 'radio');
  await tap('Share as a picture');
  await tap(/Picture 2 \/ 2/);
  await fireEventAsync(await painter(), 'renderProcessGone');
  await see(/The picture could not be made/);
  expect(shareAsync).not.toHaveBeenCalled();
  await tap('Try again');
  expect((await painter()).props.source.html).toContain('2 / 2');
  await fireEventAsync(await painter(), 'message', { nativeEvent: { data: 'iVBORw==' } });
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('picture: a build of our own hands every picture to one share, in order', async () => {
  const open = jest.fn(async () => ({ success: false, dismissedAction: true }));
  NativeModules.RNShare = { open };
  await tap('Picture', 'radio');
  await tap('Share all 2');
  const view = await painter();
  expect(view.props.source.html).toMatch(/1 \/ 2.*2 \/ 2/s);
  await fireEventAsync(view, 'message', { nativeEvent: { data: `${btoa('first')} ${btoa('second')}` } });
  await waitFor(() => expect(open).toHaveBeenCalledTimes(1));

  const [{ urls, ...options }] = open.mock.lastCall;
  expect(options).toEqual({ type: 'image/png', failOnCancel: false });
  expect(urls.map((uri) => readFileSync(fileURLToPath(uri), 'utf8'))).toEqual(['first', 'second']);
  await idle();
  expect(screen.queryByText(/could not be made/)).toBeNull();
  clearExports();
  expect(readdirSync(Paths.cache.path)).toEqual([]);
});
