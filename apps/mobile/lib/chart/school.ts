import { CORRECTIONS, DEFAULT_SCHOOL, isSameSchool, type School, type SchoolChart, wholeSchool } from '@saju/engine';
import { dotted } from '../format';
import type { Words } from '../i18n';

export const SCHOOL_PARTS = ['correction', 'ratHour', 'startingAge'] as const;

const BY_USE: School['correction'][] = ['trueSolar', 'flat30', 'longitude', 'clock'];

/** A school by the rules in which it departs from the default: "−30분 보정 · 야자시". The default has no name. */
export function schoolName(
  t: Words,
  school: School | null,
  parts: readonly (keyof School)[] = SCHOOL_PARTS,
): string | undefined {
  const whole = wholeSchool(school);
  return (
    dotted(...parts.map((part) => whole[part] !== DEFAULT_SCHOOL[part] && t.school.names[whole[part]])) || undefined
  );
}

/** Records hold the default school as null. */
export const storedSchool = (school: School) => (isSameSchool(school, null) ? null : school);

/** Of the schools that give a chart, the one that changes fewest rules, with the commonest correction among equals. */
export function nearestSchool(own: School, { schools }: SchoolChart): School {
  const distance = ({ correction, ratHour }: School) =>
    10 * (Number(correction !== own.correction) + Number(ratHour !== own.ratHour)) + BY_USE.indexOf(correction);
  return schools.map(({ school }) => school).reduce((best, each) => (distance(each) < distance(best) ? each : best));
}

/** A line for each correction, with its time. The 子 hour's rule is named only where it matters. */
export function schoolLines(t: Words, schools: SchoolChart['schools']): string[] {
  return CORRECTIONS.flatMap((correction) => {
    const [first, second] = schools.filter(({ school }) => school.correction === correction);
    if (!first) return [];
    const time = first.timeUsed ? `\u00a0${first.timeUsed.slice(11, 16)}` : '';
    return dotted(t.school.names[correction] + time, !second && t.school.names[first.school.ratHour]);
  });
}
