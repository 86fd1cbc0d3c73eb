import { z } from 'zod';
import { instantSchema, placeIdSchema } from './records';
import { limitedText, TEXT_LIMITS } from './text';

export const SORT_PREFS = ['name', 'recent', 'birth', 'created'] as const;

export const practitionerSchema = z.object({
  id: z.uuid(),
  email: z.email(),
  displayName: limitedText(TEXT_LIMITS.displayName),
  defaultPlaceId: placeIdSchema,
  sortPref: z.enum(SORT_PREFS),
  plan: z.enum(['free', 'pro']),
  planExpiresAt: instantSchema.nullable(),
});

export type Practitioner = z.infer<typeof practitionerSchema>;
export type SortPref = Practitioner['sortPref'];
