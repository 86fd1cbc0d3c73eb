import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Practitioner } from '@saju/records';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SyncStatus } from '@/sync/status';
import type { Practice } from '../shell/practice';

interface Account {
  /** Who is signed in, with their sort order. It is kept for offline launches, and follows the database's profile. */
  practitioner: Practitioner | null;
  /** The server no longer takes our tokens. The records stay usable. */
  expired: boolean;
  practice: Practice | null;
  /** Why the database would not open. */
  failure: unknown;
}

export const useAccount = create<Account>()(
  persist((): Account => ({ practitioner: null, expired: false, practice: null, failure: null }), {
    // Phones already hold the sign-in under this key. Everywhere else a session is a consultation.
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ practitioner }) => ({ practitioner }),
    skipHydration: true,
  }),
);

export const useSyncStatus = create<{ status: SyncStatus | null }>(() => ({ status: null }));
