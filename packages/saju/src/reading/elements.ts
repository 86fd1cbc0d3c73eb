import { presentPillars, STEM_HANJA, type Pillars } from '../sexagenary';

/** Each produces the next, and controls the one after that. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];
export type Polarity = 'yang' | 'yin';

export interface HiddenStem {
  stem: number;
  /** 여기, 중기 and 정기. */
  role: 'residual' | 'middle' | 'main';
}

// From 子. This is the Korean table: the Chinese one has fewer stems in 子, 卯, 午, 酉 and 亥.
const HIDDEN_STEMS = '壬癸 癸辛己 戊丙甲 甲乙 乙癸戊 戊庚丙 丙己丁 丁乙己 戊壬庚 庚辛 辛丁戊 戊甲壬'.split(' ');

/** 지장간: residual, middle and main, in that order. 子, 卯 and 酉 have no middle one. */
export function hiddenStems(branch: number): HiddenStem[] {
  return HIDDEN_STEMS[branch]!.split('').map((hanja, i, all) => ({
    stem: STEM_HANJA.indexOf(hanja),
    role: i === 0 ? 'residual' : i === all.length - 1 ? 'main' : 'middle',
  }));
}

export const mainStem = (branch: number) => STEM_HANJA.indexOf(HIDDEN_STEMS[branch]!.slice(-1));

export const stemElement = (stem: number): Element => ELEMENTS[stem >> 1]!;

export const branchElement = (branch: number): Element => stemElement(mainStem(branch));

export const stemPolarity = (stem: number): Polarity => (stem % 2 === 0 ? 'yang' : 'yin');

/** By order in the cycle. Ten gods go by the main hidden stem instead, which differs for 子, 巳, 午 and 亥. */
export const branchPolarity = (branch: number): Polarity => stemPolarity(branch);

/** Over the eight visible characters, or six without an hour. */
export function elementCounts(pillars: Pillars): Record<Element, number> {
  const counts = { wood: 0, fire: 0, earth: 0, metal: 0, water: 0 };
  for (const { pillar } of presentPillars(pillars)) {
    counts[stemElement(pillar.stem)]++;
    counts[branchElement(pillar.branch)]++;
  }
  return counts;
}
