import { getStringAsync } from 'expo-clipboard';
import { fireEventAsync, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { see, signInAndAddClient, tap } from './app';

const MESSAGE = '김향단 여 음력 1991년 3월 5일 인시';

jest.mock('expo-clipboard', () => ({
  isPasteButtonAvailable: jest.requireActual('react-native').Platform.OS === 'ios',
  ClipboardPasteButton: 'ClipboardPasteButton',
  getStringAsync: jest.fn(),
}));

test('a message is pasted with the system’s button on iOS, and read from the clipboard at a tap on Android', async () => {
  getStringAsync.mockResolvedValue(MESSAGE);
  await signInAndAddClient();
  await tap('Back');
  await tap('Add chart');
  await see('Paste a message');
  expect(getStringAsync).not.toHaveBeenCalled();
  if (Platform.OS === 'android') await tap('Paste a message');
  else await fireEventAsync.press(screen.UNSAFE_getByType('ClipboardPasteButton'), { type: 'text', text: MESSAGE });
  await screen.findByTestId('message');
  await tap('Save');
  expect(await screen.findByTestId('hero', {}, { timeout: 20_000 })).toHaveTextContent(/김향단.*1991-04-19/);
});
