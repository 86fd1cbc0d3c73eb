// Relations as practitioners write them: 丁壬합, 丑未충·형, 亥卯未 삼합.
import {
  BRANCH_HANJA,
  isPeriod,
  type Period,
  PERIODS,
  type Position,
  POSITIONS,
  type Relation,
  RELATION_KINDS,
  STEM_HANJA,
} from '@saju/engine';
import { dotted } from '../format';
import type { Words } from '../i18n';

export type Found = Relation<Position | Period>;

export interface RelationLine {
  /** In their customary order, wherever they stand. */
  hanja: string;
  /** All its kinds: "충·형". */
  name: string;
  /** "丑未충·형" */
  written: string;
  /** Where each character stands, in their order: "연간, 월간 · 월운". */
  places: string;
}

const PLACES = [...PERIODS, ...POSITIONS];

function kindName(t: Words, { kind, hanja }: Found) {
  if (hanja[0] === hanja[1]) return t.luck.selfPunishment;
  return t.luck.shortKinds[kind] ?? t.vocabulary.relations[kind];
}

function lineOf(t: Words, relations: Found[], brief: boolean): RelationLine {
  const { hanja, part } = relations[0]!;
  const ending = (brief ? t.vocabulary.afterPositions : t.vocabulary.parts)[part];
  const name = t.luck.kinds([...new Set(relations.map((relation) => kindName(t, relation)))]);
  const placesOf = (character: string) => {
    const index = (part === 'stem' ? STEM_HANJA : BRANCH_HANJA).indexOf(character);
    return PLACES.filter((at) => relations.some((each) => each.characters[each.positions.indexOf(at)] === index))
      .map((at) => (isPeriod(at) ? t.luck.periods[at] : t.vocabulary.positions[at] + ending))
      .join(', ');
  };
  return { hanja, name, written: t.luck.relation(hanja, name), places: dotted(...[...new Set(hanja)].map(placesOf)) };
}

/** Two periods of luck make a half harmony whatever the chart, but it is not written beside the whole. */
const isCompleted = ({ kind, positions }: Found, among: Found[]) =>
  kind === 'halfHarmony' &&
  among.some((whole) => whole.kind === 'threeHarmony' && positions.every((at) => whole.positions.includes(at)));

/** A line for each set of characters, with all its kinds and all the places where it stands. `brief` ones are "day" for "day branch". */
export function relationLines(t: Words, relations: Found[], brief = false): RelationLine[] {
  const sets = new Map<string, Found[]>();
  for (const relation of RELATION_KINDS.flatMap((kind) => relations.filter((each) => each.kind === kind))) {
    if (isCompleted(relation, relations)) continue;
    const key = [...relation.hanja].sort().join('');
    sets.set(key, [...(sets.get(key) ?? []), relation]);
  }
  return [...sets.values()].map((set) => lineOf(t, set, brief));
}
