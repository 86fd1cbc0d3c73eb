import { type Chart, type LuckYear, type Pillar, pillarHanja } from '@saju/engine';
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
import { caution, pillarsInWords, yearInWords } from './parts';

const LONG_NAME = 10;

/** Whose chart it is, and from what birth. */
export function header({ t, type, room, wide }: Setting, client: Client, chart: Chart, year: LuckYear, today: string) {
  const quiet = { size: type.body, color: INK.secondary, leading: 1.5, hanja: true };
  const pillars = pillarsInWords(t, chart.pillars);
  const long = client.name.length > LONG_NAME;
  const left = wide ? Math.max(textWidth(pillars, quiet) + 1, room * (long ? 0.48 : 0.42)) : room;
  const who = stack(
    lines(client.name, { size: long ? type.heading + 2 : type.name, bold: true, leading: 1.3 }, left),
    lines(pillars, quiet, left),
  );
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
  const top = footed(
    line(dotted(t.onSheet.title, yearInWords(t, year)), {
      size: type.body,
      bold: true,
      hanja: true,
      color: INK.primary,
    }),
    line(today, { size: type.small, color: INK.muted, align: 'end' }, room),
  );
  return stack(top, both, gap(8), rule(room, 3, INK.primary));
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
