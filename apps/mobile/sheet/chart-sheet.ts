import { calculateChart, verifyChart } from '@saju/engine';
import { birthOf, type Client, type Practitioner, type Session } from '@saju/records';
import { ledgerLines, schoolTimeLine } from '@/lib/chart/ledger';
import { type PeriodChoice, periodsOf } from '@/lib/chart/periods';
import { NO_STARS, type ShownStars } from '@/lib/chart/stars';
import { peopleOf } from '@/lib/compare/people';
import { dotted, localDate } from '@/lib/format';
import { type Language, type Words, wordsIn } from '@/lib/i18n';
import { placeName } from '@/lib/places';
import type { Drawn } from './documents';
import { type FormatName, FORMATS, type Setting } from './formats';
import { doubts, header } from './header';
import { luckSections } from './luck';
import { natalSection } from './natal';
import { paginate } from './pages';
import { yearInWords } from './parts';
import { relationSections } from './relations';
import { type SessionChoices, sessionSections } from './session';
import { togetherSections } from './together';

/** The parts of the chart that can be added. */
export type Layout = Record<'months' | 'stages' | 'stars' | 'relations' | 'ledger', boolean>;

/** What the practitioner chose in the preview. Of any client, only the name and the birth reach the sheet. */
export interface SheetContent {
  format: FormatName;
  language: Language;
  layout: Layout;
  client: Client;
  /** The year to ring. Today's, if none is chosen. */
  period: PeriodChoice | undefined;
  /** The stars that the layout's switch adds. */
  stars: ShownStars;
  session: Session | null;
  chosen: SessionChoices;
  /** The others whom the session is about, and whose charts were switched on. */
  others: Client[];
  practitioner: Pick<Practitioner, 'displayName' | 'contactLine'>;
  now: number;
}

/** Letters and digits only, which every file system and messenger takes. */
function fileNameOf(t: Words, name: string, date: string): string {
  const plain = name.replace(/[^\p{L}\p{N}]+/gu, '_').replace(/^_|_$/g, '');
  return `${plain || t.chart.title}_${date}`;
}

/** The chart sheet, laid out as A4 pages or as pictures. Both hold the same things. */
export function chartSheet(content: SheetContent): Drawn {
  const { language, layout, client, period, session, chosen, others, practitioner, now } = content;
  const t = wordsIn(language);
  const { width, ...format } = FORMATS[content.format];
  const setting: Setting = { ...format, t, room: width - 2 * format.margin.side };
  const today = localDate(now);
  const birth = birthOf(client);
  const chart = calculateChart(birth);
  const periods = periodsOf(chart, client.gender, now, period);
  const shown = { ...layout, stars: layout.stars ? content.stars : NO_STARS };
  const ledger = layout.ledger ? verifyChart(birth)?.ledger : undefined;
  const corrections =
    ledger && ledgerLines(t, ledger, placeName(t, client.placeId)).concat(schoolTimeLine(t, chart) ?? []);
  const year = yearInWords(t, periods.year);

  const blocks = [
    header(setting, client, chart, session?.clientTitle || dotted(t.onSheet.title, year), today),
    doubts(setting, client, chart),
    natalSection(setting, chart.pillars, shown, corrections),
    luckSections(setting, chart, periods, shown, now),
    layout.relations ? relationSections(setting, chart.pillars, periods) : [],
    others.length > 0 ? togetherSections(setting, peopleOf(t, [client, ...others])) : [],
    session ? sessionSections(setting, session, chosen, { name: client.name, year, today: chart.pillars, now }) : [],
  ].flat();
  const from = dotted(practitioner.displayName, practitioner.contactLine);
  const pages = paginate(setting, blocks, { from, to: client.name });
  return { language, fileName: fileNameOf(t, client.name, today), width, pages };
}
