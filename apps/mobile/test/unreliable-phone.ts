import { databaseName } from '@/db/connection/open';
import { hasUnsent } from '@/db/sync/progress';
import { failedWith } from '@/lib/api/failure';
import { createCycle } from '@/sync/cycle';
import { networkError, signIn } from './network';
import { openTestDatabase } from './records';
import { newStorage } from './sqlite';

/**
 * A phone whose sync moves only when told to: half a request at a time, so that anything can happen while a request or
 * its answer is on the way. Requests that it gave up on go to `strays`, and may still reach the server. `release` may
 * rewrite what it pushes and pulls.
 */
export async function unreliablePhone({ fake, clock, newId, strays }, release = { pushes() {}, pulls() {} }) {
  const storage = newStorage({ hasFts5: false });
  const phone = { db: null, editor: null, drafts: new Map(), skewMs: 0, isOffline: false };
  let account, syncOnce, running, held, wake;

  async function launch() {
    phone.db = await openTestDatabase({
      storage,
      practitioner: account.practitioner,
      now: () => clock.ms + phone.skewMs,
      newId,
    });
    // No power is cut here, and waiting for the disk would take most of the time.
    await phone.db.exclusively((sql) => sql.exec('PRAGMA synchronous = OFF'));
    phone.editor = null;
    const hooks = { isStopped: () => false, onProgress() {} };
    syncOnce = createCycle({ db: phone.db, api: account.api, ...hooks });
  }

  async function signInAndLaunch() {
    account = await signIn(fake);
    account.link.intercept = (request, deliver) =>
      new Promise((resolve, reject) => {
        if (request.path === '/sync/push') release.pushes(request.body);
        held = { request, deliver, resolve, reject };
        wake();
      });
    await launch();
  }

  /** Does `act`, and waits until the sync has ended or sent its next request. */
  async function runOn(act) {
    const paused = new Promise((resolve) => (wake = resolve));
    held = null;
    act();
    await Promise.race([paused, running]);
  }

  function start() {
    running = syncOnce().catch((error) => {
      // A token can expire again between its refresh and the repeated request.
      if (!failedWith(error, 'offline', 'token_expired')) throw error;
    });
  }

  const network = {
    async step() {
      if (!held) return runOn(start);
      if (phone.isOffline) return network.lose();
      const { deliver, reply, resolve } = held;
      if (reply) await runOn(() => resolve(reply));
      else {
        held.reply = await deliver();
        if (held.reply.body.changes) release.pulls(held.reply.body);
      }
    },
    async sync() {
      do await network.step();
      while (held);
    },
    /** Every push is lost on its way, and all else arrives. */
    async syncWithoutPush() {
      do await (held?.request.path === '/sync/push' ? network.lose() : network.step());
      while (held);
    },
    /** Stops with a pulled page on its way back. */
    async syncUpToPage() {
      do await network.step();
      while (held && !(held.reply && held.request.path === '/sync/pull'));
    },
    async lose() {
      if (!held) return;
      const { deliver, reply, reject, request } = held;
      if (!reply && request.path === '/sync/push') strays.push(deliver);
      await runOn(() => reject(networkError()));
    },
    /** A sync goes on after a request that failed. */
    async loseAll() {
      while (held) await network.lose();
    },
    /** The server will refuse one record of the next push. */
    async spoil(choice) {
      if (!held) await runOn(start);
      const changes = held.reply ? [] : (held.request.body?.changes ?? []);
      if (changes.length > 0) changes[choice % changes.length].record.updatedAt = 'spoiled';
    },
    goOffline: () => (phone.isOffline = true),
    goOnline: () => (phone.isOffline = false),
    setClock: (choice) => (phone.skewMs = [0, 1, -1, 5000, -5000, 86_400_000, -86_400_000, 3e10][choice % 8]),
    async restart() {
      await network.loseAll();
      await phone.db.close();
      await launch();
    },
    async signOutAndIn() {
      await network.loseAll();
      const isKept = await hasUnsent(phone.db);
      await phone.db.close();
      if (!isKept) await storage.remove(databaseName(phone.db.accountId));
      await signInAndLaunch();
    },
  };

  await signInAndLaunch();
  return Object.assign(phone, { network });
}
