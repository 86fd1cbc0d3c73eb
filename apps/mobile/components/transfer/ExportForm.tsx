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
  const { job, start, parts, sendPart } = useExport();
  return (
    <Scroll>
      <Text tone="secondary">{t.transfer.exportDetail}</Text>
      <Notice kind="caution" text={t.transfer.exportWarning} />
      {job.problem && <Notice kind="error" text={job.problem} />}
      {job.progress ? (
        <ProgressBar {...job.progress} />
      ) : parts.length > 0 ? (
        <>
          <Text>{t.transfer.exportInParts}</Text>
          {parts.map((_, index) => (
            <Button
              key={index}
              icon="share-outline"
              label={t.transfer.exportPart(index + 1, parts.length)}
              onPress={() => sendPart(index)}
            />
          ))}
        </>
      ) : (
        <Button icon="share-outline" label={t.transfer.exportAction} onPress={start} />
      )}
    </Scroll>
  );
}
