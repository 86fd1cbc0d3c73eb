import { type Birth, type School, type SchoolChart, schoolCharts, wholeSchool } from '@saju/engine';
import { MiniChart } from '@/components/chart/MiniChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { nearestSchool, schoolLines } from '@/lib/chart/school';
import { space } from '@/lib/tokens';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';

interface Props {
  birth: Birth;
  onSchool: (school: School) => unknown;
}

function Entry({ chart, birth, onSchool }: Props & { chart: SchoolChart }) {
  const t = useWords();
  const { pillars, differing, schools } = chart;
  const nearest = nearestSchool(wholeSchool(birth.school), chart);
  const { run, busy, problem } = useAction(() => onSchool(nearest));
  return (
    <Card testID="school-chart" style={{ gap: space.sm }}>
      <Row wrap gap="md">
        <MiniChart pillars={pillars} size={28} marked={differing} />
        <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 }}>
          {differing.length === 0 && (
            <Text variant="label" tone="accent">
              {t.school.inUse}
            </Text>
          )}
          <Text variant="detail">{schoolLines(t, schools).join('\n')}</Text>
        </Column>
      </Row>
      {problem && <Notice kind="error" text={problem} />}
      {differing.length > 0 && (
        <>
          <Button kind="secondary" label={t.school.useForClient} onPress={run} busy={busy} />
          <Text variant="caption" tone="muted" center>
            {`${t.school.names[nearest.correction]} · ${t.school.names[nearest.ratHour]}`}
          </Text>
        </>
      )}
    </Card>
  );
}

/** Each distinct chart of a birth with the schools that give it, and a way to adopt it. */
export function SchoolCharts(props: Props) {
  const t = useWords();
  const charts = schoolCharts(props.birth);
  if (charts.length === 1) return <Notice text={t.school.allAgree} />;
  return (
    <>
      <SectionTitle title={t.school.charts} />
      {charts.map((chart) => (
        <Entry key={chart.differing.join() + chart.pillars.hour?.branch} chart={chart} {...props} />
      ))}
    </>
  );
}
