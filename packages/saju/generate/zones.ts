// Zone history from the IANA database. moment-timezone carries the newer release, so it decides the offsets.
// It does not say which part of an offset is daylight saving; @tubular/time does.
import { initTimezoneLarge, Timezone } from '@tubular/time';
import moment from 'moment-timezone';
import { FIRST_YEAR, LAST_YEAR, SECOND_MS, type Instant } from '../src/time/civil';

interface Change {
  at: Instant;
  standardSeconds: number;
  daylightSeconds: number;
}

const FROM = Date.UTC(FIRST_YEAR - 1, 0, 1);
const UNTIL = Date.UTC(LAST_YEAR + 2, 0, 1);

initTimezoneLarge();

function ianaChanges(name: string): Change[] {
  const offsets = moment.tz.zone(name);
  if (!offsets) throw new Error(`The IANA database has no zone ${name}`);
  const parts = Timezone.from(name);
  const moments = [...offsets.untils, ...(parts.getAllTransitions() ?? []).map((change) => change.transitionTime)];
  const inRange = moments.filter((at) => at > FROM && at < UNTIL).sort((a, b) => a - b);
  return [FROM, ...inRange].map((at) => {
    const total = Math.round(-offsets.utcOffset(at) * 60);
    const [olderTotal = total, olderDaylight = 0] = parts.getOffsets(at);
    // The clock that a zone has settled on for good is its standard time, and so is Ireland's "negative saving".
    const settled = at >= offsets.untils.at(-2)!;
    const daylightSeconds = settled ? 0 : Math.max(total - (olderTotal - olderDaylight), 0);
    return { at, standardSeconds: total - daylightSeconds, daylightSeconds };
  });
}

/** Korea had no standard time before April 1908. By this app's rule, clock times until then are read at 135°E. */
function seoulChanges(): Change[] {
  const [before, first, ...later] = ianaChanges('Asia/Seoul').filter(isNew);
  return [{ ...before!, standardSeconds: 9 * 3600 }, { ...first!, at: Date.parse('1908-04-01T00:00+09:00') }, ...later];
}

const clockOf = ({ standardSeconds, daylightSeconds }: Change) => `[${standardSeconds},${daylightSeconds}]`;

const isNew = (change: Change, i: number, all: Change[]) => i === 0 || clockOf(change) !== clockOf(all[i - 1]!);

function changesOf(name: string): Change[] {
  const changes = name === 'Asia/Seoul' ? seoulChanges() : ianaChanges(name).filter(isNew);
  // The last period runs on for ever, so it must not be a southern summer.
  return changes.slice(0, changes.findLastIndex((change) => change.daylightSeconds === 0) + 1);
}

/**
 * A zone is three fields, with all text in base 36:
 * 1. its distinct clocks, as standard and daylight seconds;
 * 2. its distinct steps, each a clock's index in one digit and then how many seconds it lasts (the first period's
 *    "length" is its end counted from 1970, and the last has none);
 * 3. the steps in order of time, two digits each.
 */
function pack(changes: Change[]): string {
  const clocks = [...new Set(changes.map(clockOf))];
  const steps = changes.map((change, i) => {
    const lengthMs = (changes[i + 1]?.at ?? change.at) - (i === 0 ? 0 : change.at);
    return clocks.indexOf(clockOf(change)).toString(36) + (lengthMs / SECOND_MS).toString(36);
  });
  const distinct = [...new Set(steps)];
  const order = steps.map((step) => distinct.indexOf(step).toString(36).padStart(2, '0'));
  return `[[${clocks.join(',')}], '${distinct.join(' ')}', '${order.join('')}']`;
}

export function zonesTable(names: string[]): string {
  const rows = [...new Set(names)].sort().map((name) => `  '${name}': ${pack(changesOf(name))},`);
  return `// IANA time zone database ${moment.tz.dataVersion}.
export const ZONES: Record<string, [clocks: [number, number][], steps: string, order: string]> = {
${rows.join('\n')}
};
`;
}
