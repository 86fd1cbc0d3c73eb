import { elementCounts, ELEMENTS, type Pillars } from '@saju/engine';
import { type Character, characterOf, type Part, PARTS } from '@/lib/chart/characters';
import { natalColumns } from '@/lib/chart/columns';
import type { LedgerLine } from '@/lib/chart/ledger';
import type { ShownStars } from '@/lib/chart/stars';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { dotted } from '@/lib/format';
import { across, type Block, gap, INK, layered, line, lines, moved, pair, rule, stack } from './drawing';
import type { Setting } from './formats';
import { textWidth } from './measure';
import { section } from './parts';
import { swatch, tile } from './tiles';

interface Shown {
  stages: boolean;
  stars: ShownStars;
}

const WIDEST_CHART = 520;
const LEDGER_WIDTH = 232;

function hiddenStems(stems: Character[], size: number, width: number): Block {
  const cells = stems.map(({ hanja, element }) =>
    line(hanja, { size, hanja: true, color: ELEMENT_COLORS.light[element].text }),
  );
  return moved(across(cells, size), (width - size * stems.length) / 2);
}

function counts({ t, type }: Setting, pillars: Pillars, width: number): Block {
  const found = elementCounts(pillars);
  const style = { size: t.language === 'ko' ? type.body : type.small, bold: true };
  const cells = ELEMENTS.map((element) => {
    const text = `${t.vocabulary.elements[element]} ${found[element]}`;
    const label = moved(line(text, style), 15);
    const cell = layered(moved(swatch(element, 11), 0, (label.height - 11) / 2), label);
    return moved(cell, (width / ELEMENTS.length - 15 - textWidth(text, style)) / 2);
  });
  return across(cells, width / ELEMENTS.length);
}

function pillarTable(setting: Setting, pillars: Pillars, shown: Shown, whole: number): Block {
  const { t, type, tile: sizes } = setting;
  const columns = natalColumns(t, pillars, shown.stars);
  type Column = (typeof columns)[number];
  const width = whole / columns.length;
  const row = (cell: (column: Column) => Block | null | undefined) => across(columns.map(cell), width);
  const quiet = { size: type.small, color: INK.muted, align: 'middle' } as const;
  const strong = { size: t.language === 'ko' ? type.body + 1 : type.small, bold: true, align: 'middle' } as const;
  const character = ({ pillar }: Column, part: Part) => (pillar ? characterOf(t, part, pillar[part]) : undefined);

  // The element is named, since a black and white print loses its colour. It stands beside the god where all four fit.
  const gods = (part: Part) => {
    const named = (column: Column) => {
      const element = character(column, part)?.element;
      return [column.reading?.[`${part}God`] ?? '', element ? t.vocabulary.elements[element] : ''] as const;
    };
    const beside = columns.every((column) => textWidth(named(column).join(' '), strong) + 6 < width);
    return row((column) => {
      const [god, element] = named(column);
      if (!god) return part === 'stem' ? line(t.chart.unknown, strong, width) : null;
      const style = { ...strong, color: column.position === 'day' && part === 'stem' ? INK.primary : INK.text };
      return beside
        ? pair([god, style], [element, { ...quiet, align: 'start' }], width)
        : stack(line(element, quiet, width), lines(god, { ...style, leading: 1.2 }, width));
    });
  };

  return stack(
    row(({ title }) => line(title, { ...quiet, bold: true }, width)),
    gods('stem'),
    ...PARTS.map((part) =>
      stack(
        gap(4),
        row((column) => tile(character(column, part), sizes.natal, width)),
      ),
    ),
    gap(4),
    gods('branch'),
    row(({ reading }) => reading && hiddenStems(reading.hidden, type.body + 2, width)),
    shown.stages && row(({ reading }) => reading && line(reading.stage, quiet, width)),
    row(({ reading }) => reading && lines(dotted(...reading.stars), { ...quiet, color: INK.secondary }, width - 6)),
    gap(5),
    rule(whole),
    gap(6),
    counts(setting, pillars, whole),
  );
}

function ledgerTable({ type }: Setting, ledger: LedgerLine[], width: number): Block {
  const style = { size: type.small + 0.5, bold: true };
  const rows = ledger.map(({ title, detail = '', value }) =>
    stack(
      gap(5),
      layered(line(title, style), line(value, { ...style, align: 'end' }, width)),
      lines(detail, { size: type.small, color: INK.muted }, width),
      gap(5),
      rule(width),
    ),
  );
  return stack(...rows);
}

/** The four pillars. The ledger stands beside them, or on a narrow page below. */
export function natalSection(setting: Setting, pillars: Pillars, shown: Shown, ledger?: LedgerLine[]): Block[] {
  const { t, room, wide } = setting;
  if (ledger && wide) {
    const table = pillarTable(setting, pillars, shown, room - LEDGER_WIDTH - 20);
    const beside = ledgerTable(setting, ledger, LEDGER_WIDTH);
    return [
      gap(10),
      layered(table, moved(beside, room - LEDGER_WIDTH, Math.max(0, (table.height - beside.height) / 2))),
    ];
  }
  const width = Math.min(room, WIDEST_CHART);
  return [
    gap(10),
    moved(pillarTable(setting, pillars, shown, width), (room - width) / 2),
    ...(ledger ? section(setting, t.sheet.switches.ledger, '', [ledgerTable(setting, ledger, room)]) : []),
  ];
}
