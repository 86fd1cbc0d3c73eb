import { pillarHanja } from '@saju/engine';
import type { DayPillarCheck } from '@saju/intake';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useWords } from '@/store/preferences';

const EXAMPLES = 5;

interface Props {
  check: DayPillarCheck;
  adopts: boolean;
  onAdopt: (adopts: boolean) => void;
}

/** The practitioner's own day pillars against ours, and the school that would match most. */
export function DayPillars({ check: { given, differing, better }, adopts, onAdopt }: Props) {
  const t = useWords();
  if (given === 0) return null;
  if (differing.length === 0) return <Notice text={t.transfer.dayPillarsAgree(given)} />;
  const examples = differing
    .slice(0, EXAMPLES)
    .map(({ client, theirs, ours }) => t.transfer.theirsAndOurs(client.name, pillarHanja(theirs), pillarHanja(ours)));
  const school = better && `${t.school.names[better.school.correction]}, ${t.school.names[better.school.ratHour]}`;
  return (
    <Notice kind="caution" text={t.transfer.dayPillarsDiffer(differing.length, given)}>
      <Text variant="detail">{examples.join('\n') + (differing.length > EXAMPLES ? '\n…' : '')}</Text>
      <Text variant="detail">
        {school ? t.transfer.betterSchool(school, better.matches) : t.transfer.noBetterSchool}
      </Text>
      {better && <Toggle label={t.transfer.adoptSchool} value={adopts} onChange={onAdopt} />}
    </Notice>
  );
}
