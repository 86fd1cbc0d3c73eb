import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { FormatName } from '@/sheet/formats';
import { useWords } from '@/store/preferences';

export function SendFailure({ format, onRetry }: { format: FormatName; onRetry: () => void }) {
  const t = useWords();
  return (
    <Notice kind="error" text={t.sheet.failed[format]}>
      <Button kind="quiet" label={t.common.retry} onPress={onRetry} />
    </Notice>
  );
}
