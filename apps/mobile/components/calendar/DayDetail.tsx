import { type CalendarDay, pillarHanja } from '@saju/engine';
import { lunarFields } from '@saju/records';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { lunarText } from '@/lib/chart/birth-text';
import { termName } from '@/lib/chart/cautions';
import { dotted } from '@/lib/format';
import { useWords } from '@/store/preferences';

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
      {term && (
        <Notice text={dotted(t.chart.termAt(termName(t, term), t.calendar.koreanTime(term.clock.time)), until)} />
      )}
    </>
  );
}
