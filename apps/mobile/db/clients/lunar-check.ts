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

type Noted = Pick<Client, 'id' | 'calendarInput' | 'solarBirthDate'> & { asLunar: string };

const NOTED = `SELECT id, calendarInput, clients.solarBirthDate, lunarCheck.solarBirthDate AS asLunar
  FROM lunarCheck CROSS JOIN clients USING (id) WHERE shown`;

/** Not if the digits are no solar date, or the birth has since been edited to neither reading. */
function isDoubtful({ calendarInput, solarBirthDate, asLunar }: Noted): boolean {
  const written = lunarFields(asLunar).lunarBirthDate;
  const isUnedited = solarBirthDate === (calendarInput === 'lunar' ? asLunar : written);
  return isUnedited && !readBirthDate(written, { calendar: 'solar', today: written }).problem;
}

function doubtOf(client: Client, asLunar: string): DoubtfulBirth | undefined {
  const { id, name, calendarInput } = client;
  const written = lunarFields(asLunar).lunarBirthDate;
  const [lunar, solar] = [asLunar, written].map((solarBirthDate) => {
    const pillars = chartOf({ ...client, solarBirthDate })?.pillars;
    return pillars && { solarBirthDate, pillars };
  });
  return lunar && solar ? { id, name, calendarInput, written, readings: { lunar, solar } } : undefined;
}

/** Asked at each launch, so it works out no chart. The first few rows nearly always settle it. */
export async function isLunarCheckDue(db: Database): Promise<boolean> {
  const anyIn = async (source: string) => (await db.all<Noted>(source)).some(isDoubtful);
  return (await anyIn(`${NOTED} LIMIT 10`)) || anyIn(NOTED);
}

export async function listDoubtfulBirths(db: Database): Promise<DoubtfulBirth[]> {
  const rows = await db.all<Noted>(`${NOTED} ORDER BY nameKey, id`);
  const asLunar = new Map(rows.filter(isDoubtful).map((row) => [row.id, row.asLunar]));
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
