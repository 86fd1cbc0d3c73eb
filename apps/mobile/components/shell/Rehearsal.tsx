import { Suspense, use, useEffect } from 'react';
import { ChartForm } from '@/components/chart-form/ChartForm';
import { ClientDetail } from '@/components/clients/ClientDetail';
import { SessionEditor } from '@/components/sessions/SessionEditor';
import { AtOnce } from '@/components/ui/Later';
import type { OpenedSession } from '@/store/sessions/editing';
import { useRehearsal } from '@/store/shell/rehearsal';

const NEVER = new Promise<null>(() => undefined);

/** In the order in which they are likely to be opened. */
const SCREENS = [
  ({ client }: OpenedSession) => <ClientDetail client={client} />,
  (sample: OpenedSession) => (
    <AtOnce value>
      <SessionEditor opened={sample} reopen={() => NEVER} />
    </AtOnce>
  ),
  ({ client }: OpenedSession) => <ChartForm subject={{ key: 'rehearsal', date: client.solarBirthDate }} />,
  ({ client }: OpenedSession) => (
    <AtOnce value>
      <ClientDetail client={client} />
    </AtOnce>
  ),
];

const Withhold = () => use(NEVER);

function Done({ onDone }: { onDone: () => void }) {
  useEffect(onDone, [onDone]);
  return null;
}

/**
 * Renders the main screens once, in the background, so that the first tap on each finds its code loaded and its styles
 * made. React throws away a tree that suspends: nothing is shown, and no effect or query runs.
 */
export function Rehearsal() {
  const { sample, step, next } = useRehearsal();
  const screen = sample && SCREENS[step]?.(sample);
  return (
    screen && (
      <Suspense key={step} fallback={<Done onDone={next} />}>
        {screen}
        <Withhold />
      </Suspense>
    )
  );
}
