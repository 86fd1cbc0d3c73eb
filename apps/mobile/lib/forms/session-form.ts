import { type Session, TEXT_LIMITS } from '@saju/records';
import { z } from 'zod';
import { lengthProblem } from '../format';
import type { Words } from '../i18n';

/** The editor's fields, which are also what a draft holds. `followUp` is empty when there is none. */
export type SessionFormValues = Record<'at' | 'topic' | 'note' | 'clientText' | 'followUp', string>;

export const SESSION_TEXT_LIMITS = { topic: TEXT_LIMITS.topic, note: TEXT_LIMITS.note, clientText: TEXT_LIMITS.note };
export type SessionText = keyof typeof SESSION_TEXT_LIMITS;

/** Covers the screens' clock, which moves once a minute, and another device's, which may run a little ahead. */
const CLOCK_SLACK_MS = 5 * 60_000;

/** A visit at or after this instant is planned: it has not happened yet. */
export const plannedFrom = (now: number) => new Date(now + CLOCK_SLACK_MS).toISOString();
export const isPlanned = (at: string, now: number) => at >= plannedFrom(now);

export function sessionFormOf(session: Session | null, now: number): SessionFormValues {
  const { at = new Date(now).toISOString(), topic = '', note = '', clientText = '', followUp } = session ?? {};
  return { at, topic, note, clientText, followUp: followUp ?? '' };
}

export const sameSessionForm = (one: SessionFormValues, other: SessionFormValues) =>
  (Object.keys(one) as (keyof SessionFormValues)[]).every((name) => one[name] === other[name]);

export function sessionFormSchema(t: Words) {
  const text = (name: SessionText) =>
    z.string().superRefine((value, context) => {
      const message = lengthProblem(t, value, SESSION_TEXT_LIMITS[name]);
      if (message) context.addIssue({ code: 'custom', message });
    });
  return z.object({
    at: z.string(),
    topic: text('topic'),
    note: text('note'),
    clientText: text('clientText'),
    followUp: z.string(),
  });
}
