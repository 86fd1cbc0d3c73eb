import { chartRelations, luckRelations, type Pillars } from '@saju/engine';
import { periodsCaption } from '@/lib/chart/columns';
import { periodPillars, type Periods } from '@/lib/chart/periods';
import { type RelationLine, relationLines } from '@/lib/chart/relations';
import { type Block, gap, grid, INK, layered, line, lines, moved, stack } from './drawing';
import type { Setting } from './formats';
import { textWidth } from './measure';
import { section } from './parts';

/** Each relation with the places that it joins, as many to a row as there is room for. */
export function relationRows({ t, type, room }: Setting, found: Pick<RelationLine, 'written' | 'places'>[]): Block[] {
  const strong = { size: type.small + 1, bold: true, hanja: true };
  const quiet = { size: strong.size, color: INK.secondary };
  if (found.length === 0) return [lines(t.chart.noRelations, quiet, room)];
  const indent = Math.max(...found.map((each) => textWidth(each.written, strong))) + 6;
  const widest = indent + Math.max(...found.map(({ places }) => textWidth(places, quiet))) + 10;
  const perRow = Math.min(3, Math.max(1, Math.floor(room / widest)));
  const cells = found.map((each) =>
    layered(line(each.written, strong), moved(lines(each.places, quiet, room / perRow - indent), indent)),
  );
  return grid(cells, perRow, room).map((row) => stack(row, gap(1)));
}

/** The relations within the chart, and those with the ringed cycle and year. */
export function relationSections(setting: Setting, pillars: Pillars, chosen: Periods): Block[] {
  const { t } = setting;
  const table = (found: RelationLine[]) => [stack(...relationRows(setting, found))];
  const ringed = { ...chosen, month: undefined };
  const withLuck = relationLines(t, luckRelations(pillars, periodPillars(ringed)));
  return [
    section(setting, t.chart.relations, '', table(relationLines(t, chartRelations(pillars)))),
    section(setting, t.luck.againstChart, periodsCaption(t, ringed), table(withLuck)),
  ].flat();
}
