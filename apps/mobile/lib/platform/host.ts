import { reloadAppAsync } from 'expo';
import { Appearance } from 'react-native';
import type { Words } from '../i18n';
import type { Scheme } from '../tokens';

/** Makes the system's own dialogs (picker, share, print) follow the theme chosen in the app. */
export function matchHost(_words: Words, scheme: Scheme | 'system'): void {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}

/** Starts the app again at Clients. */
export const restart = () => void reloadAppAsync();

/** A phone has no address bar: a screen's leave guard alone holds it. */
export function holdAddress(_prefix: string | null): void {}
