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
