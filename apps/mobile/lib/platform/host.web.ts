import type { Words } from '../i18n';
import type { Scheme } from '../tokens';

/** Tells the browser the app's name, language and theme. */
export function matchHost(t: Words, scheme: Scheme | 'system'): void {
  document.title = t.common.appName;
  document.documentElement.lang = t.language;
  document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
}

export const restart = () => location.assign('/');
