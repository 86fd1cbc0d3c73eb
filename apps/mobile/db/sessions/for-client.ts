// A client's own sessions, as far as she may see them: nothing here reads a topic or a note.
import type { Session } from '@saju/records';
import { termsOf } from '@/lib/search/terms';
import type { Database } from '../connection/database';
import { decode } from '../reading/decode';
import { type Page, pageOf, type PageRequest, paging } from '../reading/page';
import { binder, holding } from '../search/conditions';
import { NEWEST_FIRST } from './session-lists';

type SessionForClient = Pick<Session, 'id' | 'at' | 'clientTitle' | 'conflictCopy'> & { firstLines: string };

/** Newest first: all, or those with every word of the query in the title or the text for the client. */
export async function listSessionsForClient(
  db: Database,
  clientId: string,
  query: string,
  page: PageRequest = {},
): Promise<Page<SessionForClient>> {
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, page);
  const { bind, bound } = binder();
  const words = termsOf(query).map(({ text }) => holding(text, bind)(`lower(clientTitle || char(10) || clientText)`));
  const rows = await db.all<Record<string, unknown>>(
    `SELECT id, at, clientTitle, conflictCopy, substr(ltrim(clientText, char(9, 10, 13, 32)), 1, 200) AS firstLines,
       ${cursorColumn}
     FROM sessions WHERE shown AND clientId = $clientId AND ${[...words, pastCursor].join(' AND ')} ${orderAndLimit}`,
    { ...params, ...bound, clientId },
  );
  return pageOf<SessionForClient>(decode(rows), page);
}
