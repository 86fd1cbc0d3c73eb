import { stretch, writeBackupInParts } from '@saju/intake';
import { useState } from 'react';
import { readPractice } from '@/db/transfer/export';
import { today } from '@/lib/format';
import { shareFile } from '@/lib/platform/export-file';
import { useJob } from './import-job';
import { useDb } from '../shell/practice';
import { useWords } from '../preferences';

/**
 * Hands all records to the share sheet as one workbook, on any plan. Several `parts` wait for a tap each: a share sheet
 * that iOS declines to show over the last one never answers.
 */
export function useExport() {
  const t = useWords();
  const db = useDb();
  const job = useJob();
  const [parts, setParts] = useState<Uint8Array[]>([]);
  const share = (bytes: Uint8Array, ending = '') => shareFile(bytes, `${t.common.appName}_${today()}${ending}`, 'xlsx');
  const start = () =>
    job.run(async (begin) => {
      const pace = begin(t.transfer.writing);
      const practice = await readPractice(db, stretch(pace, 0, 0.4));
      const written = await writeBackupInParts(practice, t.language, stretch(pace, 0.4, 1));
      if (written.length > 1) setParts(written);
      else await share(written[0]!);
    });
  const sendPart = (index: number) => job.run(() => share(parts[index]!, `_${index + 1}of${parts.length}`));
  return { job, start, parts, sendPart };
}
