import type { Words } from './i18n';
import type { Scheme } from './tokens';

/** Tells the browser the app's name, language and theme. */
export function describePage(t: Words, scheme: Scheme): void {
  document.title = t.common.appName;
  document.documentElement.lang = t.language;
  document.documentElement.style.colorScheme = scheme;
}

export const restart = () => location.assign('/');
