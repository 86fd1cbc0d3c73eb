import {
  BRANCH_HANJA,
  branchElement,
  branchPolarity,
  type Element,
  type Pillar,
  STEM_HANJA,
  stemElement,
  stemPolarity,
} from '@saju/engine';
import type { Words } from '../i18n';

export type Part = keyof Pillar;
export const PARTS: readonly Part[] = ['stem', 'branch'];

/** A stem or branch as it is shown and spoken. */
export interface Character {
  hanja: string;
  reading: string;
  element: Element;
  /** "eul, yin wood" */
  spoken: string;
}

export function characterOf({ vocabulary }: Words, part: Part, index: number): Character {
  const [hanja, readings, element, polarity] =
    part === 'stem'
      ? [STEM_HANJA, vocabulary.stems, stemElement(index), stemPolarity(index)]
      : [BRANCH_HANJA, vocabulary.branches, branchElement(index), branchPolarity(index)];
  const reading = readings[index] ?? '';
  const spoken = `${reading}, ${vocabulary.polarities[polarity]} ${vocabulary.elements[element].toLowerCase()}`;
  return { hanja: hanja.charAt(index), reading, element, spoken };
}

/** "eul chuk" */
export const pillarReading = (t: Words, pillar: Pillar) =>
  PARTS.map((part) => characterOf(t, part, pillar[part]).reading).join(' ');
