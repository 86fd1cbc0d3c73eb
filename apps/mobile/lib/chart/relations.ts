import type { Relation } from '@saju/engine';
import type { Words } from '../i18n';

/** "year 子午 clash", or "month·day 丑未 clash" where the positions differ. */
export function relationName({ vocabulary }: Words, { positions, part, hanja, kind }: Relation): string {
  const places = [...new Set(positions)].map((position) => vocabulary.positions[position]).join('·');
  return `${places}${vocabulary.afterPositions[part]} ${hanja} ${vocabulary.relations[kind]}`;
}
