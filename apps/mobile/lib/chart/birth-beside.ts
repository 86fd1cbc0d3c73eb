import type { BirthFields, Client } from '@saju/records';
import { dotted } from '../format';
import type { Words } from '../i18n';
import { placeName } from '../places';
import { lunarText, solarText } from './birth-text';
import { degrees } from './ledger';

type Birth = BirthFields & Pick<Client, 'calendarInput' | 'lunarBirthDate' | 'lunarLeap'>;

/** A birth in words, with whatever else tells it from the `other`. */
export function birthBeside(t: Words, birth: Birth, other: Birth): string {
  const differs = (column: keyof Birth) => birth[column] !== other[column];
  const { repeatedHour, longitude, placeId } = birth;
  return dotted(
    solarText(t, birth),
    differs('repeatedHour') && repeatedHour && t.form.repeats[repeatedHour],
    birth.calendarInput === 'lunar' && lunarText(t, birth),
    placeName(t, placeId),
    differs('longitude') && `${t.form.longitude} ${degrees(longitude)}`,
  );
}
