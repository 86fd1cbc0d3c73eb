import { differingPositions, isSameSchool, type Pillars, type School } from '@saju/engine';
import type { BirthFields, Client } from '@saju/records';
import { chartOf } from '@/lib/chart/chart-of';
import type { Database } from '../connection/database';
import { decode } from '../reading/decode';

export interface SchoolChange extends Pick<Client, 'id' | 'name' | 'solarBirthDate'> {
  before: Pillars;
  after: Pillars;
}

export interface SchoolEffect {
  /** The clients on another school. */
  ids: string[];
  /** Those of them whose pillars would change, by name. */
  changes: SchoolChange[];
}

type Row = Required<BirthFields> & Pick<Client, 'id' | 'name' | 'pillars'>;

/** What putting every client on a school would do. A birth that this release cannot calculate is left alone. */
export async function effectOfSchool(db: Database, school: School | null): Promise<SchoolEffect> {
  const rows = await db.all<Record<string, unknown>>(
    `SELECT id, name, solarBirthDate, birthTime, namedHour, repeatedHour, placeId, longitude, timeZone, school,
       termChoice, pillars
     FROM clients WHERE shown ORDER BY name, id`,
  );
  const effect: SchoolEffect = { ids: [], changes: [] };
  for (const client of decode<Row>(rows)) {
    const chart = !isSameSchool(client.school, school) && chartOf({ ...client, school });
    if (!chart) continue;
    const { id, name, solarBirthDate, pillars: before } = client;
    effect.ids.push(id);
    if (differingPositions(before, chart.pillars).length > 0)
      effect.changes.push({ id, name, solarBirthDate, before, after: chart.pillars });
  }
  return effect;
}
