import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';

/** A conflict copy is settled by keeping it as an ordinary session, or by deleting it. */
export function ConflictCopyNotice({ onKeep, onDelete }: { onKeep: () => Promise<unknown>; onDelete: () => void }) {
  const t = useWords();
  const [kept, setKept] = useState(false);
  const { run, problem } = useAction(() => onKeep().then(() => setKept(true)));
  return kept ? null : (
    <Notice kind={problem ? 'error' : 'info'} text={problem ?? t.sessions.conflictDetail}>
      <Button kind="quiet" label={t.sessions.keepCopy} onPress={run} />
      <Button kind="quiet" label={t.sessions.deleteCopy} onPress={onDelete} />
    </Notice>
  );
}
