// Two versions of a record become one. The server and every device merge by this one function, in any order.
import { withFreshChart } from '../birth';
import type { Change, Row, Stamp } from '../changes';
import { CHART_COLUMNS, keptFields } from '../kinds';
import type { Client } from '../records';
import { keep } from './keep';
import {
  AUTHORS,
  canonical,
  compareStamps,
  covers,
  fieldsOf,
  packStamps,
  stampIn,
  stampsByField,
  withTimes,
  writtenOver,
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

/** Format 2 did not note which phone number an edit replaced, so such an edit counts as made on top. */
const isBlind = (field: string, { at, seen }: Stamp) => field === 'phone' && at > 0 && !seen;

function mergeFields(one: Change, other: Change): Merged {
  const { kind } = one;
  const sides = [sideOf(one), sideOf(other)];
  const stamps = new Map<string, Stamp>();
  const columns: [string, unknown][] = [];
  const lost: { field: string; change: Change }[] = [];

  for (const field of new Set(sides.flatMap((side) => [...side.keys()]))) {
    const [winner, loser] = sides.flatMap((side) => side.get(field) ?? []).sort(winnerFirst) as [Candidate, Candidate?];
    let { stamp } = winner;
    if (loser && keptFields(kind).includes(field) && !covers(stamp, loser.stamp) && !isBlind(field, stamp)) {
      // Whoever replaces a value that two authors agreed on has seen both.
      if (loser.value === winner.value) stamp = writtenOver(stamp, [stamp, loser.stamp]);
      else lost.push({ field, change: loser.change });
    } else if (
      loser?.stamp.seen &&
      compareStamps(stamp, loser.stamp) === 0 &&
      canonical(stamp) !== canonical(loser.stamp)
    ) {
      stamp = writtenOver(stamp, [stamp, loser.stamp]);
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

/** Both must be `stamped`. The later deletion or deliberate return decides whether the record exists. */
export function merge(one: Change, other: Change): Merged {
  const isOtherLater = other.life && (!one.life || compareStamps(other.life, one.life) > 0);
  const [later, earlier] = isOtherLater ? [other, one] : [one, other];
  const { life } = later;
  if (earlier.life?.saw) return [later];
  if (!life?.saw) {
    const [merged, ...kept] = mergeFields(one, other);
    return [withTimes({ ...merged, life }), ...kept];
  }
  const { saw } = life;
  const stamps = [...stampsByField(earlier)];
  // A bare row carries `deletedAt` as it does any other field.
  const undeleting = stamps.find(([, { at, by }]) => by === AUTHORS.bareRow && at > life.at)?.[1];
  if (undeleting) return [withTimes({ ...earlier, life: { at: undeleting.at, by: undeleting.by } })];
  const unseen = stamps.flatMap(([field, stamp]) => (covers(stampIn(saw, field), stamp) ? [] : field));
  return [withTimes(later), ...keep(earlier, unseen)];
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
