// The two sides of a difference between a file and a record, in words.
import { pillarsText } from '@saju/intake';
import { type Client, type Practitioner, type GroupMember, type Session, withFreshChart } from '@saju/records';
import { birthBeside } from '../chart/birth-beside';
import { schoolName } from '../chart/school';
import { dateAndTime, dotted, firstWords } from '../format';
import type { Words } from '../i18n';
import { placeName } from '../places';

type Aspect = keyof Words['importAgain']['aspects'];
type Side = Client & Session & GroupMember & Practitioner & Record<Aspect, unknown>;

/** A birth with whatever tells it from the `other`, and its pillars on a line of their own. */
export function birthWithPillars(t: Words, birth: Client, other = birth): string {
  const own = withFreshChart(birth) ?? birth;
  // Another place's name says enough of its longitude.
  const beside = other.placeId === own.placeId ? other : { ...other, longitude: own.longitude };
  const words = dotted(
    t.chart.genders[own.gender],
    birthBeside(t, own, beside),
    schoolName(t, own.school),
    own.termChoice && t.importAgain.sides[own.termChoice.side],
  );
  return [words, pillarsText(own.pillars)].filter(Boolean).join('\n');
}

function sideText(t: Words, aspect: Aspect, side: Side, other: Side): string {
  switch (aspect) {
    case 'birth':
      return birthWithPillars(t, side, other);
    case 'at':
      return dateAndTime(side.at);
    case 'followUp':
      return dotted(side.followUp, side.followUpDone && t.importAgain.done);
    case 'memo':
      return side.memo.replaceAll('\n', ', ');
    case 'relation':
      return t.groups.relations[side.relation];
    case 'defaultPlaceId':
      return placeName(t, side.defaultPlaceId);
    case 'defaultSchool':
      return schoolName(t, side.defaultSchool) ?? t.importAgain.usualSchool;
    case 'sortPref':
      return t.clients.sorts[side.sortPref];
    default:
      return String(side[aspect] ?? '');
  }
}

const LEAD_IN = 15;

/** `brief` begins shortly before the two part, since a long note may differ only at its end. */
export function sidesOf(t: Words, { aspect, ours, theirs }: { aspect: Aspect; ours: object; theirs: object }) {
  const [here, there] = [ours as Side, theirs as Side];
  const whole = [sideText(t, aspect, here, there), sideText(t, aspect, there, here)].map(
    (text) => text || t.importAgain.empty,
  );
  const [one = [], other = []] = whole.map((text) => [...text]);
  const parting = one.findIndex((character, at) => character !== other[at]);
  const start = (parting < 0 ? one.length : parting) - LEAD_IN;
  const brief = [one, other].map((text) =>
    start > LEAD_IN ? `…${firstWords(text.slice(start).join(''), 60)}` : firstWords(text.join(''), 80),
  );
  return { whole, brief: aspect === 'birth' ? whole : brief };
}
