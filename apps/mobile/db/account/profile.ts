import {
  accountPatchSchema,
  patchProfile,
  receivedProfileSchema,
  toStoredText,
  type AccountPatch,
  type Practitioner,
} from '@saju/records';
import type { Sql } from '../connection/connection';
import type { Database, Transaction } from '../connection/database';
import { checked } from '../connection/failure';
import { readState, writeState } from '../connection/state';

const differences = (patch: AccountPatch, from: AccountPatch = {}): AccountPatch =>
  Object.fromEntries(
    Object.entries(patch).filter(
      ([field, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(from[field as keyof AccountPatch]),
    ),
  );

const oneLine = (text?: string) => text && toStoredText(text).replace(/\s+/g, ' ').trim();

/** The practitioner as the server last gave it, under the changes that are still unsent. */
export async function getProfile(db: Pick<Sql, 'all'>): Promise<Practitioner> {
  const { profile, profilePatch } = await readState(db);
  return patchProfile(checked(receivedProfileSchema, profile), profilePatch ?? {});
}

/** Saves the given fields here, and queues those that changed for the server. */
export async function editProfile(tx: Transaction, fields: AccountPatch): Promise<void> {
  const { profile, profilePatch } = await readState(tx);
  const typed = { displayName: oneLine(fields.displayName), contactLine: oneLine(fields.contactLine) };
  const changes = differences(checked(accountPatchSchema, { ...fields, ...typed }), { ...profile, ...profilePatch });
  if (Object.keys(changes).length === 0) return;
  // A plan travels with its end, by which the server tells one that is out of date.
  const term =
    changes.plan || changes.planExpiresAt
      ? differences({ plan: fields.plan, planExpiresAt: fields.planExpiresAt })
      : {};
  await writeState(tx, { profilePatch: { ...profilePatch, ...changes, ...term } });
  tx.changed('profile');
}

export const saveProfile = (db: Database, fields: AccountPatch) => db.write('save', (tx) => editProfile(tx, fields));

/** Takes the server's answer to `sent`. A field saved again in the meantime stays queued. */
export function acceptProfile(db: Database, profile: Practitioner, sent: AccountPatch): Promise<void> {
  return db.write('pull', async (tx) => {
    const before = await readState(tx);
    const profilePatch = differences(before.profilePatch ?? {}, sent);
    await writeState(tx, { profile, profilePatch });
    const changes = differences({ ...profile, ...profilePatch }, { ...before.profile, ...before.profilePatch });
    if (Object.keys(changes).length > 0) tx.changed('profile');
  });
}
