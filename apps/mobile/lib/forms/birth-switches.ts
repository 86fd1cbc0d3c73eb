// The date's text may name a calendar and a time too. They count while they are in it, and never change a switch.
import { type Cell, dateReadings, parseBirthTime, parseCalendar, splitCell } from '@saju/intake/typed';
import type { BirthEntry } from './birth-entry';

/** A word in front that is finished, as 양 is not on its way to 양띠. */
const LEADING_WORD = /^\D+(?=\d)|^\D+력/;

/** What the date's text says beside the date. Of a half-typed date, only a word in front says anything. */
export function saidWithDate(text: string): Partial<BirthEntry> {
  const cell = splitCell(text).value;
  if (!cell || dateReadings(cell.date).problem) {
    const calendar = parseCalendar(LEADING_WORD.exec(text)?.[0] ?? '')?.calendar;
    return calendar ? { calendar } : {};
  }
  const { value: time, problem } = parseBirthTime(cell.time);
  const timeUnknown = time?.birthTime === null && time.namedHour === null;
  return {
    ...(cell.calendar && { calendar: cell.calendar }),
    ...(cell.leap !== undefined && { leap: cell.leap }),
    ...(cell.time && problem !== 'format' && { time: timeUnknown ? '' : cell.time, timeUnknown }),
  };
}

/** The entry as the form shows it, and so as it is saved. */
export function shownEntry<Entry extends BirthEntry>(entry: Entry): Entry {
  // Under Solar the leap switch is out of sight, and a typed 음 must not bring back what it once was.
  const shown = { ...entry, leap: entry.leap && entry.calendar !== 'solar', ...saidWithDate(entry.date) };
  return shown.timeUnknown ? { ...shown, time: '' } : shown;
}

const spaced = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' ');

/** The text up to its time or, if a calendar word follows that, written anew. */
function withoutTime(text: string, cell: Cell): string {
  const timeless = JSON.stringify({ ...cell, time: '' });
  const starts = [...text].map((_, cut) => text.slice(0, -cut - 1).trim());
  const start = starts.find((shorter) => JSON.stringify(splitCell(shorter).value) === timeless);
  const month = cell.calendar === 'lunar' && cell.leap !== undefined && (cell.leap ? '윤달' : '평달');
  return start ?? spaced(cell.calendar && (cell.calendar === 'lunar' ? '음력' : '양력'), month, cell.date);
}

/** A switch that is tapped, or a time that is typed, overrules the date's text and takes its words out of it. */
export function changedEntry<Entry extends BirthEntry>(entry: Entry, change: Partial<Entry>): Entry {
  const cell = splitCell(entry.date).value;
  if (!cell || 'date' in change) return { ...entry, ...change };
  const { calendar, leap, time } = saidWithDate(entry.date);
  const differs = (set: unknown, said: unknown) => set !== undefined && said !== undefined && set !== said;
  if (differs(change.calendar, calendar) || differs(change.leap, leap) || (cell.twin && 'leap' in change)) {
    return { ...entry, ...change, date: spaced(cell.date, cell.time) };
  }
  if (time !== undefined && 'timeUnknown' in change) {
    return { ...entry, time, ...change, date: withoutTime(entry.date, cell) };
  }
  return { ...entry, ...change };
}
