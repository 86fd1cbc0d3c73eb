// A practitioner's settings, apart from their schemas: a launch needs these, and not zod.
import type { Practitioner } from './practitioner';

export const SORT_PREFS = ['name', 'recent', 'birth', 'created'] as const;

export const NEW_PROFILE: Omit<Practitioner, 'id' | 'email'> = {
  displayName: '',
  contactLine: '',
  defaultPlaceId: 'seoul',
  defaultSchool: null,
  sortPref: 'name',
  plan: 'free',
  planExpiresAt: null,
};

/** A subscription's end never moves back: a patch with an earlier one comes from a device that missed a purchase. */
export function patchProfile(profile: Practitioner, patch: Partial<Practitioner>): Practitioner {
  const patched = { ...profile, ...patch };
  const { plan, planExpiresAt } = profile;
  return (patched.planExpiresAt ?? '') < (planExpiresAt ?? '') ? { ...patched, plan, planExpiresAt } : patched;
}
