import { type CalendarDay, pillarHanja } from '@saju/engine';
import { lunarFields } from '@saju/records';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { lunarText } from '@/lib/chart/birth-text';
import { termName } from '@/lib/chart/cautions';
import { dotted } from '@/lib/format';
import { useWords } from '@/store/preferences';

/** A day's lunar date, holidays, pillar and term. */
export function DayDetail({ day, holidays = [] }: { day: CalendarDay; holidays?: string[] }) {
  const t = useWords();
  const { date, pillars, term, beforeTerm } = day;
  const until = beforeTerm && t.calendar.untilThen(`${pillarHanja(beforeTerm.month)} ${pillarHanja(beforeTerm.year)}`);
  return (
    <>
      <ValueRow title={date} detail={dotted(lunarText(t, lunarFields(date)), ...holidays.map(t.calendar.holiday))}>
        <PillarTiles across position="day" pillar={pillars.day} size={30} />
      </ValueRow>
      {term && <Notice text={dotted(t.chart.termAt(termName(t, term), term.clock.time), until)} />}
    </>
  );
}
