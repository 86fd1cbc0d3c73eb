import type { Client } from '@saju/records';
import { useState } from 'react';
import { ChartView } from '@/components/chart/ChartView';
import { Verification } from '@/components/chart/Verification';
import { SessionCard } from '@/components/sessions/SessionCard';
import { Opened } from '@/components/ui/Scroll';
import { Toggle } from '@/components/ui/Toggle';
import { birthOf } from '@saju/records';
import { placeName } from '@/lib/places';
import { usePreferences, useWords } from '@/store/preferences';
import { useSessionList } from '@/store/sessions';

function LatestSession({ client }: { client: Client }) {
  const t = useWords();
  const latest = useSessionList(client.id).data?.[0];
  return latest ? <SessionCard session={latest} lead={t.sessions.latest} pillars={client.pillars} /> : null;
}

function VerificationMode({ client }: { client: Client }) {
  const t = useWords();
  const verifying = usePreferences(({ verificationMode }) => verificationMode);
  const [toggled, setToggled] = useState(false);
  const change = (verificationMode: boolean) => {
    setToggled(true);
    usePreferences.setState({ verificationMode });
  };
  return (
    <Opened asked={toggled && verifying}>
      <Toggle variant="heading" label={t.verify.mode} value={verifying} onChange={change} />
      {verifying && <Verification birth={birthOf(client)} place={placeName(t, client.placeId)} />}
    </Opened>
  );
}

/** The Chart section of a client. */
export function ClientChart({ client }: { client: Client }) {
  return (
    <>
      <ChartView client={client}>
        <VerificationMode client={client} />
      </ChartView>
      <LatestSession client={client} />
    </>
  );
}
