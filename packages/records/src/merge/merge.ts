// Two versions of a record become one. The server and every device merge by this one function, in any order.
import { withFreshChart } from '../birth';
import type { Change, Life, Row, Stamp } from '../changes';
import { CHART_COLUMNS, describe } from '../kinds';
import type { Client } from '../records';
import { keep } from './keep';
import { isBare } from './rows';
import {
  CAME_BACK,
  canonical,
  compareStamps,
  covers,
  fieldsOf,
  packStamps,
  seenOf,
  stampIn,
  stampsByField,
  withTimes,
} from './stamps';

/** The merged record, then the new records that keep what lost. */
type Merged = [Change, ...Change[]];

const UNCOMPARED: readonly string[] = ['timeZone', ...CHART_COLUMNS];

/** A field as text that is equal where the values are. A column that is null and one that is left out are alike. */
export function valueOf(record: object, columns: string[]): string {
  const entered = Object.entries(record).filter(
    ([column, value]) => value != null && columns.includes(column) && !UNCOMPARED.includes(column),
  );
  return canonical(Object.fromEntries(entered));
}

function sideOf(change: Change) {
  const stamps = stampsByField(change);
  const fields = [...fieldsOf(change.kind, change.record)].map(
    ([field, columns]) =>
      [field, { change, columns, stamp: stamps.get(field) as Stamp, value: valueOf(change.record, columns) }] as const,
  );
  return new Map(fields);
}

type Candidate = NonNullable<ReturnType<ReturnType<typeof sideOf>['get']>>;

/** Under one stamp the longer value wins, so that a release which left out part of it erases nothing. */
const winnerFirst = (one: Candidate, other: Candidate) =>
  compareStamps(other.stamp, one.stamp) ||
  other.value.length - one.value.length ||
  (one.value === other.value ? other.columns.length - one.columns.length : one.value < other.value ? 1 : -1);

/** The cache follows the merged birth and school. A birth that this release cannot calculate keeps its own. */
const withChart = (record: Row): Row => withFreshChart(record as Client) ?? record;

function mergeFields(one: Change, other: Change): Merged {
  const { kind } = one;
  const sides = [sideOf(one), sideOf(other)];
  const stamps = new Map<string, Stamp>();
  const columns: [string, unknown][] = [];
  const lost: { field: string; change: Change }[] = [];

  for (const field of new Set(sides.flatMap((side) => [...side.keys()]))) {
    const [winner, loser] = sides.flatMap((side) => side.get(field) ?? []).sort(winnerFirst) as [Candidate, Candidate?];
    let { stamp } = winner;
    if (loser && describe(kind).kept.includes(field) && !covers(stamp, loser.stamp)) {
      // Whoever replaces a value that two authors agreed on has seen both.
      if (loser.value === winner.value) stamp = { ...stamp, seen: seenOf([stamp, loser.stamp]) };
      else lost.push({ field, change: loser.change });
    } else if (
      loser?.stamp.seen &&
      compareStamps(stamp, loser.stamp) === 0 &&
      canonical(stamp) !== canonical(loser.stamp)
    ) {
      stamp = { ...stamp, seen: seenOf([stamp, loser.stamp]) };
    }
    stamps.set(field, stamp);
    for (const column of winner.columns) columns.push([column, winner.change.record[column]]);
  }

  const { id, ownerId, updatedAt, deletedAt } = { ...other.record, ...one.record };
  const createdAt = [one, other].map(({ record }) => record.createdAt).sort()[0] as string;
  const ids = Object.entries({ id, ownerId }).filter(([, value]) => value !== undefined);
  const record = { ...Object.fromEntries([...ids, ...columns]), createdAt, updatedAt, deletedAt };
  const merged = { kind, record: kind === 'client' ? withChart(record) : record, stamps: packStamps(stamps) };
  const lostBy = (side: Change) => lost.filter(({ change }) => change === side).map(({ field }) => field);
  return [merged, ...[one, other].flatMap((side) => keep(side, lostBy(side), merged))];
}

/** The life of a record that returns, as `content` has it, because its deletion did not know all. */
export function returnAfter(deletion: Life, content: Change, by = CAME_BACK): Life {
  const held = stampsByField(content).get('birth');
  const deleted = deletion.saw && !isBare(deletion) && stampIn(deletion.saw, 'birth');
  const isBehind = held && deleted && compareStamps(deleted, held) > 0;
  return { at: deletion.at + 1, by, ...(isBehind && { missedBirth: deleted }) };
}

/** Whether a client came back with a birth that had been corrected, and nobody has looked at it since. */
export function hasOutdatedBirth(change: Change): boolean {
  const [held, missed] = [stampsByField(change).get('birth'), change.life?.missedBirth];
  return Boolean(held && missed && compareStamps(missed, held) > 0);
}

/**
 * A deletion holds only over what it saw. That of a bare row cannot tell what it saw, so it also holds over older
 * edits, unless a text would be lost.
 */
function meetDeletion(content: Change, life: Life): Merged {
  const { saw } = life;
  if (!saw) return [{ ...content, life }];
  const { kept, keptAs } = describe(content.kind);
  const unseen = [...stampsByField(content)].filter(([field, stamp]) =>
    kept.includes(field) ? !covers(stampIn(saw, field), stamp) : compareStamps(stampIn(saw, field), stamp) < 0,
  );
  const isTextWithoutCopy = (field: string) => keptAs === 'rival' && kept.includes(field) && content.record[field];
  if (unseen.some(([field, { at }]) => !isBare(life) || at > life.at || isTextWithoutCopy(field))) {
    return [{ ...content, life: returnAfter(life, content) }];
  }
  const fields = keptAs === 'copy' ? unseen.map(([field]) => field) : [];
  return [{ ...content, life }, ...keep(content, fields, content)];
}

/** Both must be `stamped`. A deleted record that still has `stamps` has its content too, as on a device before a purge. */
export function merge(one: Change, other: Change): Merged {
  const isOtherLater = other.life && (!one.life || compareStamps(other.life, one.life) > 0);
  const later = isOtherLater ? other : one;
  const [content, ...kept]: Merged =
    one.stamps && other.stamps ? mergeFields(one, other) : [[one, other].find(({ stamps }) => stamps) ?? later];
  const [merged, ...rescued]: Merged = later.life ? meetDeletion(content, later.life) : [content];
  return [withTimes(merged), ...kept, ...rescued];
}

/** Whether two versions say the same, the cached chart aside. */
export function isSameVersion(one: Change, other: Change): boolean {
  const gist = (change: Change) =>
    canonical(
      change.life?.saw
        ? change.life
        : {
            life: change.life,
            createdAt: change.record.createdAt,
            fields: Object.fromEntries([...sideOf(change)].map(([field, { stamp, value }]) => [field, [stamp, value]])),
          },
    );
  return gist(one) === gist(other);
}
