import { NEW_PROFILE, type AccountPatch, type Practitioner } from '@saju/records';
import { Refusal } from '@saju/records/server';
import { v4 as uuidFrom } from 'uuid';
import type { Context } from '../../common/context';
import type { Db } from '../../db/schema';
import { keyedHash } from '../auth/tokens';
import * as repo from './account.repo';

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

  return {
    async findOrCreate(email: string): Promise<Practitioner> {
      const id = await idFor(email);
      await repo.addAccount(db, { id, email, ...NEW_PROFILE });
      return orRefuse(id, repo.findAccount(db, 'email', email));
    },

    read: (id: string) => orRefuse(id, repo.findAccount(db, 'id', id)),

    update: (id: string, patch: AccountPatch) => orRefuse(id, repo.updateAccount(db, id, patch)),

    async erase(id: string): Promise<void> {
      await db.transaction().execute((tx) => repo.eraseAccount(tx, id));
      await scrub();
    },
  };
}

export type AccountService = ReturnType<typeof createAccountService>;
