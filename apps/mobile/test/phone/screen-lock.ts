// Stands in for expo-local-authentication, with the answers that its Swift and Kotlin give.
import { Platform } from 'react-native';

/** `meanwhile` runs while the prompt is up. `stuck`: Android holds a prompt that never answered. */
export const device = { passcode: true, owner: true, stuck: false, meanwhile: null };

const failure = (error) => ({ success: false, error });

export const authenticateAsync = jest.fn(async ({ disableDeviceFallback }) => {
  if (!device.passcode) return failure(Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled');
  if (device.stuck) return failure('app_cancel');
  // No face or finger is enrolled here, so only the passcode can answer.
  if (disableDeviceFallback) return failure('not_available');
  await device.meanwhile?.();
  return device.owner ? { success: true } : failure('user_cancel');
});

export async function cancelAuthenticate() {
  if (Platform.OS === 'ios') throw new Error('cancelAuthenticate is not available on iOS');
  device.stuck = false;
}
