import { type Chart, currentCycle, elementCounts, ELEMENTS, type Gender, luckCycles, type Pillars } from '@saju/engine';
import { type Character, characterOf, type Part, PARTS, pillarReading } from '@/lib/chart/characters';
import {
  cycleAt,
  cycleCaption,
  cycleColumns,
  luckCaption,
  type LuckColumn,
  natalColumns,
  yearColumns,
} from '@/lib/chart/columns';
import type { LedgerLine } from '@/lib/chart/ledger';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { dotted } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { type Markup, markup } from './markup';
import { swatch, tile } from './tiles';

export const heading = (title: string, detail: string) =>
  markup`<h2><span>${title}</span><small>${detail}</small></h2>`;

const hiddenStem = ({ hanja, element }: Character) =>
  markup`<span class="hanja" style="font-size: 14px; color: ${ELEMENT_COLORS.light[element].text}">${hanja}</span>`;

export function natalSection(t: Words, pillars: Pillars, withStages: boolean): Markup {
  const columns = natalColumns(t, pillars);
  type Column = (typeof columns)[number];
  const row = (cell: (column: Column) => Markup | undefined) =>
    markup`<tr>${columns.map((column) => markup`<td>${cell(column)}</td>`)}</tr>`;
  const character = ({ pillar }: Column, part: Part) => pillar && characterOf(t, part, pillar[part]);
  // The element is named, since a black and white print loses its colour.
  const god = (column: Column, part: Part) => {
    const element = character(column, part)?.element;
    const accent = column.position === 'day' && part === 'stem' && 'accent';
    return (
      element &&
      markup`<b class="${accent}">${column.reading?.[`${part}God`]}</b> <small>${t.vocabulary.elements[element]}</small>`
    );
  };
  const counts = elementCounts(pillars);

  return markup`<div><table class="pillars ${t.language}">${[
    row(({ title }) => markup`<small><b>${title}</b></small>`),
    row((column) => god(column, 'stem') ?? markup`<b>${t.chart.unknown}</b>`),
    PARTS.map((part) => row((column) => tile(character(column, part), 68))),
    row((column) => god(column, 'branch')),
    row(({ reading }) => markup`${reading?.hidden.map(hiddenStem)}`),
    withStages && row(({ reading }) => markup`<small>${reading?.stage}</small>`),
  ]}</table><div class="counts">${ELEMENTS.map(
    (element) => markup`<span>${swatch(element)}${t.vocabulary.elements[element]} <b>${counts[element]}</b></span>`,
  )}</div></div>`;
}

export const ledgerSection = (lines: LedgerLine[]) =>
  markup`<table class="ledger">${lines.map(
    ({ title, detail, value }) =>
      markup`<tr><td><b>${title}</b><br><small>${detail}</small></td><td>${value}</td></tr>`,
  )}</table>`;

const luckRow = (t: Words, columns: LuckColumn[]) =>
  markup`<div class="luck">${columns.map(
    ({ label, detail, pillar, current }) =>
      markup`<div class="${current && 'current'}"><b>${label}</b> <small>${detail}</small>${PARTS.map((part) =>
        tile(characterOf(t, part, pillar[part]), 32),
      )}<p>${pillarReading(t, pillar)}</p></div>`,
  )}</div>`;

/** The ten cycles, and the years of the current one. */
export function luckSection(t: Words, chart: Chart, gender: Gender, now: number): Markup {
  const luck = luckCycles(chart, gender);
  const cycle = cycleAt(luck, now);
  const side = chart.uncertainty && t.chart.sides[chart.uncertainty.side];
  return markup`${[
    heading(t.chart.luck, dotted(side, luckCaption(t, luck))),
    luckRow(t, cycleColumns(luck, currentCycle(luck, now))),
    heading(t.chart.years, cycleCaption(t, luck, cycle)),
    luckRow(t, yearColumns(luck, cycle, now)),
  ]}`;
}
