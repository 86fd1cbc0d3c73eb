// Who is one person, within a file and against the clients who are here.
import { type BirthTime, exactness, namedHourText, parseBirthTime } from '../typed';
import type { Person } from './types';

/** Spaces and case in a name do not count. */
export const nameKey = (name: string) => name.replace(/\s/g, '').toLowerCase();

export const dayKey = ({ name, gender, solarBirthDate }: Person) => `${nameKey(name)}|${gender}|${solarBirthDate}`;

/** One name, gender and birth are one client. */
export const personKey = (person: Person) => `${dayKey(person)}|${person.birthTime ?? person.namedHour ?? ''}`;

/** Whether two times can be one birth's: an unknown time fits any, and 14:30 fits 미시. */
export function timesFit(one: BirthTime, other: BirthTime): boolean {
  if (exactness(one) === 0 || exactness(other) === 0) return true;
  const [clock, hour] = [one.birthTime ?? other.birthTime, one.namedHour ?? other.namedHour];
  if (clock === null || hour === null) return one.birthTime === other.birthTime && one.namedHour === other.namedHour;
  // The two 자시 lie at opposite ends of the date.
  if (hour % 12 === 0 && clock < '12' !== (hour === 0)) return false;
  return parseBirthTime(`${namedHourText(hour, false)} ${clock}`).value?.birthTime === clock;
}

/** People, found by name, gender and birth. */
export function peopleIndex<Known extends Person>(people: Iterable<Known> = []) {
  const byDay = new Map<string, Known[]>();
  const add = (person: Known) => byDay.set(dayKey(person), [...(byDay.get(dayKey(person)) ?? []), person]);
  for (const person of people) add(person);
  /** Those of this name, gender and day whose time fits. */
  const fitting = (person: Person) => (byDay.get(dayKey(person)) ?? []).filter((known) => timesFit(known, person));
  return { add, fitting };
}

/**
 * Who each of a file's people is. An hour is often left blank, or made exact later: the most exact time is taken, as
 * long as only one person fits.
 */
export function mostExact<Given extends Person>(people: Given[]): (person: Given) => Given {
  const settled = new Map<string, Given>();
  const distinct = peopleIndex<Given>();
  for (const person of [...people].sort((a, b) => exactness(b) - exactness(a))) {
    if (settled.has(personKey(person))) continue;
    const [only, ...more] = exactness(person) === 2 ? [] : distinct.fitting(person);
    const same = only && more.length === 0 ? only : person;
    if (same === person) distinct.add(person);
    settled.set(personKey(person), same);
  }
  return (person) => settled.get(personKey(person)) ?? person;
}
