// A practitioner's settings, apart from their schemas: a launch needs these, and not zod.

export const SORT_PREFS = ['name', 'recent', 'birth', 'created'] as const;

export const NEW_PROFILE = {
  displayName: '',
  contactLine: '',
  defaultPlaceId: 'seoul',
  defaultSchool: null,
  sortPref: 'name',
  plan: 'free',
  planExpiresAt: null,
} as const;

type Plan = { plan: string; planExpiresAt: string | null };

/** A subscription's end never moves back: a patch with an earlier one comes from a device that missed a purchase. */
export function patchProfile<Profile extends Plan>(profile: Profile, patch: Partial<NoInfer<Profile>>): Profile {
  const patched = { ...profile, ...patch };
  const { plan, planExpiresAt } = profile;
  return (patched.planExpiresAt ?? '') < (planExpiresAt ?? '') ? { ...patched, plan, planExpiresAt } : patched;
}
