// What a losing text or birth is kept as. Its id derives from its stamp, so every device that merges makes the same one.
import type { Change, Row, Stamp } from '../changes';
import { derivedId } from '../ids';
import { CHART_COLUMNS, describe } from '../kinds';
import { compareStamps, COPIED, fieldsOf, packStamps, stampIn, stampsByField, withTimes } from './stamps';

const keptId = ({ id }: Row, field: string, { at, by }: Stamp) => derivedId(String(id), `${field}:${at}:${by}`);

/** The loser as a session of its own, beside the winner. The follow-up stays with the winner. */
function conflictCopy(loser: Change, lost: Map<string, Stamp>, winner: Change): Change[] {
  const latest = [...lost.values()].sort(compareStamps).at(-1);
  if (!latest) return [];
  const isSession = loser.kind === 'session';
  const own = { conflictCopy: true, ...(isSession && { followUp: null, followUpDone: false, binnedAt: null }) };
  const stamps = new Map(
    [...fieldsOf(loser.kind, { ...loser.record, ...own }).keys()].map((field) => [field, lost.get(field) ?? COPIED]),
  );
  if (isSession && winner.stamps) stamps.set('clientId', stampIn(winner.stamps, 'clientId'));
  const record = {
    ...loser.record,
    ...own,
    id: keptId(loser.record, 'copy', latest),
    ...(isSession && { clientId: winner.record.clientId }),
  };
  return [withTimes({ kind: loser.kind, record, stamps: packStamps(stamps) })];
}

function rivals({ kind, record }: Change, lost: Map<string, Stamp>): Change[] {
  const fields = fieldsOf(kind, record);
  const { id: clientId, ownerId, createdAt, updatedAt } = record;
  return [...lost].map(([field, { at, by }]) => {
    const columns = fields.get(field)?.filter((column) => !CHART_COLUMNS.some((cached) => cached === column)) ?? [];
    const values = Object.fromEntries(columns.map((column) => [column, record[column]]));
    const id = keptId(record, field, { at, by });
    const rival = { id, clientId, ownerId, lost: values, createdAt, updatedAt, deletedAt: null };
    return withTimes({ kind: 'rival', record: rival, stamps: { '*': { at, by } } });
  });
}

/** The records that keep these fields of `loser`. An empty text needs none. */
export function keep(loser: Change, fields: string[], winner: Change): Change[] {
  const { kept, keptAs } = describe(loser.kind);
  const worthKeeping = (field: string) => fields.includes(field) && kept.includes(field) && loser.record[field] !== '';
  const lost = new Map([...stampsByField(loser)].filter(([field]) => worthKeeping(field)));
  return keptAs === 'copy' ? conflictCopy(loser, lost, winner) : rivals(loser, lost);
}
