// A client's birth in words, for lists, the detail screen and the sheet.
import { ages } from '@saju/engine';
import type { BirthFields, Client } from '@saju/records';
import type { Words } from '../i18n';

type Lunar = Pick<Client, 'lunarBirthDate' | 'lunarLeap'>;

export const lunarText = (t: Words, { lunarBirthDate, lunarLeap }: Lunar) =>
  `${t.chart.lunar} ${lunarBirthDate}${lunarLeap ? ` (${t.chart.leap})` : ''}`;

export const timeText = (t: Words, { birthTime, namedHour }: Pick<Client, 'birthTime' | 'namedHour'>) =>
  birthTime ?? (namedHour === null ? t.chart.timeUnknown : t.vocabulary.namedHours[namedHour]);

export function solarText(t: Words, birth: BirthFields): string {
  const isUnknown = birth.birthTime === null && birth.namedHour === null;
  return `${t.chart.solar} ${birth.solarBirthDate} ${isUnknown ? '· ' : ''}${timeText(t, birth)}`;
}

export function agesText(t: Words, solarBirthDate: string, today: string): string | undefined {
  const age = ages(solarBirthDate, today);
  return age ? t.chart.ages(age.international, age.korean) : undefined;
}
