import type { Chart } from '@saju/engine';
import { characterOf, PARTS, pillarReading } from '@/lib/chart/characters';
import {
  cycleCaption,
  cycleColumns,
  luckCaption,
  type LuckColumn,
  monthColumns,
  withAges,
  yearColumns,
} from '@/lib/chart/columns';
import type { Periods } from '@/lib/chart/periods';
import { monthName } from '@/lib/chart/reading-text';
import { samjaeName, type ShownStars } from '@/lib/chart/stars';
import { dotted } from '@/lib/format';
import { across, type Block, box, gap, INK, layered, lines, moved, stack } from './drawing';
import type { Setting } from './formats';
import { textWidth } from './measure';
import { section } from './parts';
import { tile } from './tiles';

/** A month has its term between its name and its date. */
type Column = LuckColumn & { term?: string };

/** Periods from right to left, in as few rows as their words allow. The one whose key is `ringed` has a ring. */
function luckRows({ t, type, room, tile: sizes }: Setting, columns: Column[], ringed?: number): Block {
  const strong = { size: type.small, bold: true, align: 'middle', leading: 1.25 } as const;
  const quiet = { ...strong, bold: false, color: INK.secondary };
  const reading = ({ pillar }: LuckColumn) =>
    t.language === 'ko' ? pillarReading(t, pillar).replace(' ', '') : pillarReading(t, pillar);
  const words = columns.flatMap((column) =>
    [column.label, column.term, column.note, reading(column)].join(' ').split(' '),
  );
  const narrowest = Math.max(sizes.luck, ...words.map((word) => textWidth(word, strong))) + 2;
  const rowCount = Math.ceil(columns.length / Math.floor(room / narrowest));
  const perRow = Math.max(Math.ceil(columns.length / rowCount), 5);
  const width = room / perRow;

  function row(cells: Column[]): Block {
    const each = (cell: (column: Column) => Block) => across(cells.map(cell), width);
    const ink = ({ key }: LuckColumn) => key === ringed && { color: INK.primary };
    const content = stack(
      gap(4),
      each((column) => lines(column.label, { ...strong, ...ink(column) }, width)),
      each((column) => lines(column.term ?? '', quiet, width)),
      each((column) => lines(column.detail ?? '', { ...quiet, ...ink(column) }, width)),
      ...PARTS.map((part) =>
        stack(
          gap(2),
          each(({ pillar }) => tile(characterOf(t, part, pillar[part]), sizes.luck, width)),
        ),
      ),
      gap(2),
      each((column) => lines(reading(column), { ...quiet, ...ink(column) }, width)),
      each((column) => lines(column.note ?? '', { ...quiet, ...ink(column) }, width)),
      gap(4),
    );
    const ringWidth = Math.min(width + 1, 66);
    const ring = box({
      width: ringWidth,
      height: content.height,
      corner: 11,
      fill: INK.tint,
      edge: INK.primary,
      edgeWidth: 1.5,
    });
    const rings = each(({ key }) => (key === ringed ? moved(ring, (width - ringWidth) / 2) : gap(0)));
    return moved(layered(rings, content), room - width * cells.length);
  }

  // The earliest period is the last column, and belongs in the first row.
  const ends = Array.from({ length: rowCount }, (_, index) => columns.length - index * perRow);
  return stack(...ends.map((end) => row(columns.slice(Math.max(0, end - perRow), end))));
}

interface Shown {
  months: boolean;
  stars: ShownStars;
}

/** The cycles, the years of one of them and, if asked for, the months of one year. That year and its cycle are ringed. */
export function luckSections(setting: Setting, chart: Chart, periods: Periods, shown: Shown, now: number): Block[] {
  const { t } = setting;
  const { luck, cycle, year } = periods;
  const side = chart.uncertainty && t.chart.sides[chart.uncertainty.side];
  const years = withAges(t, chart, yearColumns(luck, cycle, now)).map((column) => ({
    ...column,
    note: samjaeName(t, chart.pillars, column.pillar, shown.stars),
  }));
  const months = monthColumns(t, year.year, now).map((column) => ({
    ...column,
    label: monthName(t, column.pillar),
    term: column.label,
  }));
  const part = (title: string, detail: string, columns: Column[], ringed?: number) =>
    section(setting, title, detail, [luckRows(setting, columns, ringed)]);
  return [
    part(t.chart.luck, dotted(side, luckCaption(t, luck)), cycleColumns(luck, null), cycle?.index),
    part(t.chart.years, cycleCaption(t, chart, periods), years, year.year),
    shown.months ? part(t.chart.months(year.year), t.onSheet.monthsCaption, months) : [],
  ].flat();
}
