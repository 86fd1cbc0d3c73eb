// Words that find a chart. Each client has a key made of her chart's signs, and each word is a set of patterns for it.
import {
  BRANCH_HANJA,
  elementCounts,
  ELEMENTS,
  pillarHanja,
  type Pillars,
  type Position,
  RELATION_KINDS,
  RELATION_MEMBERS,
  type RelationKind,
  spiritStars,
  STARS,
  STARS_AMONG_TWELVE,
  STEM_HANJA,
} from '@saju/engine';
import type { Words } from '../i18n';
import { stars } from '../i18n/reading';
import { vocabulary } from '../i18n/vocabulary';

export interface Sign {
  /** GLOBs that a client's key must all match. */
  patterns: string[];
  /** How the word was read. */
  name: (t: Words) => string;
}

const KEY_ORDER: Position[] = ['day', 'year', 'month', 'hour'];

/** Three of the twelve are among the twenty too, and are one star here. */
const twelveCode = (index: number) => Object.entries(STARS_AMONG_TWELVE).find(([, at]) => at === index)?.[0] ?? index;

/** `乙丑丁卯丁未庚辰22310 baekho 7 `: the pillars, each element's count, and the stars. */
export function signKey({ pillars }: { pillars: Pillars }): string {
  const characters = KEY_ORDER.map((at) => (pillars[at] ? pillarHanja(pillars[at]) : '--'));
  const codes = Object.values(spiritStars(pillars)).flatMap((on) => [...on.stars, twelveCode(on.twelveByYear)]);
  return `${characters.join('')}${Object.values(elementCounts(pillars)).join('')} ${[...new Set(codes)].join(' ')} `;
}

const STEMS = STEM_HANJA + vocabulary.stems.ko.join('');
const BRANCHES = BRANCH_HANJA + vocabulary.branches.ko.join('');
const stemOf = (letter = '-') => STEM_HANJA[STEMS.indexOf(letter) % 10];
const branchOf = (letter = '-') => BRANCH_HANJA[BRANCHES.indexOf(letter) % 12];
const ELEMENT_NAMES = ['목 木 wood', '화 火 fire', '토 土 earth', '금 金 metal', '수 水 water'];
const elementOf = (name = '') => ELEMENT_NAMES.findIndex((names) => names.split(' ').includes(name));

const atPillar = (position: Position, stem = '?', branch = '?') =>
  `${'??'.repeat(KEY_ORDER.indexOf(position))}${stem}${branch}*`;

function dayStem(word: string): Sign | undefined {
  const [, letter, element, said] = /^(.)([목화토금수木火土金水])?(일간|日干|일주)?$/.exec(word) ?? [];
  const stem = stemOf(letter);
  if (!stem) return;
  const isMeant = element ? elementOf(element) === STEM_HANJA.indexOf(stem) >> 1 : said || letter === stem;
  if (isMeant) return { patterns: [atPillar('day', stem)], name: (t) => `${t.vocabulary.dayMaster} ${stem}` };
}

const PLACE_NAMES: Record<Position, string> = { year: '년연年', month: '월月', day: '일日', hour: '시時' };
const PILLAR = new RegExp(`^([${STEMS}])?([${BRANCHES}])(?:([^주柱생生지支])[주柱생生지支]?)?$`);

function pillar(word: string): Sign | undefined {
  const [, first, second, place] = PILLAR.exec(word) ?? [];
  const [stem, branch] = [stemOf(first), branchOf(second)];
  // Without its place a pillar must be in Hanja: 임신, 기사 and 정미 are everyday words and names.
  const position = KEY_ORDER.find((at) => (place ? PLACE_NAMES[at].includes(place) : stem && first === stem));
  // 신년 is the New Year. The branch is 申年 or 원숭이띠.
  if (!position || word === '신년') return;
  const name = ({ vocabulary: { pillars, positions, parts } }: Words) =>
    stem ? `${pillars[position]} ${stem}${branch}` : `${positions[position]}${parts.branch} ${branch}`;
  return { patterns: [atPillar(position, stem, branch)], name };
}

const ANIMALS =
  '쥐/rat 소/ox 호랑이/범/tiger 토끼/rabbit 용/dragon 뱀/snake 말/horse 양/goat/sheep 원숭이/잔나비/monkey 닭/rooster 개/dog 돼지/pig'
    .split(' ')
    .map((names) => names.split('/').map((name) => (/[a-z]/.test(name) ? name : `${name}띠`)));

function animal(word: string): Sign | undefined {
  const branch = BRANCH_HANJA[ANIMALS.findIndex((names) => names.includes(word))];
  return branch ? pillar(`${branch}年`) : undefined;
}

const [COMBINE, CLASH, PUNISH] = ['합|合|combine', '충|沖|冲|衝|clash', '형살?|刑|punishment'];
/** Three characters need no name. */
const RELATION_NAMES: Record<RelationKind, string> = {
  stemCombine: `(천간)?(${COMBINE})`,
  stemClash: `(천간)?(${CLASH})`,
  threeHarmony: `[삼三]?(${COMBINE})|`,
  halfHarmony: `[반半]?(${COMBINE})`,
  directional: `[방方]?(${COMBINE})|`,
  branchCombine: `[육六]?(${COMBINE})`,
  branchClash: CLASH,
  threePunishment: `[삼三]?(${PUNISH})|`,
  punishment: `[자自]?(${PUNISH})`,
  break: '파|破|break',
  harm: '해|害|harm',
  wonjin: '원진살?|怨嗔|wonjin',
  gwimun: '귀문(관살?)?|鬼門關?|gwimun',
};

const inOrder = (characters: (string | undefined)[]) => [...characters].sort().join('');

/** A relation holds wherever its characters stand, so a chart has it if it has them. */
function relation(word: string): Sign | undefined {
  for (const kind of RELATION_KINDS) {
    const members = RELATION_MEMBERS[kind].split(' ');
    const count = members[0]!.length;
    const typed = inOrder([...word.slice(0, count)].map(kind.startsWith('stem') ? stemOf : branchOf));
    const hanja = members.find((each) => inOrder([...each]) === typed);
    if (!hanja || !new RegExp(`^(${RELATION_NAMES[kind]})$`).test(word.slice(count))) continue;
    const patterns = hanja[0] === hanja[1] ? [`*${hanja[0]}*${hanja[0]}*`] : [...hanja].map((one) => `*${one}*`);
    return { patterns, name: (t) => `${hanja} ${t.vocabulary.relations[kind]}` };
  }
}

/** The twenty and then the twelve, in the engine's order. */
const STAR_HANJA = `天乙 天德 月德 文昌 學堂 太極 金輿 暗祿 桃花 驛馬 華蓋 羊刃 紅艶 白虎 魁罡 孤鸞 懸針 孤辰 寡宿 鬼門
  劫殺 災殺 天殺 地殺 年殺 月殺 亡身 將星 攀鞍 驛馬 六害 華蓋`.split(/\s+/);

/** 도화살 is 도화, and 천을귀인 is 천을. A name of one syllable keeps its 살. */
const bareStar = (name: string) =>
  name
    .toLowerCase()
    .replace('煞', '殺')
    .replace(/^(..)(귀인|貴人|[관關]?[살殺]?)$/, '$1');

function star(word: string): Sign | undefined {
  const namesIn = (names: Words['stars']['names'], twelve: string[]) => [
    ...STARS.map((code) => names[code]),
    ...twelve,
  ];
  const lists = [STAR_HANJA, namesIn(stars.names.ko, stars.twelve.ko), namesIn(stars.names.en, stars.twelve.en)];
  const index = Math.max(...lists.map((names) => names.findIndex((name) => bareStar(name) === bareStar(word))));
  if (index < 0) return;
  return {
    patterns: [`* ${STARS[index] ?? twelveCode(index - STARS.length)} *`],
    name: (t) => t.search.star(namesIn(t.stars.names, t.stars.twelve)[index]!),
  };
}

function elementCount(word: string): Sign | undefined {
  const [, name, count] = /^(\D+)([0-8])개?$/.exec(word) ?? [];
  const index = elementOf(name);
  if (index < 0) return;
  return {
    patterns: [`${'?'.repeat(2 * KEY_ORDER.length + index)}${count}*`],
    name: (t) => t.search.elementCount(t.vocabulary.elements[ELEMENTS[index]!], Number(count)),
  };
}

/** `word` is folded, and has no spaces. */
export const signOf = (word: string) =>
  dayStem(word) ?? pillar(word) ?? animal(word) ?? relation(word) ?? star(word) ?? elementCount(word);

/** The words for a chart that this one is the start of: 경오 is nearly 경오일주. */
export const nearSigns = (word: string) =>
  signOf(word) ? [] : ['일주', '띠', '충', '합', '형'].map((ending) => word + ending).filter(signOf);
