import { reloadAppAsync } from 'expo';
import type { Words } from './i18n';
import type { Scheme } from './tokens';

/** Only a browser has a page to describe. */
export function describePage(_words: Words, _scheme: Scheme): void {}

/** Starts the app again at Clients. */
export const restart = () => void reloadAppAsync();
