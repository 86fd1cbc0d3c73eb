// The lunar births that the form of 2.0.0 saved, which may have been typed as solar ones.
import type { Pillars } from '@saju/engine';
import { readBirthDate } from '@saju/intake/typed';
import { type Client, lunarFields } from '@saju/records';
import { chartOf } from '@/lib/chart/chart-of';
import type { Database } from '../connection/database';
import { changeClient, getClient, getClients } from './clients';

type Calendar = Client['calendarInput'];

export interface DoubtfulBirth extends Pick<Client, 'id' | 'name' | 'calendarInput'> {
  /** The digits that were typed. */
  written: string;
  readings: Record<Calendar, { solarBirthDate: string; pillars: Pillars }>;
}

/** Undefined if the digits are no solar date, or the birth has since been edited to neither reading. */
function doubtOf(client: Client, asLunar: string): DoubtfulBirth | undefined {
  const { id, name, calendarInput } = client;
  const written = lunarFields(asLunar).lunarBirthDate;
  const dates = { lunar: asLunar, solar: written };
  if (readBirthDate(written, { calendar: 'solar', today: written }).problem) return undefined;
  const [lunar, solar] = [asLunar, written].map((solarBirthDate) => {
    const pillars = chartOf({ ...client, solarBirthDate })?.pillars;
    return pillars && { solarBirthDate, pillars };
  });
  const isUnedited = client.solarBirthDate === dates[calendarInput];
  return lunar && solar && isUnedited ? { id, name, calendarInput, written, readings: { lunar, solar } } : undefined;
}

/** Asked at each launch, so it works out no chart. */
export const isLunarCheckDue = async (db: Database) =>
  (await db.all('SELECT 1 FROM lunarCheck CROSS JOIN clients USING (id) WHERE shown LIMIT 1')).length > 0;

export async function listDoubtfulBirths(db: Database): Promise<DoubtfulBirth[]> {
  const rows = await db.all<{ id: string; asLunar: string }>(
    'SELECT id, lunarCheck.solarBirthDate AS asLunar FROM lunarCheck CROSS JOIN clients USING (id) ORDER BY nameKey, id',
  );
  const asLunar = new Map(rows.map((row) => [row.id, row.asLunar]));
  const clients = await getClients(db, [...asLunar.keys()]);
  return clients.flatMap((client) => doubtOf(client, asLunar.get(client.id)!) ?? []);
}

/** Saves the reading in one calendar. The time and the place stay. */
export async function readBirthAs(db: Database, { id, readings }: DoubtfulBirth, calendarInput: Calendar) {
  const client = await getClient(db, id);
  if (!client) return;
  const { birthTime, namedHour, repeatedHour, placeId, longitude } = client;
  const { solarBirthDate } = readings[calendarInput];
  await changeClient(db, id, { calendarInput, solarBirthDate, birthTime, namedHour, repeatedHour, placeId, longitude });
}

export const endLunarCheck = (db: Database) =>
  db.write('device', async (tx) => {
    await tx.run('DELETE FROM lunarCheck');
    tx.changed('notice');
  });
