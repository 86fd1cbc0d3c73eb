import { ProgressBar } from '@/components/transfer/ProgressBar';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { toast } from '@/components/ui/Toasts';
import { withCommas } from '@/lib/format';
import { useBin, useDraftWarning } from '@/store/bin/bin';
import { useLongJob } from '@/store/data/job';
import { useWords } from '@/store/preferences';

/** The body of a drawer. Cancelling, or closing it before the end, erases nothing. */
export function EmptyBin({ count, onClose }: { count: number; onClose: () => void }) {
  const t = useWords();
  const { empty } = useBin();
  const drafts = useDraftWarning('bin');
  const { run, progress, problem } = useLongJob();
  const start = () =>
    run(async (begin) => {
      await empty(begin(t.bin.emptying));
      onClose();
      toast(t.bin.emptied);
    });
  return progress ? (
    <Scroll>
      <ProgressBar {...progress} cancel={onClose} />
    </Scroll>
  ) : (
    <Confirm
      detail={t.bin.emptyDetail(withCommas(count)) + drafts}
      action={t.common.delete}
      onConfirm={start}
      onCancel={onClose}
    >
      {problem && <Notice kind="error" text={problem} />}
    </Confirm>
  );
}
