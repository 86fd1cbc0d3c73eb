import { NEW_PROFILE, type Practitioner, type Tokens } from '@saju/records';
import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Database } from '@/db/connection/database';
import { openDatabase } from '@/db/connection/open';
import { getProfile } from '@/db/account/profile';
import { storage } from '@/db/connection/storage';
import { startUpkeep } from '@/db/connection/upkeep';
import { keepLastWords } from '@/db/sessions/earlier-texts';
import { createAccountApi } from '@/lib/api/account-api';
import { createPublicApi } from '@/lib/api/public-api';
import { localBilling } from '@/lib/platform/billing';
import { clearExports } from '@/lib/platform/export-file';
import { newRecordId } from '@/lib/platform/ids';
import { takeLastWords } from '@/lib/platform/last-words';
import { SERVER_ADDRESS } from '@/lib/platform/server-address';
import { vault } from '@/lib/platform/vault';
import { createSync } from '@/sync/runner';
import { useAccount, useSyncStatus } from '../account/account';
import { readFirstClients } from '../clients/client-lists';
import { tickClock } from './clock';
import { recordPlan } from '../account/plan';
import { queryClient, refreshQueries } from '../data/queries';

const server = { baseUrl: SERVER_ADDRESS ?? '' };
export const publicApi = createPublicApi(server);

export function tokensOf(accountId: string) {
  const key = `tokens.${accountId}`;
  return {
    readTokens: async (): Promise<Tokens | null> => JSON.parse((await vault.read(key)) ?? 'null'),
    writeTokens: (tokens: Tokens) => vault.write(key, JSON.stringify(tokens)),
    forgetTokens: () => vault.remove(key),
  };
}

/** Long enough for a slow phone to have drawn the first screen, and to have got the next ones ready. */
const AFTER_LAUNCH_MS = 1200;
const CLOCK_TICK_MS = 60_000;

let stopWatching = () => {};

/** Ties an open database to the screens, the network and the app's comings and goings. */
function start(db: Database, practitioner: Practitioner, quietMs: number) {
  const api = createAccountApi({ ...server, accountId: db.accountId, ...tokensOf(db.accountId) });
  const sync = createSync({
    db,
    api,
    onStatus(status) {
      useSyncStatus.setState({ status });
      if (status.state === 'needsSignIn') useAccount.setState({ expired: true });
    },
  });

  async function followProfile() {
    const profile = await getProfile(db);
    const isNews = JSON.stringify(profile) !== JSON.stringify(useAccount.getState().practitioner);
    if (isNews) useAccount.setState({ practitioner: profile });
  }

  const unsubscribe = db.subscribe(({ kinds }) => {
    refreshQueries(kinds);
    if (kinds.includes('purge')) clearExports();
    if (kinds.includes('profile')) void followProfile();
  });
  // Android also reports each change of bandwidth, which is no reconnection.
  let wasConnected = false;
  const network = addNetworkStateListener(({ isConnected = false }) => {
    if (isConnected && !wasConnected) void sync.request();
    wasConnected = isConnected;
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') tickClock();
    // iOS is `inactive` for a moment under a system dialog.
    if (state !== 'inactive') sync.setInFront(state === 'active');
  });
  const stopUpkeep = startUpkeep(db, Constants.expoConfig?.version ?? '');
  const clock = setInterval(tickClock, CLOCK_TICK_MS);
  const launch = setTimeout(() => {
    clearExports();
    // None is needed to go on working, and each is tried again at the next launch.
    void Promise.allSettled([
      followProfile(),
      sync.request(),
      localBilling(db.accountId)
        .getStatus()
        .then((status) => recordPlan(db, status)),
    ]);
  }, quietMs);

  stopWatching = () => {
    sync.stop();
    stopUpkeep();
    unsubscribe();
    network.remove();
    foreground.remove();
    clearInterval(clock);
    clearTimeout(launch);
  };
  useAccount.setState({ practitioner, practice: { db, sync, api }, failure: null });
}

/**
 * Opens the account's database. A failure is kept for the screen that explains it.
 * A launch starts from the profile that the last run `remembered`, and reads the database's once the first screen is up.
 */
export async function openPractice(practitioner: Practitioner, { remembered = false } = {}): Promise<void> {
  let db: Database | undefined;
  try {
    db = await openDatabase({ storage, practitioner, now: Date.now, newId: newRecordId });
    // On a full disk they wait for the next launch.
    await takeLastWords(db.accountId, keepLastWords.bind(null, db)).catch(() => undefined);
    const profile = remembered ? { ...NEW_PROFILE, ...practitioner } : await getProfile(db);
    // With its first rows already read, Clients is drawn once, and they do not queue behind its counts and notices.
    await readFirstClients(db, profile.sortPref);
    start(db, profile, remembered ? AFTER_LAUNCH_MS : 0);
  } catch (failure) {
    await db?.close();
    useAccount.setState({ practitioner, failure });
  }
}

/** Leaves the account. Its database is closed, and stays on the device. */
export async function closePractice(): Promise<void> {
  const { practice } = useAccount.getState();
  stopWatching();
  useAccount.setState({ practitioner: null, expired: false, practice: null, failure: null });
  useSyncStatus.setState({ status: null });
  await practice?.db.close();
  queryClient.clear();
}
