// Combines, clashes and the like: names only, with no weight or verdict. One pair can hold several.
import { BRANCH_HANJA, presentPillars, STEM_HANJA, type Pillar, type Pillars, type Position } from '../sexagenary';
import { once } from '../tables/decode';

/** 천간합 천간충 삼합 반합 방합 육합 충 삼형 형 파 해 원진 귀문관, the order in which they are listed. */
export const RELATION_KINDS = [
  'stemCombine',
  'stemClash',
  'threeHarmony',
  'halfHarmony',
  'directional',
  'branchCombine',
  'branchClash',
  'threePunishment',
  'punishment',
  'break',
  'harm',
  'wonjin',
  'gwimun',
] as const;
export type RelationKind = (typeof RELATION_KINDS)[number];

/** 대운, 세운 and 월운. */
export const PERIODS = ['cycle', 'annual', 'monthly'] as const;
export type Period = (typeof PERIODS)[number];

export const isPeriod = (at: Period | Position): at is Period => PERIODS.includes(at as Period);

export interface Relation<At = Position> {
  kind: RelationKind;
  part: keyof Pillar;
  /** Two or three: periods of luck first, then from year to hour. Between charts, the first's and then the second's. */
  positions: At[];
  /** The stem or branch at each of `positions`. */
  characters: number[];
  /** The characters in their customary order, whatever their positions: `子午`, `申子辰`. */
  hanja: string;
}

export interface RelationsBetween {
  /** A `stemCombine`, a `stemClash` or neither. */
  dayStems: Relation | null;
  /** Each 육합, 충, 형, 파, 해 and 원진 over every pair of positions: the two day branches first, then either of them. */
  branches: Relation[];
}

export const RELATION_MEMBERS: Record<RelationKind, string> = {
  stemCombine: '甲己 乙庚 丙辛 丁壬 戊癸',
  stemClash: '甲庚 乙辛 丙壬 丁癸',
  threeHarmony: '申子辰 亥卯未 寅午戌 巳酉丑',
  halfHarmony: '申子 子辰 亥卯 卯未 寅午 午戌 巳酉 酉丑',
  directional: '寅卯辰 巳午未 申酉戌 亥子丑',
  branchCombine: '子丑 寅亥 卯戌 辰酉 巳申 午未',
  branchClash: '子午 丑未 寅申 卯酉 辰戌 巳亥',
  threePunishment: '寅巳申 丑戌未',
  punishment: '寅巳 巳申 寅申 丑戌 戌未 丑未 子卯 辰辰 午午 酉酉 亥亥',
  break: '子酉 丑辰 寅亥 卯午 巳申 未戌',
  harm: '子未 丑午 寅巳 卯辰 申亥 酉戌',
  wonjin: '子未 丑午 寅酉 卯申 辰亥 巳戌',
  gwimun: '子酉 丑午 寅未 卯申 辰亥 巳戌',
};

/** A pair is not listed again beside the set of three that it belongs to. */
const WHOLE_OF: Partial<Record<RelationKind, RelationKind>> = {
  halfHarmony: 'threeHarmony',
  punishment: 'threePunishment',
};

const BETWEEN_PEOPLE: RelationKind[] = ['branchCombine', 'branchClash', 'punishment', 'break', 'harm', 'wonjin'];

interface Placed<At> {
  position: At;
  pillar: Pillar;
}
type Rule = Pick<Relation, 'kind' | 'hanja'>;

const CHARACTERS = BRANCH_HANJA + STEM_HANJA;

/** The same number for the same characters in any order: a base-4 digit counts each of the 22. */
const keyOf = (characters: number[], offset = 0) => characters.reduce((key, index) => key + 4 ** (offset + index), 0);

const rulesByKey = once(() => {
  const rules = new Map<number, Rule[]>();
  for (const kind of RELATION_KINDS) {
    for (const hanja of RELATION_MEMBERS[kind].split(' ')) {
      const key = keyOf(hanja.split('').map((character) => CHARACTERS.indexOf(character)));
      rules.set(key, [...(rules.get(key) ?? []), { kind, hanja }]);
    }
  }
  return rules;
});

export const holdsRelation = (kind: RelationKind, ...branches: number[]) =>
  rulesByKey()
    .get(keyOf(branches))
    ?.some((rule) => rule.kind === kind) ?? false;

function relationsOf<At>(group: Placed<At>[], part: keyof Pillar): Relation<At>[] {
  const characters = group.map(({ pillar }) => pillar[part]);
  const rules = rulesByKey().get(keyOf(characters, part === 'stem' ? BRANCH_HANJA.length : 0)) ?? [];
  return rules.map(({ kind, hanja }) => ({ kind, part, positions: group.map((p) => p.position), characters, hanja }));
}

function choose<Item>(placed: Item[], count: number): Item[][] {
  if (count === 0) return [[]];
  return placed.flatMap((first, i) => choose(placed.slice(i + 1), count - 1).map((rest) => [first, ...rest]));
}

function relationsAmong<At>(placed: Placed<At>[]): Relation<At>[] {
  const triples = choose(placed, 3).flatMap((group) => relationsOf(group, 'branch'));
  const pairs = choose(placed, 2).flatMap((group) => [...relationsOf(group, 'stem'), ...relationsOf(group, 'branch')]);
  const isPartOfTriple = ({ kind, positions }: Relation<At>) =>
    triples.some((whole) => whole.kind === WHOLE_OF[kind] && positions.every((at) => whole.positions.includes(at)));
  const found = [...triples, ...pairs.filter((pair) => !isPartOfTriple(pair))];
  return RELATION_KINDS.flatMap((kind) => found.filter((relation) => relation.kind === kind));
}

/** Every relation inside one chart, whether or not its pillars are neighbours. */
export const chartRelations = (pillars: Pillars): Relation[] => relationsAmong(presentPillars(pillars));

/**
 * Every relation that takes a period of luck: those with the chart, sets of three that luck completes included, and then
 * those among the periods, which hold whatever the chart.
 */
export function luckRelations(pillars: Pillars, luck: Partial<Record<Period, Pillar>>): Relation<Period | Position>[] {
  const passing = PERIODS.flatMap((position) => {
    const pillar = luck[position];
    return pillar ? [{ position, pillar }] : [];
  });
  const withChart = relationsAmong<Period | Position>([...passing, ...presentPillars(pillars)]).filter(
    ({ positions }) => positions.some(isPeriod) && !positions.every(isPeriod),
  );
  return [...withChart, ...relationsAmong(passing)];
}

/** The relations between two people. An unknown hour takes no part. */
export function relationsBetween(first: Pillars, second: Pillars): RelationsBetween {
  const days = [first, second].map(({ day }): Placed<Position> => ({ position: 'day', pillar: day }));
  const theirs = presentPillars(second);
  const branches = presentPillars(first)
    .flatMap((own) => theirs.flatMap((other) => relationsOf([own, other], 'branch')))
    .filter(({ kind }) => BETWEEN_PEOPLE.includes(kind));
  const withDays = (count: number) =>
    branches.filter(({ positions }) => positions.filter((at) => at === 'day').length === count);
  return { dayStems: relationsOf(days, 'stem')[0] ?? null, branches: [2, 1, 0].flatMap(withDays) };
}
