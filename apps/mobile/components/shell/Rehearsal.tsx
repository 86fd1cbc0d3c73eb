import { Suspense, use, useEffect } from 'react';
import { ClientDetail } from '@/components/clients/ClientDetail';
import { SessionEditor } from '@/components/sessions/SessionEditor';
import { AtOnce } from '@/components/ui/Later';
import { useSample } from '@/store/rehearsal';

const NEVER = new Promise<null>(() => undefined);

const Withhold = () => use(NEVER);

function Done({ onDone }: { onDone: () => void }) {
  useEffect(onDone, [onDone]);
  return null;
}

/**
 * Renders Client detail and the editor once, in the background, so that the first tap on each finds its code loaded
 * and its styles made. React throws away a tree that suspends: nothing is shown, and no effect or query runs.
 */
export function Rehearsal() {
  const [sample, finish] = useSample();
  return (
    sample && (
      <Suspense fallback={<Done onDone={finish} />}>
        <AtOnce value>
          <ClientDetail client={sample.client} />
          <SessionEditor opened={sample} reopen={() => NEVER} />
        </AtOnce>
        <Withhold />
      </Suspense>
    )
  );
}
