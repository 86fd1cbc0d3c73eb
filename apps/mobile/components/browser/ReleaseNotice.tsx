import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNewRelease } from '@/lib/platform/release';
import { useWords } from '@/store/preferences';

export function ReleaseNotice() {
  const t = useWords();
  const takeOver = useNewRelease();
  if (!takeOver) return null;
  return (
    <Notice text={t.storage.newRelease}>
      <Button kind="quiet" label={t.storage.update} onPress={takeOver} />
    </Notice>
  );
}
