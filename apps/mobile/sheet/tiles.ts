import type { Element } from '@saju/engine';
import type { Character } from '@/lib/chart/characters';
import { ELEMENT_COLORS, tileShape } from '@/lib/chart/tile';
import { palettes } from '@/lib/tokens';
import { type Markup, markup } from './markup';

const square = (size: number, fill: string, edge: string, dashes: string, content?: Markup) =>
  markup`<svg width="${size}" height="${size}"><rect x="0.5" y="0.5" width="${size - 1}" height="${size - 1}" rx="${tileShape(size).corner}" fill="${fill}" stroke="${edge}" stroke-dasharray="${dashes}"/>${content}</svg>`;

export function swatch(element: Element): Markup {
  const { fill, edge } = ELEMENT_COLORS.light[element];
  return square(11, fill, edge, 'none');
}

/** The app's tile as SVG, which prints where a CSS background might not. An unknown hour is an empty outline. */
export function tile(character: Character | undefined, size: number): Markup {
  if (!character) return square(size, 'none', palettes.light.track, '3 3');
  const { fill, edge, ink } = ELEMENT_COLORS.light[character.element];
  const { hanjaSize, readingSize } = tileShape(size);
  const baseline = (size - readingSize * 1.2) / 2 + hanjaSize * 0.37;
  const reading =
    readingSize > 0 &&
    markup`<text x="50%" y="${size - readingSize * 0.65}" font-size="${readingSize}" font-weight="700">${character.reading}</text>`;
  const text = markup`<g fill="${ink}" text-anchor="middle"><text class="hanja" x="50%" y="${baseline}" font-size="${hanjaSize}">${character.hanja}</text>${reading}</g>`;
  return square(size, fill, edge, 'none', text);
}
