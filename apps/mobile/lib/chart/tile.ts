import type { Element } from '@saju/engine';
import type { Scheme } from '../tokens';

interface ElementColors {
  /** A tile's ground, its edge, and the character on it. */
  fill: string;
  edge: string;
  ink: string;
  /** The element as text on the page. */
  text: string;
}

const light: Record<Element, ElementColors> = {
  wood: { fill: '#15803d', edge: '#15803d', ink: '#ffffff', text: '#15803d' },
  fire: { fill: '#c81e1e', edge: '#c81e1e', ink: '#ffffff', text: '#c81e1e' },
  earth: { fill: '#facc15', edge: '#facc15', ink: '#18181b', text: '#92600a' },
  metal: { fill: '#f4f4f5', edge: '#8e8e97', ink: '#18181b', text: '#63636b' },
  water: { fill: '#172554', edge: '#172554', ink: '#ffffff', text: '#1e3a8a' },
};

export const ELEMENT_COLORS: Record<Scheme, Record<Element, ElementColors>> = {
  light,
  dark: {
    wood: { ...light.wood, text: '#4ade80' },
    fire: { ...light.fire, text: '#f87171' },
    earth: { ...light.earth, text: '#facc15' },
    metal: { ...light.metal, text: '#d4d4d8' },
    water: { ...light.water, fill: '#1e3a8a', edge: '#2f4fae', text: '#93c5fd' },
  },
};

const SMALLEST_WITH_READING = 44;

/** The proportions of a tile, on the screen and on the sheet. A small one has no room for its reading. */
export function tileShape(size: number) {
  const withReading = size >= SMALLEST_WITH_READING;
  return {
    corner: Math.round(size * 0.26),
    hanjaSize: Math.round(size * (withReading ? 0.54 : 0.6)),
    readingSize: withReading ? Math.max(11, Math.round(size * 0.18)) : 0,
  };
}
