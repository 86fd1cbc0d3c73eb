// Finds the header under titles and empty rows.
import type { Row } from '../files/worksheet';
import { isDate, oneLine, parseGender } from './cell-values';
import { headerMeanings, labelAbove, readHeader } from './headers';
import { isOfVisit } from './meanings';

const HEADER_WITHIN = 50;

const countMeanings = (texts: string[]) =>
  new Set(texts.flatMap((text) => headerMeanings(text)[0]?.meaning ?? [])).size;

/** "배우자" or "2차" in the row above is said of each header from there on, until the next such cell. */
function withLabels(headers: string[], above: string[]): string[] {
  let label = '';
  return headers.map((header, column) => {
    if (above[column]?.trim()) label = labelAbove(above[column]);
    const { label: own, matches } = readHeader(header);
    const spans = !matches[0] || /^제?\d/.test(label) || !isOfVisit(matches[0].meaning);
    return label && header && !own && spans ? `${label} ${header}` : header;
  });
}

/** The row that names most columns. Where a header takes two rows, the lower one's gaps are filled from above. */
export function findHeader(rows: Row[]): { index: number; headers: string[] } {
  let best = { index: -1, headers: [] as string[], score: 1 };
  for (const [index, { cells }] of rows.slice(0, HEADER_WITHIN).entries()) {
    if (cells.some(isDate) || countMeanings(cells) === 0) continue;
    const above = rows[index - 1]?.cells ?? [];
    const isHeaderAbove = countMeanings(above) > 1;
    const headers = Array.from(
      { length: Math.max(cells.length, isHeaderAbove ? above.length : 0) },
      (_, column) => oneLine(cells[column]) || (isHeaderAbove ? oneLine(above[column]) : ''),
    );
    const score = countMeanings(headers);
    if (score > best.score) best = { index, headers: withLabels(headers, above), score };
  }
  if (best.index >= 0) return best;
  // Names that we do not know stand just above the first date.
  const index = rows.slice(0, HEADER_WITHIN).findIndex(({ cells }) => cells.some(isDate)) - 1;
  const cells = rows[index]?.cells ?? [];
  return cells.length > 2 && !cells.some(parseGender) ? { index, headers: cells.map((cell) => oneLine(cell)) } : best;
}
