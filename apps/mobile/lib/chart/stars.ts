// The names that stand under a pillar, as far as the practitioner has chosen to see them.
import {
  napeum,
  type Period,
  type Pillar,
  type Pillars,
  type Position,
  isPeriod,
  samjae,
  spiritStars,
  type Star,
  STARS_AMONG_TWELVE,
  twelveSpirit,
  voidBranches,
} from '@saju/engine';
import type { Words } from '../i18n';

export const STAR_KINDS = ['twelve', 'twelveByDay', 'stars', 'samjae', 'yearVoid', 'napeum', 'animal'] as const;
type StarKind = (typeof STAR_KINDS)[number];

export interface ShownStars {
  kinds: readonly StarKind[];
  /** Those of the twenty that stay hidden while `stars` is on. */
  hidden: readonly Star[];
}

export const USUAL_STARS: ShownStars = { kinds: ['twelve', 'stars', 'samjae', 'animal'], hidden: [] };
export const NO_STARS: ShownStars = { kinds: [], hidden: [] };

const AMONG_TWELVE: Partial<Record<Star, number>> = STARS_AMONG_TWELVE;

export function samjaeName(t: Words, chart: Pillars, year: Pillar, { kinds }: ShownStars): string | undefined {
  const stage = kinds.includes('samjae') && samjae(chart.year.branch, year.branch);
  return stage ? t.stars.samjae[stage] : undefined;
}

/** For a pillar of the chart or of luck. The twenty stars land only on the chart's own, and none is named twice. */
export function starNames(
  t: Words,
  chart: Pillars,
  at: Position | Period,
  pillar: Pillar,
  shown: ShownStars,
): string[] {
  const shows = (kind: StarKind) => shown.kinds.includes(kind);
  const byYear = shows('twelve') ? twelveSpirit(chart.year.branch, pillar.branch) : null;
  const byDay = shows('twelveByDay') ? twelveSpirit(chart.day.branch, pillar.branch) : null;
  const stars = shows('stars') && !isPeriod(at) ? (spiritStars(chart)[at]?.stars ?? []) : [];
  return [
    byYear !== null && t.stars.twelve[byYear],
    byDay !== null && byDay !== byYear && t.stars.byDay(t.stars.twelve[byDay] ?? ''),
    ...stars
      .filter((star) => !shown.hidden.includes(star) && AMONG_TWELVE[star] !== byYear && AMONG_TWELVE[star] !== byDay)
      .map((star) => t.stars.names[star]),
    at === 'annual' && samjaeName(t, chart, pillar, shown),
    shows('yearVoid') && voidBranches(chart.year).includes(pillar.branch) && t.stars.kinds.yearVoid,
    shows('napeum') && t.stars.napeum[napeum(pillar)],
  ].filter((name) => typeof name === 'string');
}

/** 띠. It turns at 입춘, with the year pillar. */
export const animalName = (t: Words, { year }: Pillars, { kinds }: ShownStars) =>
  kinds.includes('animal') ? t.stars.animals[year.branch] : undefined;
