// What the other characters are to the day stem (일간) and the day pillar.
import { mod } from '../numbers';
import type { Pillar } from '../sexagenary';
import { mainStem } from './elements';

/** 비견 겁재 식신 상관 편재 정재 편관 정관 편인 정인 */
export const TEN_GODS = [
  'companion',
  'robWealth',
  'eatingGod',
  'hurtingOfficer',
  'indirectWealth',
  'directWealth',
  'indirectOfficer',
  'directOfficer',
  'indirectResource',
  'directResource',
] as const;
export type TenGod = (typeof TEN_GODS)[number];

/** 장생 목욕 관대 건록 제왕 쇠 병 사 묘 절 태 양 */
export const TWELVE_STAGES = [
  'birth',
  'bath',
  'capping',
  'office',
  'peak',
  'decline',
  'sickness',
  'death',
  'tomb',
  'severance',
  'conception',
  'nurture',
] as const;
export type TwelveStage = (typeof TWELVE_STAGES)[number];

/** The gods come in pairs, one for each step round the elements: first of the same polarity, then of the opposite. */
export function tenGod(dayStem: number, stem: number): TenGod {
  const elementSteps = mod((stem >> 1) - (dayStem >> 1), 5);
  return TEN_GODS[2 * elementSteps + mod(stem - dayStem, 2)]!;
}

/** A branch takes the god of its main hidden stem. */
export const branchTenGod = (dayStem: number, branch: number): TenGod => tenGod(dayStem, mainStem(branch));

// The branch in which each stem is born: 亥 午 寅 酉 寅 酉 巳 子 申 卯. Earth follows fire.
const BIRTH_BRANCHES = [11, 6, 2, 9, 2, 9, 5, 0, 8, 3];

/** 12운성: yang stems go forward through the branches from their birth, yin stems backward. */
export function twelveStage(dayStem: number, branch: number): TwelveStage {
  const steps = branch - BIRTH_BRANCHES[dayStem]!;
  return TWELVE_STAGES[mod(dayStem % 2 === 0 ? steps : -steps, 12)]!;
}

/** 공망: the two branches left without a stem in the day pillar's run of ten. */
export function voidBranches({ stem, branch }: Pillar): [number, number] {
  const first = mod(branch - stem + 10, 12);
  return [first, first + 1];
}
