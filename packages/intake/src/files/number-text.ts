import { SSF } from '@e965/xlsx';
import { twoDigits } from '../typed';
import type { CellValue } from './worksheet';

/** The number of a built-in format, or a format's own code. */
export type NumberFormat = number | string;

/** The built-in dates and times of Korean Excel, which a file gives by number alone. */
function codeOf(format: NumberFormat): string {
  if (typeof format === 'string') return format;
  if (format === 32 || format === 33) return 'h:mm';
  if ([28, 29, 51, 54, 58].includes(format)) return 'mm-dd';
  if ((format >= 27 && format <= 36) || (format >= 50 && format <= 58)) return 'yyyy-mm-dd';
  return SSF.get_table()[format] ?? 'General';
}

/** A spreadsheet's count of days as a date and a time, by arithmetic alone: no time zone may move a birth. */
export function serialParts(serial: number, date1904 = false): { date: string; time: string } | undefined {
  const parts = SSF.parse_date_code(Math.round(serial * 86_400) / 86_400, { date1904 });
  if (!parts) return undefined;
  const { y, m, d, H, M } = parts;
  return { date: `${y}-${twoDigits(m)}-${twoDigits(d)}`, time: `${twoDigits(H)}:${twoDigits(M)}` };
}

/** As a spreadsheet keeps numbers, to 15 digits. */
const plain = (value: number) => String(+value.toPrecision(15));

/** Turns the numbers of one format into text: dates and times in one spelling, and the rest as they are shown. */
export function numberText(format: NumberFormat, date1904: boolean): (value: number) => CellValue {
  const code = codeOf(format);
  if (/^(general|@)?$|e\+/i.test(code)) return plain;
  if (!SSF.is_date(code)) {
    return (value) => {
      try {
        return SSF.format(code, value).trim();
      } catch {
        return plain(value); // SSF throws on a code that it does not know.
      }
    };
  }
  const letters = code.replace(/"[^"]*"|\\.|\[[^\]]{3,}\]|d{3,}|am\/pm/gi, '');
  const showsTime = /[hs]/i.test(letters);
  // After an hour or before a second, "m" is the minute.
  const shows = [/[ye]/i, /m/i, /d/i].map((part) => part.test(letters.replace(/h\W*m+|m+\W*s/gi, '')));
  return (value) => {
    const parts = serialParts(value, date1904);
    if (!parts) return plain(value);
    if (showsTime && (!shows.includes(true) || value < 1)) {
      // A typed 24:00 is kept as one whole day.
      return value >= 1 && value < 2 ? `${24 + +parts.time.slice(0, 2)}${parts.time.slice(2)}` : parts.time;
    }
    const time = showsTime ? ` ${parts.time}` : '';
    if (!shows.includes(false) || !shows.includes(true)) return parts.date + time;
    // Excel completes a typed "7/15" with the year of typing, and hides what it added.
    const shown = parts.date.split('-').flatMap((part, at) => (shows[at] ? `${+part}${'년월일'[at]}` : []));
    return { shown: shown.join(' ') + time, whole: parts.date + time };
  };
}

/** A date or time that the file spells out instead of counting. It is a clock's reading, whatever zone it names. */
export function isoText(format: NumberFormat, text: string): CellValue {
  const [, date, hour = 0, minute = 0, second = 0] =
    /^(\d{4}-\d\d-\d\d)?T?(?:(\d\d):(\d\d):?([\d.]+)?)?/.exec(text) ?? [];
  if (!date && !hour) return text;
  // A time alone is written on the day before the count begins. The count includes 1900-02-29, which never was.
  const days = date && date >= '1900' ? Date.parse(date) / 86_400_000 + (date < '1900-03' ? 25_568 : 25_569) : 0;
  const seconds = +hour * 3600 + +minute * 60 + +second;
  const own = seconds > 0 || !days ? 'yyyy-mm-dd h:mm' : 'yyyy-mm-dd';
  return numberText(SSF.is_date(codeOf(format)) ? format : own, false)(days + seconds / 86_400);
}
