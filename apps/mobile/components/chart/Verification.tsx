import { type Birth, BRANCH_HANJA, calculateChart, schoolCharts, verifyChart } from '@saju/engine';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { termClock, termName } from '@/lib/chart/cautions';
import { distance, ledgerLines } from '@/lib/chart/ledger';
import { useWords } from '@/store/preferences';
import { ChartPair } from './ChartPair';
import { MiniChart } from './MiniChart';

/** Every second between the clock and the chart, how near it is to another, and what other conventions would give. */
export function Verification({ birth, place }: { birth: Birth; place: string }) {
  const t = useWords();
  const verification = verifyChart(birth);
  if (!verification) return <Notice text={t.verify.nothingCorrected} />;

  const { ledger, clockChart, hourSpan, nearestTerm } = verification;
  const otherConventions = schoolCharts(birth).slice(1);
  const { secondsAfter, branchAcross } = hourSpan.nearestBoundary;
  const lines = ledgerLines(t, ledger, place);
  const hourName = (branch: number) => t.vocabulary.hourOf(BRANCH_HANJA.charAt(branch));
  const away = (what: string, seconds: number) =>
    t.verify[seconds < 0 ? 'startsAfter' : 'startedBefore'](what, distance(t, seconds));

  return (
    <Column testID="verification">
      <ListCard testID="ledger">
        {lines.map((line, index) => (
          <ValueRow key={line.title} {...line} total={index === lines.length - 1} />
        ))}
      </ListCard>
      {clockChart.differing.length > 0 ? (
        <ChartPair
          charts={[
            { title: t.verify.storedChart, pillars: calculateChart(birth).pillars, testID: 'solar-chart' },
            { title: t.verify.clockTime, pillars: clockChart.pillars, testID: 'clock-chart' },
          ]}
        />
      ) : (
        <Notice text={t.verify.sameChart} />
      )}
      <ListCard>
        <ValueRow
          title={hourName(hourSpan.branch)}
          detail={t.verify.byClock(`${hourSpan.start.time} – ${hourSpan.end.time}`)}
          value={away(hourName(secondsAfter < 0 ? branchAcross : hourSpan.branch), secondsAfter)}
        />
        <ValueRow
          title={termName(t, nearestTerm)}
          detail={t.verify.byClock(termClock(nearestTerm))}
          value={away(t.verify.termStart, nearestTerm.secondsAfter)}
        />
      </ListCard>
      {otherConventions.length > 0 ? (
        <>
          <SectionTitle title={t.verify.otherConventions} detail={t.verify.displayOnly} />
          <ListCard>
            {otherConventions.map(({ schools, pillars: theirs, differing }, index) => (
              <ValueRow key={index} title={schools[0]?.timeUsed?.replace('T', ' ') ?? ''}>
                <MiniChart pillars={theirs} size={28} marked={differing} />
              </ValueRow>
            ))}
          </ListCard>
        </>
      ) : (
        <Notice text={t.verify.conventionsAgree} />
      )}
    </Column>
  );
}
