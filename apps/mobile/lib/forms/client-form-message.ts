// From a client's message to the form's entries. What it does not state is left unset.
import { placeById } from '@saju/engine';
import { type BirthTime, type MessagePerson, readBirthDate, readMessage } from '@saju/intake/typed';
import { timeText } from '../chart/birth-text';
import type { Words } from '../i18n';
import { dayProblemText, timeEntry } from './birth-entry';
import { saidWithDate } from './birth-switches';
import { type ClientEntry, placeEntry, type TextName } from './client-form';
import { joinedRanges } from '../search/highlight';

const NO_PLACE = { placeId: '', timeZone: null, longitude: '' };

const problemWith = (said: MessagePerson, field: 'date' | 'time' | 'place') =>
  said.problems.find((problem) => problem.field === field);

/** A field that the message leaves in doubt is empty, so that Save waits for it. */
export function messageEntry(t: Words, said: MessagePerson, blank: ClientEntry): ClientEntry {
  const { calendar, leap } = said;
  const place = placeById(said.placeId ?? '');
  const time = timeEntry(t, said);
  return {
    ...blank,
    name: said.name ?? blank.name,
    gender: said.gender ?? blank.gender,
    phone: said.phone ?? blank.phone,
    calendar,
    leap,
    date: problemWith(said, 'date') ? '' : said.date,
    time,
    timeUnknown: !time && !!said.spans.time && !problemWith(said, 'time'),
    ...(place ? placeEntry(place) : problemWith(said, 'place') && NO_PLACE),
  };
}

/** Why the message left a field empty, in words, for as long as it is empty. */
export function messageDoubts(t: Words, said: MessagePerson, { date, time, timeUnknown, placeId }: ClientEntry) {
  const doubts: Partial<Record<'date' | 'time' | 'place', string>> = {};
  const settled = { date, time: time || timeUnknown, place: placeId };
  for (const doubt of said.problems.filter(({ field }) => !settled[field])) {
    const cause =
      doubt.field === 'place'
        ? t.paste.places[doubt.problem === 'whichPlace' ? 'several' : 'none']
        : doubt.field === 'time'
          ? { ...t.entry.timeProblems, whichHalf: t.paste.whichHalf }[doubt.problem]
          : doubt.problem.code === 'twoDates'
            ? t.paste.datesDisagree
            : dayProblemText(t, doubt.problem);
    doubts[doubt.field] = `‘${doubt.text}’: ${cause}`;
  }
  return doubts;
}

/** In words, where the message gives a client who is here another time than the stored one. */
export function otherTime(t: Words, said: MessagePerson, stored: BirthTime): string | undefined {
  const unread = problemWith(said, 'time');
  const isStated = said.birthTime !== null || said.namedHour !== null;
  const given = unread ? `‘${unread.text}’` : isStated && timeText(t, said);
  const kept = timeText(t, stored);
  if (given && kept && given !== kept) return t.paste.otherTime(given, kept);
}

/** Where in the message a person's fields stand. */
export const markedRanges = ({ spans, problems }: MessagePerson) =>
  joinedRanges([...Object.values(spans), ...problems]);

/** More words than a date and its time have. */
const SENTENCE = /[가-힣]{4}|([a-z]+\W+){4}/i;

/** Whether text that was pasted into a field is a message, rather than a value of that field. */
export function isMessage(field: TextName, text: string, today: string): boolean {
  if (field !== 'name' && field !== 'date') return false;
  const { people, problem } = readMessage(text, { today });
  if (problem || people.length !== 1 || field === 'name') return !!problem || people.length > 0;
  // A date, with or without its time, stays in its field even if it is mistyped.
  const { name, gender, phone, spans } = people[0]!;
  const day = readBirthDate(text, { calendar: 'solar', today }).value;
  const isWhole = day && (!day.time || 'time' in saidWithDate(text));
  return !isWhole && (!!(name ?? gender ?? phone ?? spans.place) || SENTENCE.test(text));
}
