import { isTimeKnown } from './read-birth';
import type { Person } from './types';

const dayKey = ({ name, gender, solarBirthDate }: Person) =>
  `${name.replace(/\s/g, '').toLowerCase()}|${gender}|${solarBirthDate}`;

/** One name, gender and birth are one client. Spaces and case in the name do not count. */
export const personKey = (person: Person) => `${dayKey(person)}|${person.birthTime ?? person.namedHour ?? ''}`;

/** People, found by name, gender and birth. */
export function peopleIndex<Known extends Person>(people: Iterable<Known> = []) {
  const byDay = new Map<string, Known[]>();
  const add = (person: Known) => byDay.set(dayKey(person), [...(byDay.get(dayKey(person)) ?? []), person]);
  for (const person of people) add(person);
  return {
    add,
    /** A person given without a time is the one of that name, gender and day, if there is only one. */
    find(person: Person): Known | undefined {
      const sameDay = byDay.get(dayKey(person)) ?? [];
      const same = sameDay.find(
        ({ birthTime, namedHour }) => birthTime === person.birthTime && namedHour === person.namedHour,
      );
      return same ?? (sameDay.length === 1 && !isTimeKnown(person) ? sameDay[0] : undefined);
    },
  };
}
