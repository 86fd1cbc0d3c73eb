import type { Element } from '@saju/engine';
import type { Character } from '@/lib/chart/characters';
import { ELEMENT_COLORS, tileShape } from '@/lib/chart/tile';
import { type Block, box, INK, layered, line, moved, stack } from './drawing';

export function swatch(element: Element, size: number): Block {
  const { fill, edge } = ELEMENT_COLORS.light[element];
  return box({ width: size, height: size, corner: tileShape(size).corner, fill, edge });
}

function face(character: Character, size: number): Block {
  const { hanjaSize, readingSize } = tileShape(size);
  const style = { color: ELEMENT_COLORS.light[character.element].ink, align: 'middle', leading: 1.05 } as const;
  const text = stack(
    line(character.hanja, { ...style, size: hanjaSize, hanja: true }, size),
    readingSize > 0 && line(character.reading, { ...style, size: readingSize, bold: true, leading: 1.25 }, size),
  );
  return layered(swatch(character.element, size), moved(text, 0, (size - text.height) / 2));
}

/** The app's tile, in the middle of `width`. An unknown hour is an empty outline. */
export const tile = (character: Character | undefined, size: number, width: number) =>
  moved(
    character
      ? face(character, size)
      : box({ width: size, height: size, corner: tileShape(size).corner, edge: INK.track }),
    (width - size) / 2,
  );
