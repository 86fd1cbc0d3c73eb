import { type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Place } from '@/components/shell/Place';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Pane, useRoom, useTheme } from '@/components/ui/theme';
import { onDroppedFile } from '@/lib/platform/pick-file';
import type { PickFile } from '@/lib/platform/picked-file';
import { COLUMN_WIDTH, space } from '@/lib/tokens';
import { InFrontContext } from '@/store/data/queries';
import type { Progress } from '@/store/data/job';
import type { Job } from '@/store/transfer/import-job';
import { useWords } from '@/store/preferences';
import { ProgressBar } from './ProgressBar';

interface Props {
  job: Job;
  /** Work other than the job's. */
  progress?: Progress;
  action: ReactNode;
  onDrop?: (dropped: PickFile) => void;
  children: ReactNode;
  /** Follows the children, or stands beside them where there is room. */
  aside?: ReactNode;
}

const LEAST_COLUMN = 350;

/** While work goes on, its progress stands in for the main action, and the rest is out of reach. */
export function ImportFrame({ job, progress = job.progress, action, onDrop, children, aside }: Props) {
  const t = useWords();
  const { desk, scale } = useTheme();
  const room = useRoom();
  const split = desk && !!aside && room >= 2 * LEAST_COLUMN * scale;
  const width = split ? room / 2 : Math.min(room, COLUMN_WIDTH);
  const isInFront = use(InFrontContext);
  const take = useEffectEvent((dropped: PickFile) => isInFront() && !progress && onDrop?.(dropped));
  useEffect(() => onDroppedFile?.((dropped) => take(dropped)), []);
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
    <Place wide={split}>
      <Screen footer={footer}>
        <Header title={t.transfer.importTitle} />
        <View aria-hidden={!!progress} style={{ flex: 1, pointerEvents: progress ? 'none' : 'auto' }}>
          <Scroll style={[styles.columns, split && styles.split]}>
            <Pane width={width} style={styles.column}>
              {children}
            </Pane>
            {aside && (
              <Pane width={width} style={styles.column}>
                {aside}
              </Pane>
            )}
          </Scroll>
        </View>
      </Screen>
    </Place>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: 0 },
  split: { flexDirection: 'row', gap: 0 },
  column: { paddingHorizontal: space.gutter, gap: space.md },
});
