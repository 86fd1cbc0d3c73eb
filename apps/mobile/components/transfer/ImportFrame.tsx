import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import type { Job, Progress } from '@/store/transfer/import-job';
import { useWords } from '@/store/preferences';
import { ProgressBar } from './ProgressBar';

interface Props {
  job: Job;
  /** Work other than the job's. */
  progress?: Progress;
  action: ReactNode;
  children: ReactNode;
}

/** While work goes on, its progress stands in for the main action, and the rest is out of reach. */
export function ImportFrame({ job, progress = job.progress, action, children }: Props) {
  const t = useWords();
  const footer = progress ? (
    <ProgressBar {...progress} />
  ) : (
    <>
      {job.problem && <Notice kind="error" text={job.problem} />}
      {job.cancelled && <Notice text={t.transfer.cancelled} />}
      {action}
    </>
  );
  return (
    <Screen footer={footer}>
      <Header title={t.transfer.importTitle} />
      <View aria-hidden={!!progress} style={{ flex: 1, pointerEvents: progress ? 'none' : 'auto' }}>
        <Scroll>{children}</Scroll>
      </View>
    </Screen>
  );
}
