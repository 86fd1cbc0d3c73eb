import type { Client } from '@saju/records';
import { ChartView } from '@/components/chart/ChartView';
import { Verification } from '@/components/chart/Verification';
import { SessionCard } from '@/components/sessions/SessionCard';
import { Toggle } from '@/components/ui/Toggle';
import { birthOf } from '@/lib/chart/birth';
import { placeName } from '@/lib/places';
import { usePreferences, useWords } from '@/store/preferences';
import { useSessionList } from '@/store/records';

function LatestSession({ client }: { client: Client }) {
  const t = useWords();
  const latest = useSessionList(client.id).data?.[0];
  return latest ? <SessionCard session={latest} lead={t.sessions.latest} pillars={client.pillars} /> : null;
}

/** The Chart section of a client. */
export function ClientChart({ client }: { client: Client }) {
  const t = useWords();
  const verifying = usePreferences(({ verificationMode }) => verificationMode);
  return (
    <>
      <ChartView client={client} />
      <LatestSession client={client} />
      <Toggle
        variant="heading"
        label={t.verify.mode}
        value={verifying}
        onChange={(verificationMode) => usePreferences.setState({ verificationMode })}
      />
      {verifying && <Verification birth={birthOf(client)} place={placeName(t, client.placeId)} />}
    </>
  );
}
