import { A4 } from '@/lib/platform/paper';
import { HANJA_FONT, palettes } from '@/lib/tokens';
import { HANJA_FONT_BASE64 } from './hanja-font.generated';
import { Markup } from './markup';

const { text, secondary, muted, line, primary } = palettes.light;

// Nothing depends on a background, which iOS may drop. iOS also prints a CSS pixel about 7% larger than Chromium does,
// so the first page is kept that much short of full.
export const STYLES = new Markup(`
@font-face { font-family: ${HANJA_FONT}; src: url(data:font/ttf;base64,${HANJA_FONT_BASE64}); font-display: swap; }
@page { size: A4; margin: ${A4.marginPt}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; background: #fff; }
body { padding: 0 1px; color: ${text}; font: 12px/1.4 -apple-system, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', 'Malgun Gothic', sans-serif;
  word-break: keep-all; overflow-wrap: anywhere; }
@media screen { body { padding: ${A4.marginPt}pt; } }
main { min-height: 910px; }
svg { display: block; margin: 0 auto; }
b { font-weight: 700; }
small { font-size: 10px; color: ${muted}; }
.hanja { font-family: ${HANJA_FONT}, serif; font-weight: 400; }
.accent { color: ${primary}; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 20px; padding-bottom: 9px; border-bottom: 3px solid ${primary}; }
header .who { flex: 1; min-width: 0; }
header .birth { max-width: 62%; text-align: right; color: ${secondary}; line-height: 1.55; }
h1 { font-size: 28px; line-height: 1.25; }
h1.long { font-size: 17px; }
.caution { margin-top: 6px; padding: 3px 10px; border: 1px solid ${muted}; border-radius: 8px; font-size: 11px; }
.natal { display: flex; justify-content: center; align-items: center; gap: 16px; margin-top: 14px; }
.natal > div { flex: 0 1 490px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
.pillars td { padding: 1px 0; text-align: center; }
.pillars.en td { font-size: 10px; }
.counts { display: flex; justify-content: space-around; margin-top: 4px; padding-top: 6px; border-top: 1px solid ${line}; }
.counts span { display: flex; align-items: center; gap: 5px; }
.ledger { flex: none; width: 225px; table-layout: auto; font-size: 11px; }
.ledger td { padding: 5px 0; border-bottom: 1px solid ${line}; }
.ledger td + td { padding-left: 6px; text-align: right; white-space: nowrap; font-weight: 700; }
h2 { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; margin: 14px 0 6px; padding-bottom: 3px;
  border-bottom: 1px solid ${line}; font-size: 14px; break-after: avoid; }
h2 small { flex: none; font-size: 11px; }
.luck { display: flex; break-inside: avoid; }
.luck > div { flex: 1; min-width: 0; padding: 2px 0; border: 2px solid transparent; border-radius: 12px; text-align: center; line-height: 1.25; }
.luck > .current { border-color: ${primary}; color: ${primary}; }
.luck svg { margin: 2px auto; }
.luck p { font-size: 9.5px; color: ${secondary}; }
h3 { margin-top: 8px; font-size: 11px; color: ${muted}; break-after: avoid; }
.text { font-size: 13px; line-height: 1.6; white-space: pre-wrap; }
footer { display: flex; justify-content: space-between; gap: 20px; margin-top: 10px; padding-top: 7px; border-top: 1px solid ${line};
  font-size: 11px; font-weight: 700; color: ${muted}; break-before: avoid; break-inside: avoid; }
`);
