// What several sections share.
import { type LuckYear, pillarHanja, type Pillars, POSITIONS } from '@saju/engine';
import type { Words } from '@/lib/i18n';
import { type Block, box, footed, gap, INK, layered, lines, moved, rule, stack } from './drawing';
import type { Setting } from './formats';
import { textWidth } from './measure';

/** A section under its heading, which is never left alone at the foot of a page. */
export function section({ type, room }: Setting, title: string, detail: string, blocks: Block[]): Block[] {
  const titleStyle = { size: type.heading, bold: true };
  const detailStyle = { size: type.small, bold: true, hanja: true, color: INK.muted, align: 'end' } as const;
  const titleWidth = Math.min(textWidth(title, titleStyle) + 12, room * 0.75);
  const heading = footed(
    lines(title, titleStyle, titleWidth),
    moved(stack(lines(detail, detailStyle, room - titleWidth), gap(1)), titleWidth),
  );
  return [gap(11), { ...stack(heading, gap(3), rule(room), gap(5)), heading: true }, ...blocks];
}

/** Something to know before trusting the chart, framed so that it stands out in black and white too. */
export function caution({ type, room }: Setting, title: string | undefined, ...details: string[]): Block[] {
  const width = room - 20;
  const text = stack(
    gap(4),
    lines(title ?? '', { size: type.small, bold: true }, width),
    ...details.map((detail) => lines(detail, { size: type.small, hanja: true }, width)),
    gap(4),
  );
  return [gap(6), layered(box({ width: room, height: text.height, corner: 8, edge: INK.track }), moved(text, 10))];
}

/** "丁卯년 丁未월 乙丑일 庚辰시" */
export const pillarsInWords = (t: Words, pillars: Pillars) =>
  POSITIONS.flatMap((position) => {
    const pillar = pillars[position];
    return pillar ? pillarHanja(pillar) + t.onSheet.afterPillar[position] : [];
  }).join(' ');

/** "2027 丁未년" */
export const yearInWords = (t: Words, { year, pillar }: LuckYear) => t.onSheet.year(year, pillarHanja(pillar));
