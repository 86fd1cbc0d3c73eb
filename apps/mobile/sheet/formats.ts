import type { Words } from '@/lib/i18n';

/** The measures of one kind of page, in CSS pixels. */
export interface Format {
  width: number;
  /** A page is as tall as its content, within these. */
  heights: readonly [least: number, most: number];
  margin: { side: number; top: number; bottom: number };
  /** There is room to set things beside each other. */
  wide: boolean;
  type: { small: number; body: number; prose: number; heading: number; name: number };
  tile: { natal: number; luck: number };
}

export const FORMATS = {
  // A4 is 794 × 1123. The rest of the bottom margin is left undrawn, since a page that rounds to a pixel over the paper
  // is followed by a blank one.
  pdf: {
    width: 794,
    heights: [1100, 1100],
    margin: { side: 56, top: 44, bottom: 22 },
    wide: true,
    type: { small: 10.5, body: 12, prose: 13.5, heading: 15, name: 30 },
    tile: { natal: 64, luck: 28 },
  },
  // As wide as a small phone, and no taller than its screen, so that the whole picture shows at the size of the app's text.
  picture: {
    width: 360,
    heights: [480, 780],
    margin: { side: 16, top: 22, bottom: 16 },
    wide: false,
    type: { small: 11, body: 13, prose: 16, heading: 16, name: 26 },
    tile: { natal: 58, luck: 27 },
  },
} as const satisfies Record<string, Format>;

export type FormatName = keyof typeof FORMATS;

/** What every section is laid out with. */
export interface Setting extends Omit<Format, 'width'> {
  t: Words;
  /** The width between the margins. */
  room: number;
}
