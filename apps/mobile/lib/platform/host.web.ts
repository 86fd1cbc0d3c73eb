import type { Words } from '../i18n';
import type { Scheme } from '../tokens';

/** Tells the browser the app's name, language and theme. */
export function matchHost(t: Words, scheme: Scheme | 'system'): void {
  document.title = t.common.appName;
  document.documentElement.lang = t.language;
  document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
}

export const restart = () => location.assign('/');

let heldPrefix: string | null = null;

// The router takes the browser's Back as done before it asks any guard, so it must not hear of it. A window's listeners
// run in the order in which they were added, and this file loads before the router adds its own.
addEventListener('popstate', (event) => {
  if (heldPrefix === null) return;
  event.stopImmediatePropagation();
  if (!location.pathname.startsWith(heldPrefix)) history.forward();
});

/** Undoes the browser's Back whenever it leaves the addresses that start with `prefix`. Null lets go. */
export function holdAddress(prefix: string | null): void {
  heldPrefix = prefix;
}
