import { useKeepAwake } from 'expo-keep-awake';
import { Button } from '@/components/ui/Button';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Progress } from '@/store/data/job';
import { useWords } from '@/store/preferences';

/** The screen stays on while it is shown: a sleeping phone would stop the work. */
export function ProgressBar({ title, done, cancel }: Progress) {
  const t = useWords();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.floor(done * 100);
  return (
    <Column gap="sm">
      <Row spread>
        <Text variant="strong">{title}</Text>
        <Text variant="strong" tone="muted">{`${percent}%`}</Text>
      </Row>
      <ProgressTrack label={title} done={percent} total={100} />
      <Button kind="secondary" label={t.common.cancel} onPress={cancel} />
    </Column>
  );
}
