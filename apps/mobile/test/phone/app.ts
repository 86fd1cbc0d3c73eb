// The whole app under a phone preset, talking to the in-memory fake.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeApi } from '@saju/records/fake';
import axios from 'axios';
import { act, cleanupAsync, fireEventAsync, renderRouter, screen } from 'expo-router/testing-library';
import { EMAIL, linkTo, networkError, NO_CODE_LIMITS } from '@/test/network';
import { eraseAllDatabases } from '@/test/sqlite';
import { Paths } from './files';

export const world = { fake: null, link: null };
// Set before the app is loaded, since each of its axios instances copies the defaults.
axios.defaults.adapter = (config) => world.link.server.adapter(config);

const PATIENT = { timeout: 20_000 };

export const see = (text) => screen.findByText(text, {}, PATIENT);
export const labelled = (label) => screen.findByLabelText(label, {}, PATIENT);
export const type = async (label, text) => fireEventAsync.changeText(await labelled(label), text);

let clock = 0;

/** Every tap lands on the same spot, a `pause` after the last. */
export async function tap(name, role = 'button', pause = 1000) {
  const found = await screen.findAllByRole(role, { name }, PATIENT);
  await fireEventAsync.press(found.at(-1), { nativeEvent: { timestamp: (clock += pause), pageX: 0, pageY: 0 } });
}

export const ROUTES = join(__dirname, '../../app');
export const launch = (initialUrl = '/') => renderRouter(ROUTES, { initialUrl });

/** Ends the app, leaving what it stored. */
export async function quit() {
  const session = await AsyncStorage.getItem('session');
  await cleanupAsync();
  await act(jest.requireActual('@/store/shell/open-practice').closePractice);
  await AsyncStorage.setItem('session', session);
}

export function goOffline() {
  world.link.intercept = () => Promise.reject(networkError());
}

export async function signInAndAddClient() {
  launch();
  await type('Email', EMAIL);
  await tap('Send code');
  await fireEventAsync.changeText(await screen.findByTestId('otp_input_0', {}, PATIENT), world.fake.lastCode(EMAIL));
  await see('No clients yet — add a chart');
  await tap('Add chart');
  await type('Name', '성춘향');
  await tap('Female', 'radio');
  await type('Birth date', '870715');
  await type('Birth time', '1000');
  await tap('Save');
  await see('New session');
}

beforeEach(() => {
  world.fake = createFakeApi({ codeLimits: NO_CODE_LIMITS });
  world.link = linkTo(world.fake);
});

afterEach(async () => {
  await quit();
  await AsyncStorage.clear();
  eraseAllDatabases();
  rmSync(Paths.cache.path, { recursive: true, force: true });
  jest.clearAllMocks();
});
