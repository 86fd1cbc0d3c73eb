import type { Practitioner } from '@saju/records';
import { createContext, use } from 'react';
import type { Database } from '@/db/connection/database';
import type { AccountApi } from '@/lib/api/account-api';
import type { Sync } from '@/sync/runner';

/** The signed-in account's open database, with what keeps it in step with the server. */
export interface Practice {
  db: Database;
  sync: Sync;
  api: AccountApi;
}

/** Provided to every screen behind sign-in. */
export const PracticeContext = createContext<(Practice & { profile: Practitioner }) | null>(null);

export function usePractice() {
  const practice = use(PracticeContext);
  if (!practice) throw new Error('No account is open');
  return practice;
}

export const useDb = () => usePractice().db;
export const useProfile = () => usePractice().profile;
