import { Button } from '@/components/ui/Button';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Progress } from '@/store/transfer/import-job';
import { useWords } from '@/store/preferences';

export function ProgressBar({ title, done, cancel }: Progress) {
  const t = useWords();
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
