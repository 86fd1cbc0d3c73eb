import { setTimeout as sleep } from 'node:timers/promises';
import { NEW_PROFILE, patchProfile, type AccountPatch, type Practitioner } from '@saju/records';
import { Refusal } from '@saju/records/server';
import { v4 as uuidFrom } from 'uuid';
import type { Context } from '../../common/context';
import { logFailure } from '../../common/log';
import type { Turn } from '../../common/turns';
import type { Db } from '../../db/schema';
import { keyedHash } from '../auth/tokens';
import { countClients, sizesAfter } from '../sync/sync.repo';
import * as repo from './account.repo';

const STEP_ROWS = 200;
/** The app gives up after 15 s, so a longer erasing goes on behind the answer. */
const ERASE_WAIT_MS = 5000;
const BEFORE_SERVING: Turn = { stepBytes: () => Infinity, giveWay: async () => {} };

/** A phone offers to erase its copy on `account_deleted`, so an account that is merely missing never gets it. */
export async function refusalFor(db: Db, accountId: string): Promise<Refusal> {
  return new Refusal((await repo.wasDeleted(db, accountId)) ? 'account_deleted' : 'invalid_token');
}

export function createAccountService({ db, scrub, secret }: Context) {
  /**
   * Derived from the email, not drawn: an account that a restored backup lacks gets its old id back, and with it the
   * records on its phones. A deleted id is never used again.
   */
  async function idFor(email: string): Promise<string> {
    for (let generation = 0; ; generation++) {
      const id = uuidFrom({ random: keyedHash(secret, 'account', `${generation}:${email}`) });
      if (!(await repo.wasDeleted(db, id))) return id;
    }
  }

  async function orRefuse(id: string, found: Promise<Practitioner | undefined>): Promise<Practitioner> {
    const practitioner = await found;
    if (!practitioner) throw await refusalFor(db, id);
    return practitioner;
  }

  async function eraseRecords(id: string, turn: Turn) {
    for (let sinceMs = 0; ; await turn.giveWay()) {
      let room = turn.stepBytes();
      const sizes = await sizesAfter(db, id, sinceMs, STEP_ROWS);
      const last = sizes.find(({ bytes }) => (room -= bytes) <= 0) ?? sizes.at(-1);
      if (!last) return scrub();
      await repo.eraseRecords(db, id, sinceMs, last.stampMs);
      sinceMs = last.stampMs;
    }
  }

  return {
    async findOrCreate(email: string): Promise<Practitioner> {
      const id = await idFor(email);
      await repo.addAccount(db, { id, email, ...NEW_PROFILE });
      return orRefuse(id, repo.findAccount(db, 'email', email));
    },

    read: (id: string) => orRefuse(id, repo.findAccount(db, 'id', id)),

    countClients: (id: string) => countClients(db, id),

    update: (id: string, patch: AccountPatch) =>
      db.transaction().execute(async (tx) => {
        const stored = await repo.lockProfile(tx, id);
        if (!stored) throw await refusalFor(tx, id);
        const practitioner = patchProfile(stored, patch);
        await repo.saveProfile(tx, practitioner);
        return practitioner;
      }),

    /** The account ends at once. Its records go in steps, so that a large one stalls nobody. */
    async erase(id: string, turn: Turn): Promise<void> {
      await db.transaction().execute((tx) => repo.closeAccount(tx, id));
      const erasing = eraseRecords(id, turn).catch((error) => logFailure('Erasing an account', error));
      await Promise.race([erasing, sleep(ERASE_WAIT_MS, undefined, { ref: false })]);
    },

    async finishErasing(): Promise<void> {
      for (const id of await repo.halfErasedAccounts(db)) await eraseRecords(id, BEFORE_SERVING);
    },
  };
}

export type AccountService = ReturnType<typeof createAccountService>;
