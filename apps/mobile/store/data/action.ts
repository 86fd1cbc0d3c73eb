import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { DbFailure } from '@/db/connection/failure';
import { ApiFailure } from '@/lib/api/failure';
import type { Words } from '@/lib/i18n';
import { useWords } from '../preferences';

function serverProblem(t: Words, { code, retryAfterSeconds = 60 }: ApiFailure): string {
  switch (code) {
    case 'offline':
    case 'timeout':
      return t.common.offline;
    case 'wrong_code':
      return t.signIn.wrongCode;
    case 'code_expired':
    case 'too_many_attempts':
      return t.signIn.spentCode;
    case 'rate_limited':
      return t.signIn.wait(retryAfterSeconds);
    case 'mail_failed':
      return t.signIn.mailFailed;
    case 'invalid_token':
      return t.sync.signInAgain;
    default:
      return t.common.failed;
  }
}

/** What to tell the practitioner of any failure. */
export function problemText(t: Words, error: unknown): string {
  if (error instanceof ApiFailure) return serverProblem(t, error);
  if (!(error instanceof DbFailure)) return t.common.failed;
  const { code } = error;
  if (code === 'accountGone') return t.account.gone;
  if (code === 'gone') return t.common.missingDetail;
  return t.storage.problems[code === 'newerVersion' || code === 'otherTab' || code === 'diskFull' ? code : 'other'];
}

export const isInOtherTab = (error: unknown) => error instanceof DbFailure && error.code === 'otherTab';

/** Something that a tap sets off, and that shows its own failures. A second tap while it runs does nothing. */
export function useOneAtATime<Values extends unknown[]>(action: (...values: Values) => Promise<unknown>) {
  const running = useRef(false);
  return (...values: Values) => {
    if (running.current) return;
    running.current = true;
    const end = () => void (running.current = false);
    action(...values).then(end, end);
  };
}

/** The same, with its progress, and its failure put into words. */
export function useAction<Values extends unknown[]>(action: (...values: Values) => unknown) {
  const t = useWords();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: async (start: () => unknown) => start(),
    gcTime: 0,
  });
  return {
    run: useOneAtATime((...values: Values) => mutateAsync(() => action(...values))),
    busy: isPending,
    error,
    problem: error ? problemText(t, error) : undefined,
  };
}
