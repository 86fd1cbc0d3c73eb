import { BRANCH_HANJA, isPeriod, type Period, type Position, type Relation, STEM_HANJA } from '@saju/engine';
import { dotted } from '../format';
import type { Words } from '../i18n';

export interface RelationLine {
  name: string;
  hanja: string;
  /** Where each character stands, in their order: "월운 · 연간, 월간". */
  places: string;
}

/** A line for each relation. One that holds in several places, since a character repeats, is still one line. */
export function relationLines(t: Words, relations: Relation<Position | Period>[]): RelationLine[] {
  const lines = new Map<string, { name: string; hanja: string; places: Set<string>[] }>();
  for (const { kind, part, positions, characters, hanja: customary } of relations) {
    const found = positions.map((at, index) => ({
      character: (part === 'stem' ? STEM_HANJA : BRANCH_HANJA).charAt(characters[index]!),
      place: isPeriod(at) ? t.luck.periods[at] : t.vocabulary.positions[at] + t.vocabulary.parts[part],
    }));
    // A pair with luck reads from the luck. Otherwise the characters keep their customary order.
    if (found.length > 2 || !positions.some(isPeriod))
      found.sort((a, b) => customary.indexOf(a.character) - customary.indexOf(b.character));
    const hanja = found.map(({ character }) => character).join('');
    const line = lines.get(kind + hanja) ?? { name: t.vocabulary.relations[kind], hanja, places: [] };
    found.forEach(({ place }, index) => (line.places[index] = new Set(line.places[index]).add(place)));
    lines.set(kind + hanja, line);
  }
  return [...lines.values()].map((line) => ({
    ...line,
    places: dotted(...line.places.map((each) => [...each].join(', '))),
  }));
}
