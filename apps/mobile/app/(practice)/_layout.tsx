import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { useStackOptions } from '@/components/shell/Frame';
import { Scene } from '@/components/shell/Scene';
import { CannotOpen } from '@/components/shell/Trouble';
import { Later } from '@/components/ui/Later';
import { useAccount } from '@/store/account';
import { useVisitsComingDue } from '@/store/client-lists';
import { PracticeContext } from '@/store/practice';

function PlannedVisits() {
  useVisitsComingDue();
  return null;
}

export default function PracticeLayout() {
  const { practice, practitioner, failure } = useAccount();
  const options = useStackOptions();
  const open = useMemo(
    () => practice && practitioner && { ...practice, profile: practitioner },
    [practice, practitioner],
  );
  if (failure) return <CannotOpen failure={failure} />;
  if (!open) return null;
  return (
    <PracticeContext key={open.db.accountId} value={open}>
      <Later>
        <PlannedVisits />
      </Later>
      <Stack screenOptions={options} screenLayout={(screen) => <Scene {...screen} />}>
        <Stack.Screen name="(tabs)" />
        {/* One editor a text: a second, opened on the same text, would overwrite what the first saved. */}
        <Stack.Screen name="session/[id]" dangerouslySingular />
        <Stack.Screen name="standing-note/[id]" dangerouslySingular />
      </Stack>
    </PracticeContext>
  );
}
