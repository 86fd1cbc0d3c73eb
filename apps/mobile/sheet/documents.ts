// The two ways to draw pages: as SVG, which is previewed and printed, and on a canvas, which becomes a PNG.
import { HANJA_FONT } from '@/lib/tokens';
import type { Block, Shape } from './drawing';
import { HANJA_FONT_BASE64 } from './hanja-font.generated';
import { Markup, markup } from './markup';
import { SANS } from './measure';

export interface Drawn {
  language: string;
  fileName: string;
  width: number;
  pages: Block[];
}

const WITH_HANJA = `${HANJA_FONT}, ${SANS}`;
const FONT_FACE = `@font-face { font-family: ${HANJA_FONT}; src: url(data:font/ttf;base64,${HANJA_FONT_BASE64}); font-weight: 400 700; font-display: swap; }`;
const LOADS_NOTHING = `default-src 'none'; style-src 'unsafe-inline'; font-src data:`;

// The margins are drawn into each page, and so apply once whether or not the printing engine honours `@page`. A page is
// as wide as the paper, whatever size the engine gives a pixel, and nothing depends on a CSS background, which iOS may drop.
const STYLES = new Markup(`${FONT_FACE}
@page { size: A4; margin: 0; }
body { margin: 0; font-family: ${SANS}; -webkit-text-size-adjust: 100%; }
svg { display: block; width: 100%; height: auto; background: #fff; }
text { white-space: pre; text-rendering: geometricPrecision; }
.bold { font-weight: 700; }
.hanja { font-family: ${WITH_HANJA}; }
section + section { page-break-before: always; }
@media screen { section + section { border-top: 3vw solid #d4d4d8; } }
`);

const tenths = (value: number) => Math.round(value * 10) / 10;

function svgOf(shape: Shape): Markup {
  const place = markup`x="${tenths(shape.x)}" y="${tenths(shape.y)}"`;
  if ('text' in shape) {
    const { text, size, color, align = 'start', bold, hanja } = shape;
    return markup`<text ${place} font-size="${size}" fill="${color}" text-anchor="${align}" class="${hanja && 'hanja'} ${bold && 'bold'}">${text}</text>\n`;
  }
  const { width, height, corner = 0, fill = 'none', edge = 'none', edgeWidth = 1 } = shape;
  return markup`<rect ${place} width="${tenths(width)}" height="${tenths(height)}" rx="${corner}" fill="${fill}" stroke="${edge}" stroke-width="${edgeWidth}"/>`;
}

/** Every page in one self-contained document, which runs no script. */
export const pagesHtml = ({ language, fileName, width, pages }: Drawn) =>
  markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${LOADS_NOTHING}">
<meta name="viewport" content="width=device-width"><meta name="format-detection" content="telephone=no, date=no, address=no">
<title>${fileName}</title><style>${STYLES}</style></head><body>${pages.map(
    ({ height, shapes }) => markup`<section><svg viewBox="0 0 ${width} ${height}">${shapes.map(svgOf)}</svg></section>`,
  )}</body></html>`.source;

/** 360 wide becomes the 1080 pixels that messengers keep. */
const PIXELS_PER_UNIT = 3;

// Drawing the SVG as an image would be shorter, but WebKit may not wait for an image's embedded font.
const PAINT = new Markup(`
const canvas = document.querySelector('canvas');
const answer = (text) => window.ReactNativeWebView ? ReactNativeWebView.postMessage(text) : parent.postMessage(text, '*');
function paint({ height, shapes }) {
  canvas.height = height * ${PIXELS_PER_UNIT};
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.scale(${PIXELS_PER_UNIT}, ${PIXELS_PER_UNIT});
  for (const shape of shapes) {
    if (shape.text) {
      pen.font = (shape.bold ? '700 ' : '') + shape.size + 'px ' + (shape.hanja ? "${WITH_HANJA}" : "${SANS}");
      pen.textAlign = shape.align === 'middle' ? 'center' : shape.align || 'start';
      pen.fillStyle = shape.color;
      pen.fillText(shape.text, shape.x, shape.y);
    } else {
      pen.beginPath();
      pen.roundRect(shape.x, shape.y, shape.width, shape.height, shape.corner || 0);
      pen.fillStyle = shape.fill || 'transparent';
      pen.strokeStyle = shape.edge || 'transparent';
      pen.lineWidth = shape.edgeWidth || 1;
      pen.fill();
      pen.stroke();
    }
  }
  return canvas.toDataURL('image/png').split(',')[1];
}
document.fonts.load('16px ${HANJA_FONT}', '甲')
  .then(() => JSON.parse(canvas.dataset.pages).map(paint).join(' '))
  .then(answer, () => answer(''));
`);

/** A document that answers with each page's PNG in base64, a space between them, or with nothing. The text stays data. */
export function painterHtml({ language, width, pages }: Drawn): string {
  return markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${LOADS_NOTHING}; script-src 'unsafe-inline'">
<style>${new Markup(FONT_FACE)}</style></head><body>
<canvas width="${width * PIXELS_PER_UNIT}" data-pages="${JSON.stringify(pages)}"></canvas>
<script>${PAINT}</script></body></html>`.source;
}
