import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { useExport } from '@/store/transfer/export';
import { useWords } from '@/store/preferences';
import { ProgressBar } from './ProgressBar';

/** The word before an export, and its progress. */
export function ExportForm() {
  const t = useWords();
  const { job, start } = useExport();
  return (
    <Scroll>
      <Text tone="secondary">{t.transfer.exportDetail}</Text>
      <Notice kind="caution" text={t.transfer.exportWarning} />
      {job.problem && <Notice kind="error" text={job.problem} />}
      {job.progress ? (
        <ProgressBar {...job.progress} />
      ) : (
        <Button icon="share-outline" label={t.transfer.exportAction} onPress={start} />
      )}
    </Scroll>
  );
}
