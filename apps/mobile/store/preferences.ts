import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type Language, type Words, wordsIn } from '@/lib/i18n';
import type { Scheme } from '@/lib/tokens';

/** What belongs to this phone rather than to the account. */
interface Preferences {
  language: Language | 'system';
  scheme: Scheme | 'system';
  verificationMode: boolean;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', scheme: 'system', verificationMode: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const deviceLanguage: Language = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
const languageOf = ({ language }: Preferences) => (language === 'system' ? deviceLanguage : language);

export const useWords = (): Words => wordsIn(usePreferences(languageOf));
