import { screen } from 'expo-router/testing-library';
import { launch, see } from './app';

jest.mock('@/lib/platform/server-address', () => ({ SERVER_ADDRESS: undefined }));

test('a build without the API’s address says so, in place of the sign-in form', async () => {
  launch();
  await see(/This build has no server address/);
  expect(screen.queryByLabelText('Email')).toBeNull();
});
