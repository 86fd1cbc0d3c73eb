import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from 'expo-router/testing-library';
import { items as keychain } from 'expo-secure-store';
import { EMAIL } from '@/test/network';
import { goOffline, launch, quit, see, signInAndAddClient, tap, type, world } from './app';
import { Directory, File, Paths } from './files';

// The library's own hook, over a stand-in for the native module that it listens to.
const mockSystem = { listeners: new Set() };
jest.mock('expo-localization/build/ExpoLocalization', () => ({
  __esModule: true,
  default: { getLocales: () => [{ languageCode: globalThis.systemLanguage ?? 'en' }], getCalendars: () => [{}] },
  addLocaleListener(listener) {
    mockSystem.listeners.add(listener);
    return listener;
  },
  removeSubscription: (listener) => mockSystem.listeners.delete(listener),
}));

const setSystemLanguage = (code) =>
  act(async () => {
    globalThis.systemLanguage = code;
    for (const listener of mockSystem.listeners) listener();
  });

test('a change of the system language reaches the running app', async () => {
  launch();
  await see('Send code');
  await setSystemLanguage('ko');
  await see('코드 받기');
  await setSystemLanguage('en');
  await see('Send code');
});

test('records kept at sign-out are erased after a relaunch, with all else of the account', async () => {
  await signInAndAddClient();
  goOffline();
  await tap('Back');
  await tap(/More/, 'tab');
  await tap(/Subscription/);
  await tap('Subscribe');
  await tap(/Sign out/);
  await tap('Sign out');
  await see('Erase these records');
  await quit();

  launch();
  await tap('Erase these records');
  await tap('Erase for good');
  await see('Send code');
  expect(screen.queryByText('Erase these records')).toBeNull();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('.'))).toEqual([]);
  expect(keychain.size).toBe(0);
});

test('a code pasted with spaces signs in', async () => {
  launch();
  await type('Email', EMAIL);
  await tap('Send code');
  const cell = await screen.findByTestId('otp_input_0');
  await fireEventAsync.changeText(cell, ` ${world.fake.lastCode(EMAIL).replace(/.../, '$& ')} `);
  await see('0 / 30');
});

test('a database that nothing else remembers is found by its file', async () => {
  Paths.document = Paths.cache;
  Directory.prototype.list = function () {
    return readdirSync(this.path).map((name) => new File(this, name));
  };
  const folder = new Directory(Paths.document, 'SQLite');
  folder.create();
  const name = 'saju-0b5e55ed-0000-4000-8000-000000000001.db';
  for (const file of [name, `${name}-wal`, 'other.db']) new File(folder, file).write('');
  launch();
  await see(/The records of an earlier account/);
});

test('a launch that remembers an outdated profile catches up with the database', async () => {
  await signInAndAddClient();
  const outdated = await AsyncStorage.getItem('session');
  await tap('Back');
  await tap('Birth date', 'radio');
  await screen.findByRole('radio', { name: 'Birth date', checked: true });
  await quit();

  await AsyncStorage.setItem('session', outdated);
  goOffline();
  launch();
  await see('성춘향');
  expect(await screen.findByRole('radio', { name: 'Birth date', checked: true }, { timeout: 20_000 })).toBeTruthy();
});
