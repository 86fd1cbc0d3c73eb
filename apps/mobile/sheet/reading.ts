// The practitioner's own text: plain, or a reading with headings and months.
import { characterOf, PARTS } from '@/lib/chart/characters';
import { type MonthLine, type ReadingPart, readingParts } from '@/lib/chart/reading-text';
import { type Block, footed, gap, INK, layered, line, lines, moved, rule, stack, type Style } from './drawing';
import type { Setting } from './formats';
import { textWidth, wrap } from './measure';
import { tile } from './tiles';

/** About half a picture. */
const SHORT_MESSAGE_LINES = 16;
/** A month or a paragraph of so many lines is not split. */
const SHORT_PARAGRAPH_LINES = 10;

export const proseOf = ({ type }: Setting): Style => ({ size: type.prose, leading: 1.6 });

/** Without the empty lines around it. */
const typedLines = (text: string, style: Style, width: number) =>
  text.trim() ? wrap(text.replace(/^\s*\n/, '').trimEnd(), style, width).map((one) => line(one, style)) : [];

/** Lines that may go on to further pages, but never with the first or the last alone. So many stay on one. */
function flowing(all: Block[], whole: number): Block[] {
  if (all.length <= whole) return all.length > 0 ? [stack(...all)] : [];
  return [stack(...all.slice(0, 2)), ...all.slice(2, -2), stack(...all.slice(-2))];
}

export const messageBlocks = (setting: Setting, text: string) =>
  flowing(typedLines(text, proseOf(setting), setting.room), setting.wide ? 3 : SHORT_MESSAGE_LINES);

function monthBlocks(setting: Setting, { label, pillar, dates, text }: MonthLine): Block[] {
  const { t, type, room, tile: sizes } = setting;
  const indent = sizes.luck + 12;
  const strong = { ...proseOf(setting), bold: true };
  const named = textWidth(label, strong) + 5;
  const quiet = { size: type.body, color: INK.secondary, leading: 1.8 };
  const title = footed(line(label, strong), moved(lines(dates, quiet, room - indent - named), named));
  const tiles = stack(
    ...PARTS.map((part) => stack(tile(characterOf(t, part, pillar[part]), sizes.luck, sizes.luck), gap(3))),
  );
  const [first, ...rest] = flowing(typedLines(text, proseOf(setting), room - indent), SHORT_PARAGRAPH_LINES);
  const words = stack(title, first);
  const head = layered(tiles, moved(words, indent, Math.max(-3, (tiles.height - 3 - words.height) / 2)));
  const blocks = [stack(gap(9), head), ...rest.map((block) => moved(block, indent))];
  return [...blocks.slice(0, -1), stack(blocks.at(-1), gap(6), rule(room))];
}

const isEmpty = ({ text }: ReadingPart) => !text.trim();

/** Empty months are left out, and with them a heading that had nothing else under it. */
function printedParts(text: string): ReadingPart[] {
  const parts = readingParts(text).filter((part) => part.kind === 'month' || !isEmpty(part));
  const written = parts.filter((part, index) => {
    if (part.kind !== 'heading') return !isEmpty(part);
    const next = parts.find((later, at) => at > index && !isEmpty(later));
    return next === parts[index + 1] || (next && next.kind !== 'heading');
  });
  // Brackets at the very end head nothing: they may be a signature.
  const headed = written.map(({ kind }) => kind !== 'heading').lastIndexOf(true);
  return written.map((part, index) => (index > headed ? { kind: 'text', text: `[${part.text}]` } : part));
}

export const hasOutline = (text: string) => printedParts(text).some(({ kind }) => kind !== 'text');

/** The text for the client. A heading is set off, and a month has its tiles. */
export function readingBlocks(setting: Setting, text: string): Block[] {
  const parts = printedParts(text);
  if (parts.length === 1 && parts[0]!.kind === 'text') return messageBlocks(setting, parts[0]!.text);
  const prose = proseOf(setting);
  return parts.flatMap((part, index) => {
    if (part.kind === 'month') return monthBlocks(setting, part);
    const space = gap(index === 0 || parts[index - 1]?.kind === 'heading' ? 2 : 14);
    if (part.kind === 'text')
      return [space, ...flowing(typedLines(part.text, prose, setting.room), SHORT_PARAGRAPH_LINES)];
    const heading = typedLines(part.text, { ...prose, bold: true, color: INK.primary }, setting.room);
    return [space, ...heading.map((one) => ({ ...one, heading: true }))];
  });
}
