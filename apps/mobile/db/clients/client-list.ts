import type { Client, SortPref } from '@saju/records';
import { plannedFrom } from '@/lib/forms/session-form';
import { foldName } from '@/lib/search/fold';
import { INITIALS } from '@/lib/search/initials';
import type { Database } from '../connection/database';
import { pageOf, paging, type Order, type Page, type PageRequest } from '../reading/page';
import { decode } from '../reading/decode';

/** What tells a client from others wherever they are listed. */
export type ClientFacts = Pick<
  Client,
  'name' | 'gender' | 'calendarInput' | 'solarBirthDate' | 'lunarBirthDate' | 'lunarLeap' | 'memo'
> & { dayPillar: Client['pillars']['day'] };

export const CLIENT_FACTS = `
  name, gender, calendarInput, solarBirthDate, lunarBirthDate, lunarLeap, memo, pillars ->> 'day' AS dayPillar`;

/** What a row of a list shows of a client. */
export type ClientRow = ClientFacts &
  Pick<Client, 'id' | 'phone' | 'birthTime' | 'namedHour'> & {
    /** The time of the latest session that has taken place. */
    lastConsultedAt: string | null;
    /** The time of the next one that is planned. */
    plannedAt: string | null;
    /** Another client has this name, letter case and spaces aside. */
    hasNamesake: boolean;
  };

// The stored column is the time of the latest session of all, since a trigger cannot know when a planned one comes due.
const HAS_PLANS = 'clients.lastConsultedAt >= $plannedFrom';
const OWN_SESSIONS = 'FROM sessions WHERE clientId = clients.id AND shown';
const LAST_VISIT = `iif(
  ${HAS_PLANS}, (SELECT coalesce(max(at), '') ${OWN_SESSIONS} AND at < $plannedFrom), clients.lastConsultedAt
)`;

/** Takes `clientRowParams`. */
export const CLIENT_ROW = `
  id, phone, birthTime, namedHour, ${CLIENT_FACTS}, nullif(${LAST_VISIT}, '') AS lastConsultedAt,
  iif(${HAS_PLANS}, (SELECT min(at) ${OWN_SESSIONS} AND at >= $plannedFrom), NULL) AS plannedAt,
  EXISTS (
    SELECT 1 FROM clients AS other
    WHERE other.nameKey = clients.nameKey AND other.id <> clients.id AND other.shown
  ) AS hasNamesake`;

export const clientRowParams = (db: Database) => ({ plannedFrom: plannedFrom(db.now()) });

export const CLIENT_ORDERS: Record<SortPref, Order> = {
  name: { columns: ['nameKey', 'solarBirthDate', 'id'], direction: 'ASC' },
  recent: { columns: [LAST_VISIT, 'createdAt', 'id'], direction: 'DESC' },
  birth: { columns: ['solarBirthDate', 'nameKey', 'id'], direction: 'ASC' },
  created: { columns: ['createdAt', 'id'], direction: 'DESC' },
};

/** A page by latest visit is sorted from one page of the index, and the few clients who have a visit planned. */
function amongRecent(page: PageRequest): string {
  const { pastCursor, orderAndLimit } = paging(
    { columns: ['lastConsultedAt', 'createdAt', 'id'], direction: 'DESC' },
    page,
  );
  // A cursor is itself in the past, and a second bound could keep SQLite from starting at it.
  const past = page.after ? `${pastCursor} AND +lastConsultedAt < $plannedFrom` : 'lastConsultedAt < $plannedFrom';
  return `rowid IN (
    SELECT rowid FROM clients WHERE shown AND ${HAS_PLANS}
    UNION ALL SELECT * FROM (SELECT rowid FROM clients WHERE shown AND ${past} ${orderAndLimit})
  )`;
}

/**
 * By name; latest visit first, then those who never came; oldest birth first; or newest client first.
 * `initial`, a letter of the index, narrows the list by name.
 */
export async function listClients(
  db: Database,
  sort: SortPref,
  page: PageRequest & { initial?: string } = {},
): Promise<Page<ClientRow>> {
  const [from, to] = (sort === 'name' && INITIALS[page.initial ?? '']) || [];
  const after = page.after ?? (from ? [from, '', ''] : null);
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(CLIENT_ORDERS[sort], { ...page, after });
  const among = sort === 'recent' ? amongRecent(page) : to ? 'shown AND nameKey < $to' : 'shown';
  const rows = await db.all<Record<string, unknown>>(
    `SELECT ${CLIENT_ROW}, ${cursorColumn} FROM clients WHERE ${among} AND ${pastCursor} ${orderAndLimit}`,
    { ...params, ...clientRowParams(db), ...(to && { to }) },
  );
  return pageOf<ClientRow>(decode(rows, { dayPillar: 'json', hasNamesake: 'flag' }), page);
}

/** The letters of the index under which there is a client. */
export async function listInitials(db: Database): Promise<string[]> {
  const rows = await db.all<{ key: string }>(
    `SELECT key FROM json_each($initials)
     WHERE EXISTS (SELECT 1 FROM clients WHERE shown AND nameKey >= value ->> 0 AND nameKey < value ->> 1)`,
    { initials: JSON.stringify(INITIALS) },
  );
  return rows.map(({ key }) => key);
}

/** When the first of the planned visits is, after which lists of clients must be read again. */
export async function findNextPlanned(db: Database): Promise<string | null> {
  const [row] = await db.all<{ at: string | null }>(
    'SELECT min(at) AS at FROM sessions WHERE shown AND at >= $plannedFrom',
    clientRowParams(db),
  );
  return row?.at ?? null;
}

/** Clients other than `id` with this name and solar birth date: perhaps the person being added. */
export function findSameClients(
  sql: Pick<Database, 'all'>,
  { id, name, solarBirthDate }: Pick<Client, 'id' | 'name' | 'solarBirthDate'>,
): Promise<{ id: string }[]> {
  return sql.all(
    'SELECT id FROM clients WHERE shown AND nameKey = $nameKey AND solarBirthDate = $solarBirthDate AND id <> $id',
    { id, nameKey: foldName(name), solarBirthDate },
  );
}
