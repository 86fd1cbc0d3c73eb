import { BRANCH_HANJA, type Position, type Relation, STEM_HANJA } from '@saju/engine';
import { schoolName } from '../chart/school';
import { dotted } from '../format';
import type { Words } from '../i18n';
import { otherPillar, type Person } from './people';

/** What must be known of a chart that is shown without its details. */
export const caveatsOf = (t: Words, person: Person) =>
  dotted(
    otherPillar(person, 'year') && t.compare.yearUncertain,
    person.otherwise && t.chart.monthUncertain,
    person.settledSide && t.compare.settled(t.chart.sides[person.settledSide]),
    schoolName(t, person.client.school),
  );

export const BETWEEN = ' ↔\ufe0e ';

/** "성춘향 월지 卯 ↔ 이몽룡 일지 酉" */
export function meetingPlaces(
  { vocabulary }: Words,
  one: Person,
  other: Person,
  { part, positions, characters }: Relation,
) {
  const hanja = part === 'stem' ? STEM_HANJA : BRANCH_HANJA;
  const place = (at: Position, side: number) =>
    `${(side ? other : one).label} ${vocabulary.positions[at]}${vocabulary.parts[part]} ${hanja[characters[side]!]}`;
  return positions.map(place).join(BETWEEN);
}
