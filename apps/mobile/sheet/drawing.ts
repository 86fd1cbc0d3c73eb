// A page is a list of boxes and labels at fixed places. The PDF and the picture are two ways of drawing that list.
import { palettes } from '@/lib/tokens';
import { type Face, textWidth, wrapFacts } from './measure';

export const INK = palettes.light;

export interface Style extends Face {
  color?: string;
  /** Its stems and branches are in the tiles' serif. Never for typed text, which may hold other Hanja. */
  hanja?: boolean;
  align?: 'start' | 'middle' | 'end';
  /** The height of a line, in multiples of `size`. */
  leading?: number;
}

export interface Label extends Style {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  corner?: number;
  fill?: string;
  edge?: string;
  edgeWidth?: number;
}

export type Shape = Label | Box;

/** Shapes that stay together on a page, measured from their own top left corner. */
export interface Block {
  height: number;
  shapes: Shape[];
  /** It goes on to the next page with what follows it. */
  heading?: boolean;
  opensPage?: boolean;
}

type Maybe = Block | false | null | undefined;
const present = (blocks: Maybe[]) => blocks.filter((block): block is Block => Boolean(block));

export const gap = (height: number): Block => ({ height, shapes: [] });

export const box = (shape: Omit<Box, 'x' | 'y'>): Block => ({
  height: shape.height,
  shapes: [{ x: 0, y: 0, ...shape }],
});

export const rule = (width: number, height = 1, fill = INK.line) => box({ width, height, fill });

export const moved = ({ height, shapes }: Block, right: number, down = 0): Block => ({
  height: height + down,
  shapes: shapes.map((shape) => ({ ...shape, x: shape.x + right, y: shape.y + down })),
});

/** Each over the one before. */
export const layered = (...blocks: Maybe[]): Block => ({
  height: Math.max(0, ...present(blocks).map(({ height }) => height)),
  shapes: present(blocks).flatMap(({ shapes }) => shapes),
});

/** Each below the one before. */
export function stack(...blocks: Maybe[]): Block {
  const whole = gap(0);
  for (const block of present(blocks)) {
    whole.shapes.push(...moved(block, 0, whole.height).shapes);
    whole.height += block.height;
  }
  return whole;
}

/** Side by side from the left, in columns of one width. */
export const across = (cells: Maybe[], width: number) =>
  layered(...cells.map((cell, index) => cell && moved(cell, index * width)));

/** Rows of so many cells, which share a width. */
export const grid = (cells: Block[], perRow: number, width: number) =>
  Array.from({ length: Math.ceil(cells.length / perRow) }, (_, row) =>
    across(cells.slice(row * perRow, (row + 1) * perRow), width / perRow),
  );

/** Side by side, standing on one line. */
export function footed(...blocks: Block[]): Block {
  const { height } = layered(...blocks);
  return layered(...blocks.map((block) => moved(block, 0, height - block.height)));
}

/** One line of text, aligned within `width`. */
export function line(text: string, style: Style, width = 0): Block {
  const { size, align = 'start', leading = 1.4 } = style;
  const height = Math.round(size * leading);
  const x = { start: 0, middle: width / 2, end: width }[align];
  return { height, shapes: text.trim() ? [{ color: INK.text, ...style, text, x, y: height / 2 + size * 0.36 }] : [] };
}

/** Short text, or several facts with dots between them, on as many lines as it takes. */
export const lines = (text: string, style: Style, width: number) =>
  stack(...wrapFacts(text, style, width).map((one) => line(one, style, width)));

/** Two texts in different styles, centred together. They are aligned at their joint, so they never overlap. */
export function pair([first, firstStyle]: [string, Style], [second, secondStyle]: [string, Style], width: number) {
  const joint = (width + textWidth(first, firstStyle) - textWidth(second, secondStyle)) / 2;
  return footed(line(first, { ...firstStyle, align: 'end' }, joint - 2), moved(line(second, secondStyle), joint + 2));
}
