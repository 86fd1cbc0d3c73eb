import { getLocales, useLocales } from 'expo-localization';

/** The code of the system's first language, such as `ko`. */
export const getSystemLanguage = () => getLocales()[0].languageCode;

export const useSystemLanguage = () => useLocales()[0].languageCode;
