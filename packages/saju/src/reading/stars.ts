// 신살: names from tables, with no meaning or weight. Where schools differ on where a star lands, the choice is ours.
import { mod } from '../numbers';
import {
  BRANCH_HANJA,
  pillarHanja,
  presentPillars,
  STEM_HANJA,
  stepsFromFirst,
  type Pillar,
  type Pillars,
  type Position,
} from '../sexagenary';
import { holdsRelation } from './relations';

/**
 * 12신살, 0–11: 겁살 재살 천살 지살 연살 월살 망신살 장성살 반안살 역마살 육해살 화개살. The three branches of a
 * harmony share a count, which starts at 巳 for 申子辰, 寅 for 巳酉丑, 亥 for 寅午戌 and 申 for 亥卯未.
 */
export const twelveSpirit = (keyBranch: number, branch: number) => mod(branch - 5 + 3 * keyBranch, 12);

/** The three stars that are also among the twelve, each with its place there. */
export const STARS_AMONG_TWELVE = { dohwa: 4, yeokma: 9, hwagae: 11 } as const;

/** 들삼재, 눌삼재, 날삼재 */
export const SAMJAE_YEARS = ['entering', 'staying', 'leaving'] as const;
export type Samjae = (typeof SAMJAE_YEARS)[number];

/** 삼재: the three passing years whose branches are the last three of the twelve, counted from the birth year's. */
export const samjae = (birthYearBranch: number, yearBranch: number): Samjae | null =>
  SAMJAE_YEARS[twelveSpirit(birthYearBranch, yearBranch) - STARS_AMONG_TWELVE.yeokma] ?? null;

/** 납음, 0–29 from 해중금: one for each two pillars from 甲子. */
export const napeum = (pillar: Pillar) => stepsFromFirst(pillar) >> 1;

type Rule = (pillar: Pillar, position: Position, chart: Pillars) => boolean;

const holdsAny = ({ stem, branch }: Pillar, characters: string) =>
  characters.includes(STEM_HANJA.charAt(stem)) || characters.includes(BRANCH_HANJA.charAt(branch));

/** `table` has an entry for each stem or branch of the key, from 甲 or 子: the characters on which the star lands. */
const keyedBy =
  (key: Position, part: keyof Pillar) =>
  (table: string): Rule =>
  (pillar, _, chart) =>
    holdsAny(pillar, table.split(' ')[chart[key]![part]]!);

const byDayStem = keyedBy('day', 'stem');
const byMonthBranch = keyedBy('month', 'branch');
const byYearBranch = keyedBy('year', 'branch');

/** Counted from the year branch or the day branch. A pillar never keys itself. */
const amongTwelve =
  (spirit: number): Rule =>
  ({ branch }, position, chart) =>
    (['year', 'day'] as const).some((key) => key !== position && twelveSpirit(chart[key].branch, branch) === spirit);

const isOneOf = (pillar: Pillar, pillars: string) => pillars.includes(pillarHanja(pillar));

const RULES = {
  cheoneul: byDayStem('丑未 子申 酉亥 酉亥 丑未 子申 丑未 寅午 卯巳 卯巳'),
  cheondeok: byMonthBranch('巳 庚 丁 申 壬 辛 亥 甲 癸 寅 丙 乙'),
  woldeok: byMonthBranch('壬 庚 丙 甲 壬 庚 丙 甲 壬 庚 丙 甲'),
  munchang: byDayStem('巳 午 申 酉 申 酉 亥 子 寅 卯'),
  hakdang: byDayStem('亥 午 寅 酉 寅 酉 巳 子 申 卯'),
  taegeuk: byDayStem('子午 子午 卯酉 卯酉 辰戌丑未 辰戌丑未 寅亥 寅亥 巳申 巳申'),
  geumyeo: byDayStem('辰 巳 未 申 未 申 戌 亥 丑 寅'),
  amnok: byDayStem('亥 戌 申 未 申 未 巳 辰 寅 丑'),
  dohwa: amongTwelve(STARS_AMONG_TWELVE.dohwa),
  yeokma: amongTwelve(STARS_AMONG_TWELVE.yeokma),
  hwagae: amongTwelve(STARS_AMONG_TWELVE.hwagae),
  yangin: byDayStem('卯 - 午 - 午 - 酉 - 子 -'),
  hongyeom: byDayStem('午 午 寅 未 辰 辰 戌 酉 子 申'),
  baekho: (pillar) => isOneOf(pillar, '甲辰 乙未 丙戌 丁丑 戊辰 壬戌 癸丑'),
  goegang: (pillar, _, { day }) => [pillar, day].every((each) => isOneOf(each, '庚辰 庚戌 壬辰 戊戌')),
  goran: (pillar, position) => position === 'day' && isOneOf(pillar, '甲寅 乙巳 丁巳 戊申 辛亥'),
  hyeonchim: (pillar) => holdsAny(pillar, '甲辛卯午未申'),
  gosin: byYearBranch('寅 寅 巳 巳 巳 申 申 申 亥 亥 亥 寅'),
  gwasuk: byYearBranch('戌 戌 丑 丑 丑 辰 辰 辰 未 未 未 戌'),
  gwimun: ({ branch }, _, chart) =>
    presentPillars(chart).some(({ pillar }) => holdsRelation('gwimun', branch, pillar.branch)),
} satisfies Record<string, Rule>;

export type Star = keyof typeof RULES;

/** The twenty, in the order in which they are listed. */
export const STARS = Object.keys(RULES) as readonly Star[];

export interface PillarStars {
  stars: Star[];
  twelveByYear: number;
  twelveByDay: number;
  napeum: number;
}

/** What lands on each pillar that the chart has. */
export function spiritStars(chart: Pillars): Partial<Record<Position, PillarStars>> {
  const found: Partial<Record<Position, PillarStars>> = {};
  for (const { position, pillar } of presentPillars(chart)) {
    found[position] = {
      stars: STARS.filter((star) => RULES[star](pillar, position, chart)),
      twelveByYear: twelveSpirit(chart.year.branch, pillar.branch),
      twelveByDay: twelveSpirit(chart.day.branch, pillar.branch),
      napeum: napeum(pillar),
    };
  }
  return found;
}
