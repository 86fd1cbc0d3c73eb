import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readSpreadsheet } from '@saju/intake';
import { getDocumentAsync } from 'expo-document-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { clearExports } from '@/lib/platform/export-file';
import { see, signInAndAddClient, tap } from './app';
import { File, Paths } from './files';

/** As the picker does, answers with the user's own file, or with a copy of it in the cache. */
function willPick(name, size) {
  const bytes = readFileSync(`${__dirname}/../../../../packages/intake/test/samples/${name}`);
  const [own, copy] = ['Downloads', 'DocumentPicker'].map((folder) => new File(Paths.cache, folder, name));
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    for (const file of copyToCacheDirectory ? [own, copy] : [own]) {
      file.parentDirectory.create();
      file.write(bytes);
    }
    const { uri } = copyToCacheDirectory ? copy : own;
    return { canceled: false, assets: [{ uri, name, size: size ?? bytes.length, lastModified: 0 }] };
  });
  return () => ({ own: own.exists, copy: copy.exists });
}

beforeEach(signInAndAddClient);

test('import: a picked file is read, stays where it was and leaves no copy, also when it is refused', async () => {
  await act(async () => router.push('/import'));
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Choose a file');

  const huge = willPick('english.csv', 300_000_000);
  await tap('Choose a file');
  await see(/over 250 MB/);
  expect(huge()).toEqual({ own: true, copy: false });

  const picked = willPick('visits-cp949.csv');
  await tap('Choose a file');
  await tap('Import 24 clients');
  await see('Undo import');
  expect(picked()).toEqual({ own: true, copy: false });
  expect(useKeepAwake).toHaveBeenCalled();
});

test('export: the workbook goes to the share sheet from where exports are cleared', async () => {
  await act(async () => router.dismissTo('/more'));
  await tap(/Export to a spreadsheet/);
  await see(/private notes/);
  expect(useKeepAwake).not.toHaveBeenCalled();
  await tap('Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 20_000 });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ UTI: 'org.openxmlformats.spreadsheetml.sheet' });
  let reading;
  const bytes = new Uint8Array(readFileSync(fileURLToPath(uri)));
  void readSpreadsheet(bytes, { today: '2100-01-01' }).then((read) => (reading = read));
  // The reader waits on timers, which only `waitFor` moves here.
  await waitFor(() => expect(reading?.clients).toMatchObject([{ name: '성춘향' }]), { timeout: 20_000 });
  expect(useKeepAwake).toHaveBeenCalled();
  // iOS freezes if the drawer closes under the share sheet.
  await see(/private notes/);
  clearExports();
  expect(new File(uri).exists).toBe(false);
});

test('export: each of several workbooks waits for its own tap', async () => {
  const backup = jest.requireActual('../../../../packages/intake/src/backup/write-backup');
  jest.spyOn(backup, 'writeBackupInParts').mockResolvedValueOnce([Uint8Array.of(1), Uint8Array.of(2)]);
  await act(async () => router.dismissTo('/more'));
  await tap(/Export to a spreadsheet/);
  await tap('Export');
  await see(/several files/);
  expect(shareAsync).not.toHaveBeenCalled();

  await tap('File 2 / 2');
  await tap('File 1 / 2');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(shareAsync.mock.calls.map(([uri]) => [uri.slice(-9), ...readFileSync(fileURLToPath(uri))])).toEqual([
    ['2of2.xlsx', 2],
    ['1of2.xlsx', 1],
  ]);
});
