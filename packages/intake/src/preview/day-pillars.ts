import { calculateChart, CORRECTIONS, type Pillar, RAT_HOURS, type School, wholeSchool } from '@saju/engine';
import { birthOf } from '@saju/records';
import { clientContent, type Defaults } from '../records/to-records';
import { eachPaced, type Pace } from '../pace';
import type { ReadClient } from '../people/types';

export interface DayPillarCheck {
  /** How many clients have a day pillar in the file. */
  given: number;
  /** Those whose own differs from the default school's. */
  differing: { client: ReadClient; theirs: Pillar; ours: Pillar }[];
  /** The school that matches most, if that is more than the default does. */
  better?: { school: School; matches: number };
}

/** Holds the practitioner's own day pillars against each school. */
export async function checkDayPillars(clients: ReadClient[], defaults: Defaults, pace: Pace): Promise<DayPillarCheck> {
  const own = wholeSchool(defaults.school);
  const changes = ({ correction, ratHour }: School) =>
    Number(correction !== own.correction) + Number(ratHour !== own.ratHour);
  // Of schools that match as many, the one nearest the default comes first.
  const tally = RAT_HOURS.flatMap((ratHour) => CORRECTIONS.map((correction) => ({ ...own, correction, ratHour })))
    .sort((a, b) => changes(a) - changes(b))
    .map((school) => ({ school, matches: 0 }));
  const check: DayPillarCheck = { given: 0, differing: [] };

  await eachPaced(clients, pace, (client) => {
    const theirs = client.dayPillar;
    if (!theirs) return;
    check.given++;
    const birth = birthOf(clientContent(client, '', defaults));
    tally.forEach((entry, index) => {
      const ours = calculateChart({ ...birth, school: entry.school }).pillars.day;
      if (ours.stem === theirs.stem && ours.branch === theirs.branch) entry.matches++;
      else if (index === 0) check.differing.push({ client, theirs, ours });
    });
  });
  const best = tally.reduce((most, entry) => (entry.matches > most.matches ? entry : most));
  return best === tally[0] ? check : { ...check, better: best };
}
