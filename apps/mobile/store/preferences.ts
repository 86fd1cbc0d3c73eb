import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type Language, type Words, wordsIn } from '@/lib/i18n';
import { getSystemLanguage, useSystemLanguage } from '@/lib/platform/system-language';
import type { Scheme, TextSize } from '@/lib/tokens';

/** What belongs to this phone rather than to the account. */
interface Preferences {
  language: Language | 'system';
  scheme: Scheme | 'system';
  textSize: TextSize;
  verificationMode: boolean;
  /** Not stored. */
  systemLanguage: Language;
}

const languageIn = (code: string | null): Language => (code === 'ko' ? 'ko' : 'en');

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: 'system',
      scheme: 'system',
      textSize: 'usual',
      verificationMode: false,
      systemLanguage: languageIn(getSystemLanguage()),
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ systemLanguage, ...chosen }) => chosen,
      skipHydration: true,
    },
  ),
);

/** Called once, at the root. iOS restarts an app when the system's language changes, but Android keeps it running. */
export function useFollowSystemLanguage(): void {
  const systemLanguage = languageIn(useSystemLanguage());
  useEffect(() => {
    // Any setState is written to storage, which at launch would overwrite preferences that are not read yet.
    if (systemLanguage !== usePreferences.getState().systemLanguage) usePreferences.setState({ systemLanguage });
  }, [systemLanguage]);
}

export const useWords = (): Words =>
  wordsIn(usePreferences(({ language, systemLanguage }) => (language === 'system' ? systemLanguage : language)));
