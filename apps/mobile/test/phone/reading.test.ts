import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { useAccount } from '@/store/account/account';
import { labelled, see, signInAndAddClient, tap } from './app';

/** Changes the stored client behind the app's back, as another release could have left it. */
const store = (columns) =>
  act(() =>
    useAccount.getState().practice.db.write('device', async (tx) => {
      await tx.run(`UPDATE clients SET ${columns}`);
      tx.changed('client');
    }),
  );

test('Show to client ignores the system’s Back, and its own button leaves', async () => {
  await signInAndAddClient();
  await tap('Show to client');
  await labelled('Stop showing');
  act(() => router.back());
  expect(screen).toHaveSegments(['(practice)', 'show', '[id]']);
  await tap('Stop showing');
  expect(screen).toHaveSegments(['(practice)', 'client', '[id]']);
});

test('a phone number among several opens the dialler', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await signInAndAddClient();
  await store(`phone = '010-1234-5678 (딸) 02-123-4567'`);
  await tap('Call 02-123-4567', 'link');
  expect(openURL).toHaveBeenCalledWith('tel:021234567');
});

test('a stored birthplace that this release cannot calculate shows the pillars that it came with', async () => {
  await signInAndAddClient();
  await store(`placeId = 'nuuk', timeZone = NULL`);
  await see(/does not know this birthplace's time zone/);
  await labelled(/^day stem, eul/);
  await tap('Show to client');
  await screen.findByTestId('shown-chart');
  await tap('Stop showing');
  await tap('New session');
  await screen.findByTestId('chart-strip');
});
