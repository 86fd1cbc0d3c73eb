import { type CalendarDay, pillarHanja, type SolarTerm } from '@saju/engine';
import { lunarFields } from '@saju/records';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { lunarText } from '@/lib/chart/birth-text';
import { termName } from '@/lib/chart/cautions';
import { dotted } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { useWords } from '@/store/preferences';

const KOREA_AHEAD_MS = 9 * 3_600_000;

/** Only a term that starts a month has a 절입. */
function termText(t: Words, term: SolarTerm): string {
  const { time } = term.clock;
  const isTodaysClock = new Date(term.instantUtc + KOREA_AHEAD_MS).toISOString().includes(time);
  const clock = t.calendar[isTodaysClock ? 'koreanTime' : 'koreanTimeThen'](time);
  return term.index % 2 ? `${termName(t, term)} ${clock}` : t.chart.termAt(termName(t, term), clock);
}

/** A day's lunar date, holidays, pillars and term. */
export function DayDetail({ day, holidays = [] }: { day: CalendarDay; holidays?: string[] }) {
  const t = useWords();
  const { date, pillars, term, beforeTerm } = day;
  const until = beforeTerm && t.calendar.untilThen(`${pillarHanja(beforeTerm.month)} ${pillarHanja(beforeTerm.year)}`);
  return (
    <>
      <ValueRow title={date} detail={dotted(lunarText(t, lunarFields(date)), ...holidays.map(t.calendar.holiday))}>
        <Row>
          {(['day', 'month', 'year'] as const).map((position) => (
            <Column key={position} gap="none">
              <Text variant="caption" tone="secondary" center dense>
                {t.vocabulary.pillars[position]}
              </Text>
              <PillarTiles across position={position} pillar={pillars[position]} size={30} />
            </Column>
          ))}
        </Row>
      </ValueRow>
      {term && <Notice text={dotted(termText(t, term), until)} />}
    </>
  );
}
