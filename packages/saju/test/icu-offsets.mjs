// Run by Node: reads { zone: [instants] } and writes each instant's UTC offset in milliseconds, by Node's own ICU data.
import { readFileSync } from 'node:fs';

function offsets(timeZone, instants) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return instants.map((instant) => {
    const [, sign, hours = 0, minutes = 0, seconds = 0] = /GMT(?:(.)(\d\d):(\d\d)(?::(\d\d))?)?$/.exec(
      format.format(instant),
    );
    return (sign === '-' ? -1000 : 1000) * (hours * 3600 + minutes * 60 + Number(seconds));
  });
}

const asked = Object.entries(JSON.parse(readFileSync(0, 'utf8')));
console.log(JSON.stringify(Object.fromEntries(asked.map(([zone, instants]) => [zone, offsets(zone, instants)]))));
