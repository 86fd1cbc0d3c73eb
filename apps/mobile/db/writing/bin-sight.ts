// What a binning saw of the records that it hides. It travels in the stamp of `binnedAt`, under digests of their keys.
import { AUTHORS, digestOf, isBare, keyOf, knowledgeOf, stampsByField, type Change, type Stamp } from '@saju/records';

type Stamps = Iterable<[string, Stamp]>;

const besidesBin = (stamps: Stamps) => [...stamps].filter(([field]) => field !== 'binnedAt');

const sightKey = (change: Change, author: string) => digestOf(`${keyOf(change)} ${author}`);

/** Knowing an author's later change means knowing the earlier, except in a copy's blanks: another merge may fill them. */
const blankKey = (change: Change, field: string) => sightKey(change, `without ${field}`);

/** Format 2 knew a record by one digest of all its edits. Its bins hold these, and its devices look for them in ours. */
function wholeDigests(change: Change): string[] {
  const edits = besidesBin(stampsByField(change)).flatMap(([, { at, by }]) => (at > 0 ? `${at} ${by}` : []));
  return edits.length > 0 ? [digestOf(keyOf(change) + [...new Set(edits)].sort().join())] : [];
}

/** The stamp of a binning that sees these records. */
export function withSightOf(stamp: Stamp, hidden: Change[]): Stamp {
  const sight = hidden.flatMap((change) => {
    const known = knowledgeOf(besidesBin(Object.entries(change.stamps ?? {})).map(([, each]) => each));
    const blanks = [...stampsByField(change)].filter(
      ([field, { by }]) => by === AUTHORS.copy && change.record[field] === '',
    );
    return [
      ...blanks.map(([field]) => [blankKey(change, field), 0]),
      ...Object.entries(known).map(([author, at]) => [sightKey(change, author), at]),
      ...wholeDigests(change).map((digest) => [digest, 0]),
    ];
  });
  return { ...stamp, seen: Object.fromEntries(sight) };
}

/** The fields of a hidden record that the binning did not see. */
export function unseenBy(binning: Stamp, change: Change): string[] {
  const sight = binning.seen ?? {};
  function isSeen(field: string, stamp: Stamp) {
    if (isBare(binning)) return isBare(stamp) || stamp.at <= binning.at;
    const isFormat2 = AUTHORS.unbinning in sight;
    if (isFormat2) return wholeDigests(change).every((digest) => digest in sight);
    if (change.record[field] && blankKey(change, field) in sight) return false;
    return (sight[sightKey(change, stamp.by)] ?? -1) >= stamp.at;
  }
  return besidesBin(stampsByField(change)).flatMap(([field, stamp]) => (isSeen(field, stamp) ? [] : field));
}
