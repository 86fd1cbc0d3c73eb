import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { act, screen, waitFor, within } from 'expo-router/testing-library';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, Modal, Platform } from 'react-native';
import { shareFile } from '@/lib/platform/export-file';
import { printPdf } from '@/lib/platform/export-pdf';
import { pickFile } from '@/lib/platform/pick-file';
import { useAccount } from '@/store/account/account';
import { useLockSetting } from '@/store/lock/lock';
import { labelled, launch, quit, see, signInAndAddClient, tap, type, world } from './app';
import { authenticateAsync, device } from './screen-lock';

const IS_IOS = Platform.OS === 'ios';
const MINUTE = 60_000;
const listeners = new Set();
const ahead = { wall: 0, steady: 0 };

const become = (state) => [...listeners].forEach((listener) => listener((AppState.currentState = state)));
const leave = () => act(async () => (IS_IOS ? ['inactive', 'background'] : ['background']).forEach(become));

/** Returns to the app when the wall clock and the steady one have moved so far. */
function comeBack(wall, steady = wall) {
  ahead.wall += wall;
  ahead.steady += steady;
  return act(async () => become('active'));
}

async function signIn() {
  await signInAndAddClient();
  // The test renderer has put in its own clocks by now.
  const [wall, steady] = [Date.now, performance.now.bind(performance)];
  jest.spyOn(Date, 'now').mockImplementation(() => wall() + ahead.wall);
  jest.spyOn(performance, 'now').mockImplementation(() => steady() + ahead.steady);
}

async function switchLock() {
  await tap('More', 'tab');
  await tap('App lock', 'switch');
}

/** Leaves the app on Clients with its lock on, in a stranger's hands. */
async function lockAfter(label) {
  await signIn();
  await tap('Back');
  await switchLock();
  await tap(label, 'radio');
  await tap('Clients', 'tab');
  await see('성춘향');
  authenticateAsync.mockClear();
  device.owner = false;
}

async function unlockAsOwner() {
  device.owner = true;
  await tap('Unlock');
  await waitFor(() => expect(screen.queryByTestId('cover')).toBeNull());
}

const showsClient = () => screen.queryAllByText(/성춘향/).length > 0;

beforeEach(() => {
  Object.assign(device, { passcode: true, owner: true, stuck: false, meanwhile: null });
  Object.assign(ahead, { wall: 0, steady: 0 });
  useLockSetting.setState({ awayMinutes: null });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

afterEach(() => [Date.now, performance.now].forEach((clock) => clock.mockRestore?.()));

test('the lock is off until the owner of a phone with a passcode switches it on', async () => {
  await signIn();
  await leave();
  expect(showsClient()).toBe(true);
  await comeBack(60 * MINUTE);
  expect(authenticateAsync).not.toHaveBeenCalled();
  await tap('Back');

  device.passcode = false;
  await switchLock();
  await see(/needs a screen lock/);
  Object.assign(device, { passcode: true, owner: false });
  await switchLock();
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();

  const [hide, show] = IS_IOS
    ? [ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.disableAppSwitcherProtectionAsync]
    : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];
  expect(hide).not.toHaveBeenCalled();
  device.owner = true;
  await switchLock();
  expect(await screen.findByRole('radio', { name: '1 min' })).toBeChecked();
  expect(hide).toHaveBeenCalledTimes(1);

  device.owner = false;
  await switchLock();
  expect(show).not.toHaveBeenCalled();
  device.owner = true;
  await switchLock();
  await waitFor(() => expect(show).toHaveBeenCalledTimes(1));
});

test('it launches locked, asks once, and syncs meanwhile', async () => {
  await lockAfter('15 min');
  await quit();
  world.link.requests.length = 0;
  launch();
  await see('Locked');
  await waitFor(() => expect(world.link.requests.join()).toContain('/sync/pull'), { timeout: 20_000 });
  await screen.findByText('성춘향', { includeHiddenElements: true });
  expect(showsClient()).toBe(false);
  await leave();
  await comeBack(0);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await unlockAsOwner();
  expect(showsClient()).toBe(true);
});

test('it locks after the chosen time away, whatever is done to the clock', async () => {
  await lockAfter('5 min');
  for (const [name, wall, steady, locks] of [
    ['a short absence', 4, 4, false],
    ['another, which is not added to the first', 4, 4, false],
    ['a short sleep', 4, 0, false],
    ['a long absence', 5, 5, true],
    ['a long sleep, which stops the steady clock', 60, 0, true],
    ['the clock set back to a minute after leaving', 1, 60, true],
    ['the clock set back after a sleep', 1, 2, true],
    ['the clock set to before leaving', -60, 0, true],
  ]) {
    device.owner = false;
    await leave();
    await comeBack(wall * MINUTE, steady * MINUTE);
    expect([name, showsClient()]).toEqual([name, !locks]);
    if (locks) await unlockAsOwner();
  }
});

test('the switcher shows neither the screen nor its open drawer', async () => {
  await lockAfter('5 min');
  await tap(/성춘향/);
  await tap('Client actions');
  await see('Edit');
  await act(async () => become(IS_IOS ? 'inactive' : 'background'));
  expect([showsClient(), screen.queryByText('Edit')]).toEqual([false, null]);
  expect(screen.UNSAFE_getByType(Modal).findAllByProps({ testID: 'cover' })).not.toEqual([]);
  await comeBack(0);
  await see('Edit');
  expect(authenticateAsync).not.toHaveBeenCalled();

  await leave();
  await comeBack(5 * MINUTE);
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await unlockAsOwner();
  await see('Edit');
});

test('typed text is drafted behind the lock, out of reach of Back, and is there afterwards', async () => {
  await lockAfter('At once');
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  await tap(/성춘향/);
  await tap('New session');
  await type('Note', '남편을 의심함');
  const note = await labelled('Note');
  await leave();
  await comeBack(0);
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(onBack.mock.lastCall[1]()).toBe(true);
  const { db } = useAccount.getState().practice;
  await waitFor(async () => expect(JSON.stringify(await db.all('SELECT * FROM drafts'))).toContain('남편을 의심함'));
  await unlockAsOwner();
  expect(await labelled('Note')).toBe(note);
  await tap('Save');
  await tap(/Last visit/);
  await see('남편을 의심함');
});

test('the passcode screen, which itself sends the app away, does not lock it again', async () => {
  await lockAfter('At once');
  for (const states of [['background'], ['background', 'active']]) {
    Object.assign(device, { owner: true, meanwhile: async () => states.forEach(become) });
    authenticateAsync.mockClear();
    await leave();
    await comeBack(0);
    await comeBack(0);
    expect([showsClient(), authenticateAsync.mock.calls.length]).toEqual([true, 1]);
  }
});

test('the owner is never locked out: by a prompt that fails or hangs, or by removing the passcode', async () => {
  await lockAfter('At once');
  authenticateAsync.mockRejectedValueOnce(new Error('Canceled authentication due to an internal error'));
  await leave();
  await comeBack(0);
  expect(showsClient()).toBe(false);
  authenticateAsync.mockRejectedValueOnce(new Error('Canceled authentication due to an internal error'));
  await tap('Unlock');
  await within(screen.getByTestId('cover')).findByText(/Something went wrong/);
  if (!IS_IOS) {
    device.stuck = true;
    await tap('Unlock');
  }
  await unlockAsOwner();

  Object.assign(device, { passcode: false, owner: false });
  await leave();
  await comeBack(0);
  await see(/needs a screen lock/);
  expect(showsClient()).toBe(true);
  await switchLock();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked());
});

const share = () => shareFile(new Uint8Array(1), '고객', 'xlsx');

test('picking or sharing a file may keep the app away for two minutes from its start, and no longer', async () => {
  await lockAfter('At once');
  for (const [panel, open] of [
    [getDocumentAsync, () => pickFile(() => {})],
    [shareAsync, share],
  ]) {
    for (const [absences, locks] of [
      [[1.5], false],
      [[2], true],
      [[1.5, 1], true],
    ]) {
      device.owner = false;
      let close;
      panel.mockImplementationOnce(() => new Promise((resolve) => (close = () => resolve({ assets: null }))));
      await act(async () => void open());
      for (const minutes of absences.slice(0, -1)) {
        await leave();
        await comeBack(minutes * MINUTE);
      }
      await leave();
      // Android answers before the app is back in front.
      await act(async () => close());
      await comeBack(absences.at(-1) * MINUTE);
      expect([absences, showsClient()]).toEqual([absences, !locks]);
      if (!locks) {
        await leave();
        await comeBack(0);
        expect(showsClient()).toBe(false);
      }
      await unlockAsOwner();
    }
  }
});

test('a file that is ready behind the lock is shared or printed only once the owner is back', async () => {
  await lockAfter('At once');
  await leave();
  await act(async () => void share());
  await comeBack(0);
  await act(async () => void printPdf({ html: '성춘향', fileName: '성춘향' }));
  expect([shareAsync.mock.calls.length, printAsync.mock.calls.length]).toEqual([0, 0]);
  await unlockAsOwner();
  expect([shareAsync.mock.calls.length, printAsync.mock.calls.length]).toEqual([1, 1]);
});
