import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { takeRecordsOver } from '@/lib/platform/tabs';
import { useWords } from '@/store/preferences';

/** Longer than this, and the other tab is frozen, or is asking about an unsaved form. */
const PATIENCE_MS = 5000;

export function OtherTab() {
  const t = useWords();
  const [step, setStep] = useState<'asked' | 'unanswered'>();
  function ask() {
    setStep('asked');
    setTimeout(() => setStep('unanswered'), PATIENCE_MS);
    void takeRecordsOver();
  }
  return (
    <EmptyState icon="lock-closed-outline" title={t.storage.otherTab} detail={t.storage.otherTabDetail}>
      <Button label={t.storage.useHere} busy={step === 'asked'} onPress={ask} />
      {step === 'unanswered' && <Notice kind="caution" text={t.storage.noAnswer} />}
    </EmptyState>
  );
}
