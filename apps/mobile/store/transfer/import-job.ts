import { FileRefusal } from '@saju/intake';
import { refusalText } from '@/lib/transfer/causes';
import { useLongJob } from '../data/job';
import { useWords } from '../preferences';

/** Long work on a file, which may be refused. */
export function useJob() {
  const t = useWords();
  const { error, ...job } = useLongJob();
  return error instanceof FileRefusal ? { ...job, problem: refusalText(t, error) } : job;
}

export type Job = ReturnType<typeof useJob>;
