import { SSF } from '@e965/xlsx';
import { twoDigits } from '../typed';

/** The number of a built-in format, or a format's own code. */
export type NumberFormat = number | string;

/** The built-in dates and times of Korean Excel, which a file gives by number alone. */
function codeOf(format: NumberFormat): string {
  if (typeof format === 'string') return format;
  if (format === 32 || format === 33) return 'h:mm';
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
export function numberText(format: NumberFormat, date1904: boolean): (value: number) => string {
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
  const letters = code.replace(/"[^"]*"|\\.|\[[^\]]{3,}\]/g, '');
  const [showsDate, showsTime] = [/[yd]/i.test(letters), /[hs]/i.test(letters)];
  return (value) => {
    const parts = serialParts(value, date1904);
    if (!parts) return plain(value);
    if (!showsTime) return parts.date;
    if (showsDate && value >= 1) return `${parts.date} ${parts.time}`;
    // A typed 24:00 is kept as one whole day.
    return value >= 1 && value < 2 ? `${24 + +parts.time.slice(0, 2)}${parts.time.slice(2)}` : parts.time;
  };
}
