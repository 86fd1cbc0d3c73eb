// expo-localization would also work out each locale's number format, and so load the browser's locale data at launch.
import { useSyncExternalStore } from 'react';

export const getSystemLanguage = () => navigator.language.replace(/-.*/, '');

function subscribe(listener: () => void) {
  addEventListener('languagechange', listener);
  return () => removeEventListener('languagechange', listener);
}

export const useSystemLanguage = () => useSyncExternalStore(subscribe, getSystemLanguage);
