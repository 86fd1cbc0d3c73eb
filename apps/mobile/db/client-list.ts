import type { Client, SortPref } from '@saju/records';
import { foldName } from '@/lib/search/fold';
import type { Database } from './database';
import { pageOf, paging, type Order, type Page, type PageRequest } from './page';
import { decode } from './tables';

/** What a row of a list shows of a client. */
export type ClientRow = Pick<
  Client,
  'id' | 'name' | 'gender' | 'calendarInput' | 'solarBirthDate' | 'lunarBirthDate' | 'lunarLeap'
> & {
  dayPillar: Client['pillars']['day'];
  /** The time of the latest session. */
  lastConsultedAt: string | null;
  /** Another client has this name, letter case and spaces aside. */
  hasNamesake: boolean;
};

export const CLIENT_ROW = `
  id, name, gender, calendarInput, solarBirthDate, lunarBirthDate, lunarLeap, pillars ->> 'day' AS dayPillar,
  nullif(clients.lastConsultedAt, '') AS lastConsultedAt,
  EXISTS (
    SELECT 1 FROM clients AS other
    WHERE other.nameKey = clients.nameKey AND other.id <> clients.id AND other.shown
  ) AS hasNamesake`;

export const CLIENT_ORDERS: Record<SortPref, Order> = {
  name: { columns: ['nameKey', 'solarBirthDate', 'id'], direction: 'ASC' },
  recent: { columns: ['clients.lastConsultedAt', 'createdAt', 'id'], direction: 'DESC' },
  birth: { columns: ['solarBirthDate', 'nameKey', 'id'], direction: 'ASC' },
  created: { columns: ['createdAt', 'id'], direction: 'DESC' },
};

/** By name; latest visit first, then those who never came; oldest birth first; or newest client first. */
export async function listClients(db: Database, sort: SortPref, page: PageRequest = {}): Promise<Page<ClientRow>> {
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(CLIENT_ORDERS[sort], page);
  const rows = await db.all<Record<string, unknown>>(
    `SELECT ${CLIENT_ROW}, ${cursorColumn} FROM clients WHERE shown AND ${pastCursor} ${orderAndLimit}`,
    params,
  );
  return pageOf<ClientRow>(decode(rows), page);
}

/** Clients other than `id` with this name and solar birth date: perhaps the person being added. */
export async function findSameClients(
  db: Database,
  { id, name, solarBirthDate }: Pick<Client, 'id' | 'name' | 'solarBirthDate'>,
): Promise<ClientRow[]> {
  return decode(
    await db.all(
      `SELECT ${CLIENT_ROW} FROM clients
       WHERE shown AND nameKey = $nameKey AND solarBirthDate = $solarBirthDate AND id <> $id`,
      { id, nameKey: foldName(name), solarBirthDate },
    ),
  );
}
