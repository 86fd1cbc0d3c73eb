import type { Client } from '@saju/records';
import { timeText } from '../chart/birth-text';
import { firstWords } from '../format';
import type { Words } from '../i18n';

export type Named = Pick<Client, 'id' | 'name' | 'gender' | 'solarBirthDate' | 'birthTime' | 'namedHour'>;

/** Short enough that a chip does not cut off the mark. */
const NAME_LENGTH = 12;

/** A name, with the first thing that no namesake among `everyone` shares: birth date, time, gender, or else a number. */
export function labelAmong(t: Words, client: Named, everyone: Named[]): string {
  const namesakes = everyone.filter(({ name }) => name === client.name);
  if (namesakes.length < 2) return client.name;
  const marks = [
    (one: Named) => one.solarBirthDate,
    (one: Named) => timeText(t, one),
    (one: Named) => t.chart.genders[one.gender],
  ];
  const mark = marks.find((of) => namesakes.every((other) => other.id === client.id || of(other) !== of(client)));
  // By id, so that the number is the same on every screen.
  return `${firstWords(client.name, NAME_LENGTH)} (${mark?.(client) ?? namesakes.filter(({ id }) => id <= client.id).length})`;
}
