import type { HolidaysResponse } from '@saju/records';
import type { Database } from '../connection/database';
import { decode } from '../reading/decode';

type Holiday = HolidaysResponse['holidays'][number];

/** Replaces the cached holidays of one year with the server's. */
export function replaceHolidays(db: Database, year: number, holidays: Holiday[]): Promise<void> {
  return db.write('device', async (tx) => {
    await tx.run('DELETE FROM holidays WHERE date BETWEEN $from AND $to', {
      from: `${year}-01-01`,
      to: `${year}-12-31`,
    });
    await tx.run(`REPLACE INTO holidays SELECT value ->> 'date', value ->> 'names', $now FROM json_each($holidays)`, {
      holidays: JSON.stringify(holidays),
      now: new Date(tx.now()).toISOString(),
    });
    tx.changed('holiday');
  });
}

/** Cached holidays from one date to another (YYYY-MM-DD), both included. */
export async function listHolidays(db: Database, from: string, to: string): Promise<Holiday[]> {
  return decode(
    await db.all('SELECT date, names FROM holidays WHERE date BETWEEN $from AND $to ORDER BY date', { from, to }),
    { names: 'json' },
  );
}
