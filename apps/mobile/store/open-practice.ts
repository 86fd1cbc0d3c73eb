import type { Practitioner, Tokens } from '@saju/records';
import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Database } from '@/db/database';
import { openDatabase } from '@/db/open';
import { getProfile } from '@/db/profile';
import { storage } from '@/db/storage';
import { startUpkeep } from '@/db/upkeep';
import { createAccountApi } from '@/lib/api/account-api';
import { createPublicApi } from '@/lib/api/public-api';
import { localBilling } from '@/lib/platform/billing';
import { clearExports } from '@/lib/platform/export-file';
import { newRecordId } from '@/lib/platform/ids';
import { SERVER_ADDRESS } from '@/lib/platform/server-address';
import { vault } from '@/lib/platform/vault';
import { createSync } from '@/sync/runner';
import { useAccount, useSyncStatus } from './account';
import { tickClock } from './clock';
import { recordPlan } from './plan';
import { queryClient, refreshQueries } from './queries';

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

/** Long enough for the first screen to have read what it needs. */
const AFTER_LAUNCH_MS = 300;
const CLOCK_TICK_MS = 60_000;

let stopWatching = () => {};

/** Ties an open database to the screens, the network and the app's comings and goings. */
function start(db: Database, practitioner: Practitioner) {
  const api = createAccountApi({ ...server, accountId: db.accountId, ...tokensOf(db.accountId) });
  const sync = createSync({
    db,
    api,
    onStatus(status) {
      useSyncStatus.setState({ status });
      if (status.state === 'needsSignIn') useAccount.setState({ expired: true });
    },
  });

  const unsubscribe = db.subscribe(({ kinds }) => {
    refreshQueries(kinds);
    if (kinds.includes('purge')) clearExports();
    if (kinds.includes('profile'))
      void getProfile(db).then((profile) => useAccount.setState({ practitioner: profile }));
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
    // Neither is needed to go on working, and both are tried again at the next launch.
    void Promise.allSettled([
      sync.request(),
      localBilling(db.accountId)
        .getStatus()
        .then((status) => recordPlan(db, status)),
    ]);
  }, AFTER_LAUNCH_MS);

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

/** Opens the account's database. A failure is kept for the screen that explains it. */
export async function openPractice(practitioner: Practitioner): Promise<void> {
  let db: Database | undefined;
  try {
    db = await openDatabase({ storage, practitioner, now: Date.now, newId: newRecordId });
    start(db, await getProfile(db));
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
