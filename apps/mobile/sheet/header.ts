import { type Chart, type Pillar, pillarHanja } from '@saju/engine';
import { birthOf, type Client } from '@saju/records';
import { agesText, lunarText, solarText } from '@/lib/chart/birth-text';
import { monthCandidates, timeCautions } from '@/lib/chart/cautions';
import { solarTimeLine } from '@/lib/chart/ledger';
import { schoolName } from '@/lib/chart/school';
import { dotted } from '@/lib/format';
import { placeName } from '@/lib/places';
import { type Block, footed, gap, INK, line, lines, moved, rule, stack } from './drawing';
import type { Setting } from './formats';
import { textWidth } from './measure';
import { caution, pillarsInWords } from './parts';

const LONG_NAME = 10;

function nameLines({ type }: Setting, name: string, width: number) {
  return lines(name, { size: name.length > LONG_NAME ? type.heading + 2 : type.name, bold: true, leading: 1.3 }, width);
}

/** The top of a sheet: its title and date, whom it is for, and a rule. */
function masthead({ type, room }: Setting, title: string, date: string, whose: Block): Block {
  const quiet = { size: type.small, color: INK.muted, align: 'end' } as const;
  const top = footed(
    lines(title, { size: type.body + 1, bold: true, color: INK.primary }, room - textWidth(date, quiet) - 8),
    line(date, quiet, room),
  );
  return stack(top, whose, gap(8), rule(room, 3, INK.primary));
}

/** A reading has pictures of its own, which make sense without the chart's. */
export const letterhead = (setting: Setting, title: string, date: string, name: string): Block => ({
  ...masthead(setting, title, date, nameLines(setting, name, setting.room)),
  opensPage: true,
});

/** Whose chart it is, and from what birth. */
export function header(setting: Setting, client: Client, chart: Chart, title: string, today: string) {
  const { t, type, room, wide } = setting;
  const quiet = { size: type.body, color: INK.secondary, leading: 1.5, hanja: true };
  const pillars = pillarsInWords(t, chart.pillars);
  const long = client.name.length > LONG_NAME;
  const left = wide ? Math.max(textWidth(pillars, quiet) + 1, room * (long ? 0.48 : 0.42)) : room;
  const who = stack(nameLines(setting, client.name, left), lines(pillars, quiet, left));
  const school = schoolName(t, chart.school);
  const facts = [
    dotted(
      t.shown.genders[client.gender],
      t.stars.animals[chart.pillars.year.branch],
      agesText(t, client.solarBirthDate, today),
    ),
    dotted(solarText(t, client), placeName(t, client.placeId)),
    dotted(
      lunarText(t, client),
      chart.precision === 'named' ? t.chart.namedAsGiven : solarTimeLine(t, chart, chart.date),
    ),
    school ? t.onSheet.school(school) : '',
  ];
  const right = wide ? room - left - 12 : room;
  const birth = stack(...facts.map((fact) => lines(fact, { ...quiet, align: wide ? 'end' : 'start' }, right)));
  const both = wide ? footed(who, moved(birth, room - right)) : stack(who, gap(4), birth);
  return masthead(setting, title, today, both);
}

/** What is in doubt about the birth. A month whose side was settled on is uncertain still. */
export function doubts(setting: Setting, client: Client, chart: Chart): Block[] {
  const { t } = setting;
  const times = timeCautions(t, birthOf(client), chart);
  const doubt = monthCandidates(t, chart);
  const named = (pillar: Pillar, position: 'year' | 'month') => pillarHanja(pillar) + t.onSheet.afterPillar[position];
  return [
    times.length > 0 ? caution(setting, undefined, ...times) : [],
    doubt && chart.uncertainty
      ? caution(
          setting,
          dotted(t.chart.monthUncertain, t.onSheet.sideTaken(t.chart.sides[chart.uncertainty.side])),
          dotted(
            ...doubt.candidates.map(
              ({ title, year, month }) => `${title}: ${named(year, 'year')} ${named(month, 'month')}`,
            ),
            doubt.explanation,
          ),
        )
      : [],
  ].flat();
}
