import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/lib/i18n';
import type { Layout } from '@/sheet/chart-sheet';

export interface KeptLayout extends Layout {
  /** Null follows the app's. */
  language: Language | null;
}

/** How this phone last laid a sheet out. What a sheet takes from a session is never kept. */
export const useSheetLayout = create<KeptLayout>()(
  persist(
    (): KeptLayout => ({
      months: false,
      stages: false,
      stars: false,
      relations: false,
      ledger: false,
      language: null,
    }),
    { name: 'sheet layout', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export const changeSheetLayout = (changes: Partial<KeptLayout>) => useSheetLayout.setState(changes);
