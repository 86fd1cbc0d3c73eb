import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readSpreadsheet } from '@saju/intake';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { act, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { clearExports } from '@/lib/platform/export-file';
import { see, signInAndAddClient, tap } from './app';
import { File, Paths } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** As the picker does, leaves a copy of the chosen file in the cache. */
function willPick(name, size) {
  const bytes = readFileSync(`${__dirname}/../../../../packages/intake/test/samples/${name}`);
  const copy = new File(Paths.cache, 'DocumentPicker', name);
  copy.parentDirectory.create();
  copy.write(bytes);
  const asset = { uri: copy.uri, name, size: size ?? bytes.length, lastModified: 0 };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return copy;
}

beforeEach(signInAndAddClient);

test('import: a picked file is read and its copy deleted, also when it is refused', async () => {
  await act(async () => router.push('/import'));
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Choose a file');

  const huge = willPick('english.csv', 300_000_000);
  await tap('Choose a file');
  await see(/over 250 MB/);
  expect(huge.exists).toBe(false);

  const copy = willPick('visits-cp949.csv');
  await tap('Choose a file');
  await tap('Import 24 clients');
  await see('Undo import');
  expect(copy.exists).toBe(false);
});

test('export: the workbook goes to the share sheet from where exports are cleared', async () => {
  await act(async () => router.dismissTo('/more'));
  await tap(/Export to a spreadsheet/);
  await see(/private notes/);
  await tap('Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 20_000 });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ UTI: 'org.openxmlformats.spreadsheetml.sheet' });
  let reading;
  const bytes = new Uint8Array(readFileSync(fileURLToPath(uri)));
  void readSpreadsheet(bytes, { today: '2100-01-01' }).then((read) => (reading = read));
  // The reader waits on timers, which only `waitFor` moves here.
  await waitFor(() => expect(reading?.clients).toMatchObject([{ name: '성춘향' }]), { timeout: 20_000 });
  clearExports();
  expect(new File(uri).exists).toBe(false);
});
