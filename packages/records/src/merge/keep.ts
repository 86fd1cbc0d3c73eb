// What a losing or unseen value is kept as. Its id derives from its stamp, so every device that merges makes the same one.
import type { Change, Row, Stamp } from '../changes';
import { derivedId } from '../ids';
import { CHART_COLUMNS, describe, keptFields, textsIn, type KeptKind } from '../kinds';
import { NO_CLIENT } from '../records';
import { compareStamps, COPIED, fieldsOf, packStamps, stampIn, stampsByField, withTimes } from './stamps';

/** `lost` has the stamps of the fields to keep. There is no `winner` where the record was deleted. */
type Keeper = (loser: Change, lost: Map<string, Stamp>, winner?: Change) => Change[];

const keptId = ({ id }: Row, field: string, { at, by }: Stamp) => derivedId(String(id), `${field}:${at}:${by}`);

/** The loser as a record of its own, but for the values in `own`. */
function copyOf({ kind, record }: Change, stamps: Map<string, Stamp>, own: object, ownStamps = {}): Change[] {
  const latest = [...stamps.values()].sort(compareStamps).at(-1) as Stamp;
  const copy = { ...record, ...own, conflictCopy: true, id: keptId(record, 'copy', latest), deletedAt: null };
  const known = new Map<string, Stamp>([...stamps, ...Object.entries<Stamp>(ownStamps)]);
  const all = new Map([...fieldsOf(kind, copy).keys()].map((field) => [field, known.get(field) ?? COPIED]));
  return [withTimes({ kind, record: copy, stamps: packStamps(all) })];
}

/** Beside the winner, which keeps the follow-up. Of a deleted session only the unseen texts stay, without a client. */
const sessionCopy: Keeper = (loser, lost, winner) => {
  const own = { followUp: null, followUpDone: false, binnedAt: null };
  if (winner?.stamps) {
    const { clientId } = winner.record;
    return copyOf(loser, lost, { ...own, clientId }, { clientId: stampIn(winner.stamps, 'clientId') });
  }
  const deleted = textsIn(loser).flatMap((field) => (lost.has(field) ? [] : [[field, '']]));
  const { clientId, formerClientId } = loser.record;
  const homeless = { clientId: NO_CLIENT, formerClientId: clientId === NO_CLIENT ? formerClientId : clientId };
  return copyOf(loser, lost, { ...own, ...Object.fromEntries(deleted), ...homeless });
};

const rivals: Keeper = ({ kind, record }, lost) => {
  const fields = fieldsOf(kind, record);
  const { id: clientId, ownerId, createdAt, updatedAt } = record;
  return [...lost].map(([field, { at, by }]) => {
    const columns = fields.get(field)?.filter((column) => !CHART_COLUMNS.some((cached) => cached === column)) ?? [];
    const values = Object.fromEntries(columns.map((column) => [column, record[column]]));
    const id = keptId(record, field, { at, by });
    const rival = { id, clientId, ownerId, lost: values, createdAt, updatedAt, deletedAt: null };
    return withTimes({ kind: 'rival', record: rival, stamps: { '*': { at, by } } });
  });
};

const KEEPERS: Record<KeptKind, Keeper> = {
  client: rivals,
  session: sessionCopy,
  phrase: (loser, lost) => copyOf(loser, lost, {}),
};

/** The records that keep these fields of `loser`. An empty text needs none, and only texts outlast a deletion. */
export function keep(loser: Change, fields: string[], winner?: Change): Change[] {
  const kept = winner ? keptFields(loser.kind) : describe(loser.kind).texts;
  const worthKeeping = (field: string) => fields.includes(field) && kept.includes(field) && loser.record[field] !== '';
  const lost = new Map([...stampsByField(loser)].filter(([field]) => worthKeeping(field)));
  return lost.size > 0 ? KEEPERS[loser.kind as KeptKind](loser, lost, winner) : [];
}
