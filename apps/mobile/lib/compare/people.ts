// Clients set side by side. A birth that may lie on either side of a term has two charts, and both are read.
import {
  type Element,
  elementCounts,
  type Pillars,
  type Position,
  type Relation,
  relationsBetween,
} from '@saju/engine';
import { birthOf, type Client } from '@saju/records';
import { chartOf } from '../chart/chart-of';
import type { Words } from '../i18n';
import { labelAmong } from './namesakes';

export interface Person {
  client: Client;
  /** The name, with what tells it from a namesake among those shown. */
  label: string;
  pillars: Pillars;
  /** The pillars on the term's other side, unless the practitioner has settled on a side. */
  otherwise?: Pillars;
  settledSide?: 'before' | 'after';
}

export function peopleOf(t: Words, clients: Client[]): Person[] {
  return clients.map((client) => {
    const label = labelAmong(t, client, clients);
    const { pillars, uncertainty } = chartOf(client) ?? { pillars: client.pillars, uncertainty: null };
    if (!uncertainty) return { client, label, pillars };
    if (birthOf(client).termSide) return { client, label, pillars, settledSide: uncertainty.side };
    const { year, month } = uncertainty.other;
    return { client, label, pillars, otherwise: { ...pillars, year, month } };
  });
}

const candidatesOf = ({ pillars, otherwise }: Person) => (otherwise ? [pillars, otherwise] : [pillars]);

/** What a pillar in doubt would be on the term's other side. */
export function otherPillar({ pillars, otherwise }: Person, position: Position) {
  const other = otherwise?.[position];
  return other?.branch === pillars[position]?.branch ? undefined : other;
}

/** `uncertain`: it holds on one side of a term only. */
export type Meeting = Relation & { id: string; uncertain: boolean };

const dayBranchesIn = ({ positions }: Relation) => positions.filter((position) => position === 'day').length;

/** How two people's day stems and branches meet in any of their charts, day branches first. */
export function meetingsOf(one: Person, other: Person): { dayStems: Relation | null; branches: Meeting[] } {
  const readings = candidatesOf(one).flatMap((own) =>
    candidatesOf(other).map((theirs) => relationsBetween(own, theirs)),
  );
  const found = readings.flatMap(({ branches }) =>
    branches.map((relation) => ({ ...relation, id: [relation.kind, relation.positions, relation.characters].join() })),
  );
  const distinct = new Map(found.map((relation) => [relation.id, relation]));
  const branches = [...distinct.values()]
    .map((relation) => ({
      ...relation,
      uncertain: found.filter(({ id }) => id === relation.id).length < readings.length,
    }))
    .sort((first, second) => dayBranchesIn(second) - dayBranchesIn(first));
  return { dayStems: readings[0]!.dayStems, branches };
}

/** How often an element occurs: two figures, the lower first, if that depends on the side of a term. */
export const countsOf = (person: Person, element: Element): number[] =>
  [...new Set(candidatesOf(person).map((pillars) => elementCounts(pillars)[element]))].sort();
