import { stretch, writeBackupInParts } from '@saju/intake';
import { readPractice } from '@/db/transfer/export';
import { today } from '@/lib/format';
import { shareFile } from '@/lib/platform/export-file';
import { useJob } from './import-job';
import { useDb } from '../shell/practice';
import { useWords } from '../preferences';

/** Hands all records to the share sheet as one workbook, on any plan. */
export function useExport() {
  const t = useWords();
  const db = useDb();
  const job = useJob();
  const start = () =>
    job.run(async (begin) => {
      const pace = begin(t.transfer.writing);
      const practice = await readPractice(db, stretch(pace, 0, 0.4));
      const parts = await writeBackupInParts(practice, t.language, stretch(pace, 0.4, 1));
      for (const [index, bytes] of parts.entries()) {
        const part = parts.length > 1 ? `_${index + 1}of${parts.length}` : '';
        await shareFile(bytes, `${t.common.appName}_${today()}${part}`, 'xlsx');
      }
    });
  return { job, start };
}
