// Where a text gives a person's birth date or phone number, which no blank stands for.
import type { Client } from '@saju/records';
import { numbersIn } from '../search/phone';

/** A relative comes with a name and a solar date alone. */
export type Person = Pick<Client, 'name' | 'solarBirthDate'> & Partial<Pick<Client, 'lunarBirthDate' | 'phone'>>;

function birthPatterns(date: string): string[] {
  const year = `(?:${date.slice(0, 2)})?${date.slice(2, 4)}`;
  const [month, day] = [date.slice(5, 7), date.slice(8)];
  const monthAndDay = `0?${Number(month)}\\D{1,2}0?${Number(day)}`;
  return [`${year}\\D{1,5}${monthAndDay}일?`, year + month + day, `${year}년 ?생`, `${monthAndDay}일 ?생`];
}

const phonePatterns = (phone: string) =>
  numbersIn(phone).flatMap((number) => (number.length < 7 ? [] : [...number].join('[ .-]?')));

/** Each as it is written in the text. */
export function particularsIn(text: string, people: Person[]): string[] {
  const patterns = people.flatMap(({ solarBirthDate, lunarBirthDate = solarBirthDate, phone = '' }) => [
    ...[solarBirthDate, lunarBirthDate].flatMap(birthPatterns),
    ...phonePatterns(phone),
  ]);
  if (patterns.length === 0) return [];
  return [...new Set(text.normalize('NFC').match(new RegExp(`(?<!\\d)(?:${patterns.join('|')})(?!\\d)`, 'g')))];
}
