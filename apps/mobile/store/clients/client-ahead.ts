import { readAhead } from '../data/queries';
import { groupsOf } from '../groups/groups';
import { historyCount, latestSession } from '../sessions/sessions';
import { clockNow } from '../shell/clock';
import { useDb } from '../shell/practice';
import { clientById } from './clients';

/** Followed at once by opening the client, whose first frame then has her counts and last visit, and nobody else's. */
export function useClientAhead() {
  const db = useDb();
  return (id: string) => {
    const queries = [clientById(id), historyCount(id), groupsOf(id), latestSession(id, clockNow())];
    return Promise.all(queries.map((each) => readAhead(db, each)));
  };
}
