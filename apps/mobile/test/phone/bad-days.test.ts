import { screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';
import { MIGRATIONS } from '@/db/migrations';
import { databaseName } from '@/db/connection/open';
import { useAccount } from '@/store/account/account';
import { launch, quit, see, signInAndAddClient } from './app';

test('records from a newer version are left whole, with a message that says so', async () => {
  await signInAndAddClient();
  const name = databaseName(useAccount.getState().practitioner.id);
  async function relaunchAsVersion(version) {
    await quit();
    const file = await openDatabaseAsync(name);
    await file.execAsync(`PRAGMA user_version = ${version}`);
    await file.closeAsync();
    launch();
  }

  await relaunchAsVersion(MIGRATIONS.length + 1);
  await see(/A newer version of the app saved these records/);
  expect(screen.queryByText('성춘향')).toBeNull();
  await relaunchAsVersion(MIGRATIONS.length);
  expect(await see('성춘향')).toBeOnTheScreen();
});
