import { z } from 'zod';
import { NEW_PROFILE, SORT_PREFS } from './profile';
import { instantSchema, placeIdSchema, schoolSchema } from './records';
import { limitedText, TEXT_LIMITS } from './text';

export const practitionerSchema = z.object({
  id: z.uuid(),
  email: z.email(),
  displayName: limitedText(TEXT_LIMITS.displayName),
  /** Printed under the display name on the chart sheet. */
  contactLine: limitedText(TEXT_LIMITS.contactLine),
  defaultPlaceId: placeIdSchema,
  /** The school that a new client starts in. Null is the default school. */
  defaultSchool: schoolSchema.nullable(),
  sortPref: z.enum(SORT_PREFS),
  plan: z.enum(['free', 'pro']),
  planExpiresAt: instantSchema.nullable(),
});

const { shape } = practitionerSchema;

/**
 * A profile as a device reads it. Another release may have left a setting out, or given it a value unknown here: it then
 * reads as a new account's. Only changed settings are sent back, so the other release's value stays on the server.
 */
export const receivedProfileSchema = practitionerSchema.extend({
  displayName: z.string().catch(NEW_PROFILE.displayName),
  contactLine: z.string().catch(NEW_PROFILE.contactLine),
  defaultPlaceId: shape.defaultPlaceId.catch(NEW_PROFILE.defaultPlaceId),
  defaultSchool: shape.defaultSchool.catch(NEW_PROFILE.defaultSchool),
  sortPref: shape.sortPref.catch(NEW_PROFILE.sortPref),
  // Whatever is not the free plan was paid for.
  plan: shape.plan.catch('pro'),
  planExpiresAt: shape.planExpiresAt.catch(NEW_PROFILE.planExpiresAt),
});

export type Practitioner = z.infer<typeof practitionerSchema>;
export type SortPref = Practitioner['sortPref'];
