import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from './support/test';

// Written by release 2.0.0, whose form saved 성춘향's solar 1987-07-15 as lunar.
const SAVED = join(__dirname, '../apps/mobile/test/fixtures/device-2-lunar.db.gz');

/** Puts 2.0.0's database in place of the device's. expo-sqlite heads each of its files with 4 KiB that name it. */
async function upgrade(phone) {
  await phone.signIn();
  await phone.button('Add chart').waitFor();
  await phone.goOffline();
  await phone.page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await phone.open('/closed');
  async function replace(base64) {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const entry of pool.values()) {
      const header = (await entry.getFile()).slice(0, 4096);
      const [path] = (await header.text()).split('\0');
      if (!path.includes('saju-')) continue;
      const file = await entry.createWritable();
      await file.write(header);
      if (path.endsWith('.db')) await file.write(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
      await file.close();
    }
  }
  const saved = gunzipSync(readFileSync(SAVED)).toString('base64');
  // The closed app's worker lets go of the files a moment later.
  await expect(() => phone.page.evaluate(replace, saved)).toPass();
  await phone.open();
}

test('after an upgrade from 2.0.0, a birth is put right in the check of lunar births, which then ends', async ({
  phone,
}) => {
  await upgrade(phone);
  await phone.tap('Check lunar births');
  const births = phone.drawer.getByTestId('doubtful-birth');
  await expect(births).toContainText([/김민준.*Lunar/, /생일고침.*Lunar/, /성춘향.*Lunar 1987-07-15.*1987-09-07/s]);
  await births.last().getByRole('button', { name: 'It was solar' }).click();
  await expect(births).toContainText([/김민준.*Lunar/, /생일고침.*Lunar/, /성춘향 · Solar 1987-07-15/]);
  await phone.tap('Done, do not ask again');
  await expect(phone.button('Check lunar births')).toBeHidden();
  await phone.openClient('성춘향');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
});
