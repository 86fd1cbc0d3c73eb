import { twoDigits } from '../typed';

/** `2027-01-06 14:30:05.123 +09:00`: the device's clock for a person to read, and exact for the way back. */
export function instantText(instant: string): string {
  const offset = -Math.round(new Date(instant).getTimezoneOffset());
  const clock = new Date(Date.parse(instant) + offset * 60_000).toISOString().replace(/(:00)?\.000Z|Z/, '');
  const size = Math.abs(offset);
  return `${clock.replace('T', ' ')} ${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

export function parseInstant(text = ''): string | undefined {
  const [, date, time, seconds = ':00', offset] =
    /^([\d-]{10}) (\d\d:\d\d)(:[\d.]+)? ([+-]\d\d:\d\d)$/.exec(text) ?? [];
  const instant = Date.parse(`${date}T${time}${seconds}${offset}`);
  return Number.isNaN(instant) ? undefined : new Date(instant).toISOString();
}
