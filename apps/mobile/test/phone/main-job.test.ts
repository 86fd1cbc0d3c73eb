import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { goOffline, labelled, launch, quit, see, signInAndAddClient, tap, type, world } from './app';

const pillars = () =>
  ['year', 'month', 'day', 'hour'].map((position) =>
    screen
      .getByTestId(`pillar-${position}`)
      .findAll((node) => node.type === 'Text')
      .map((node) => node.props.children)
      .join('')
      .replace(/[a-z]/g, ''),
  );

test('sign in, add a client, read the chart, log a session, and find both after an offline restart', async () => {
  await signInAndAddClient();
  expect(pillars()).toEqual(['丁卯', '丁未', '乙丑', '庚辰']);
  await tap('New session');
  await type('Note', '포장이사 견적을 받음');
  await tap('Save');
  await tap(/Last visit/);
  await see('포장이사 견적을 받음');

  goOffline();
  await quit();
  launch();
  await tap('Search', 'tab');
  fireEvent.changeText(await screen.findByPlaceholderText(/any word/), '이사');
  expect(await screen.findByTestId('match')).toHaveTextContent('이사');
  await tap('Clients', 'tab');
  await tap(/성춘향/);
  await screen.findByTestId('chart');
  expect(pillars()).toEqual(['丁卯', '丁未', '乙丑', '庚辰']);
  await tap(/Last visit/);
  await see('포장이사 견적을 받음');
});

test('the system’s Back saves a session, which then syncs; tokens are in the secure store alone', async () => {
  await signInAndAddClient();
  await tap('New session');
  await type('Note', '뒤로 가도 남는다');
  act(() => router.back());
  await tap(/Last visit/);
  await see('뒤로 가도 남는다');
  await waitFor(() => expect(world.link.requests).toContain('POST /sync/push'), { timeout: 5000 });

  const { refreshToken } = JSON.parse([...SecureStore.items.values()].at(-1));
  expect(refreshToken).toEqual(expect.any(String));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(refreshToken);
});

test('the editor outlasts a double tap, is never written back into, and keeps its text through a change of theme', async () => {
  await signInAndAddClient();
  await tap('New session');
  await tap('Save', 'button', 150);
  await type('Note', '해가 지는 동안');
  expect((await labelled('Note')).props).toMatchObject({ defaultValue: '' });
  await act(async () => usePreferences.setState({ scheme: 'dark' }));
  expect((await labelled('Note')).props).toMatchObject({ defaultValue: '해가 지는 동안' });
});

test('the date picker reaches back to 1900 and works in UTC', async () => {
  await signInAndAddClient();
  await tap('Client actions');
  await tap('Edit');
  await tap('Pick a date');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('1987-07-15T12:00:00Z'),
    minimumDate: new Date('1900-01-01T12:00:00Z'),
  });
  act(() => picker.onValueChange({}, new Date('1957-02-04T23:00:00Z')));
  if (Platform.OS === 'ios') await tap('Done');
  expect(await labelled('Birth date')).toHaveDisplayValue('1957-02-04');
});

test('a note opened from Search is a real input, and a slip in it is discarded', async () => {
  await signInAndAddClient();
  await tap('New session');
  await type('Note', '포장이사 견적');
  await tap('Save');
  await see('New session');
  act(() => router.back());
  await tap('Search', 'tab');
  fireEvent.changeText(await labelled('Search'), '이사');
  await tap(/포장이사 견적/);
  await type('Note', '');
  await tap('Session actions');
  await tap('Discard changes');
  await see('Cancel');
  await tap('Discard changes');
  await waitFor(async () => expect(await labelled('Note')).toHaveDisplayValue('포장이사 견적'));
});
