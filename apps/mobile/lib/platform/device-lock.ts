import { authenticateAsync, cancelAuthenticate } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export type Answer = 'owner' | 'refused' | 'noPasscode';

const IS_IOS = Platform.OS === 'ios';
const NO_PASSCODE = IS_IOS ? 'passcode_not_set' : 'not_enrolled';

export const CAN_LOCK: boolean = true;

/** Asks for a face or finger. The phone itself falls back on its passcode where they fail or were never enrolled. */
export async function askOwner(promptMessage: string, cancelLabel: string): Promise<Answer> {
  const result = await authenticateAsync({ promptMessage, cancelLabel, requireConfirmation: false });
  if (result.success) return 'owner';
  // Android refuses every new prompt while one that never answered is still on its books.
  if (!IS_IOS && result.error === 'app_cancel') await cancelAuthenticate();
  return result.error === NO_PASSCODE ? 'noPasscode' : 'refused';
}

/**
 * Android blanks the app and its drawers in the switcher, and refuses screenshots. iOS only blurs the screen under
 * any drawer, until the app has drawn its own cover.
 */
export function hideFromSwitcher(hide: boolean): Promise<void> {
  if (IS_IOS) return hide ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
  return hide ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
