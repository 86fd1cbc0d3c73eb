import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { Desk, OnDesk } from '@/components/shell/Desk';
import { Scene } from '@/components/shell/Scene';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { Later } from '@/components/ui/Later';
import { useAccount } from '@/store/account/account';
import { useVisitsComingDue } from '@/store/clients/client-lists';
import { PracticeContext } from '@/store/shell/practice';

function PlannedVisits() {
  useVisitsComingDue();
  return null;
}

export default function PracticeLayout() {
  const { practice, practitioner } = useAccount();
  const options = useStackOptions();
  const open = useMemo(
    () => practice && practitioner && { ...practice, profile: practitioner },
    [practice, practitioner],
  );
  if (!open) return null;
  return (
    <PracticeContext key={open.db.accountId} value={open}>
      <Later>
        <PlannedVisits />
      </Later>
      <Stack
        layout={(stack) => <Desk {...stack} />}
        screenLayout={(screen) => (
          <OnDesk name={screen.route.name}>
            <Scene {...screen} />
          </OnDesk>
        )}
        screenOptions={options}
      >
        <Stack.Screen name="(tabs)" />
        {/* One editor a text: a second, opened on the same text, would overwrite what the first saved. */}
        <Stack.Screen name="session/[id]" dangerouslySingular />
        <Stack.Screen name="standing-note/[id]" dangerouslySingular />
      </Stack>
    </PracticeContext>
  );
}
