import { type Birth, BRANCH_HANJA, calculateChart, type School, verifyChart } from '@saju/engine';
import { CandidateEvents, type CandidateEventsProps } from '@/components/events/CandidateEvents';
import { SchoolCharts } from '@/components/school/SchoolCharts';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Flex';
import { ValueRow } from '@/components/ui/ValueRow';
import { termClock, termName } from '@/lib/chart/cautions';
import { distance, ledgerLines, schoolTimeLine } from '@/lib/chart/ledger';
import { placeName } from '@/lib/places';
import { useWords } from '@/store/preferences';
import { ChartPair } from './ChartPair';

export interface VerificationProps {
  birth: Birth;
  placeId: string;
  /** Whose life events stand under the two charts. */
  person?: CandidateEventsProps['person'];
  onSchool: (school: School) => unknown;
}

/** Every second between the clock and the chart, and how near the chart is to being another. */
function Working({ birth, placeId, person }: Omit<VerificationProps, 'onSchool'>) {
  const t = useWords();
  const verification = verifyChart(birth);
  if (!verification) return <Notice text={t.verify.nothingCorrected} />;

  const { ledger, clockChart, hourSpan, nearestTerm } = verification;
  const chart = calculateChart(birth);
  const { correction } = chart.school;
  const { secondsAfter, branchAcross } = hourSpan.nearestBoundary;
  const lines = [...ledgerLines(t, ledger, placeName(t, placeId)), schoolTimeLine(t, chart)].filter(
    (line) => line !== undefined,
  );
  const stored = correction === 'trueSolar' ? t.verify.storedChart : t.verify.stored(t.school.names[correction]);
  const hourName = (branch: number) => t.vocabulary.hourOf(BRANCH_HANJA.charAt(branch));
  const away = (what: string, seconds: number) =>
    t.verify[seconds < 0 ? 'startsAfter' : 'startedBefore'](what, distance(t, seconds));

  return (
    <>
      <ListCard testID="ledger">
        {lines.map((line, index) => (
          <ValueRow key={line.title} {...line} total={index === lines.length - 1} />
        ))}
      </ListCard>
      {clockChart.differing.length > 0 ? (
        <ChartPair
          charts={[
            { title: stored, pillars: chart.pillars, testID: 'solar-chart' },
            { title: t.verify.clockTime, pillars: clockChart.pillars, testID: 'clock-chart' },
          ]}
        />
      ) : (
        <Notice text={t.verify.sameChart} />
      )}
      {/* Another month would have other cycles. */}
      {person && clockChart.differing.length > 0 && !clockChart.differing.includes('month') && (
        <CandidateEvents
          person={person}
          charts={[chart, { ...chart, pillars: clockChart.pillars }]}
          titles={[stored, t.verify.clockTime]}
        />
      )}
      <ListCard>
        <ValueRow
          title={hourName(hourSpan.branch)}
          detail={t.verify.byClock(`${hourSpan.start.time} – ${hourSpan.end.time}`)}
          value={away(t.verify.hourStart(hourName(secondsAfter < 0 ? branchAcross : hourSpan.branch)), secondsAfter)}
        />
        <ValueRow
          title={termName(t, nearestTerm)}
          detail={t.verify.byClock(termClock(nearestTerm))}
          value={away(t.verify.termStart, nearestTerm.secondsAfter)}
        />
      </ListCard>
    </>
  );
}

/** How the chart was worked out, and what each other school would give. */
export function Verification({
  birth,
  placeId,
  person,
  onSchool,
  schoolsFirst,
}: VerificationProps & { schoolsFirst?: boolean }) {
  const schools = <SchoolCharts {...{ birth, onSchool }} />;
  return (
    <Column testID="verification">
      {schoolsFirst && schools}
      <Working {...{ birth, placeId, person }} />
      {!schoolsFirst && schools}
    </Column>
  );
}
