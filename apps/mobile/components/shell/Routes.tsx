import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { Later } from '@/components/ui/Later';
import { useTheme } from '@/components/ui/theme';
import { TRANSITION_MS } from '@/lib/tokens';
import { useAccount } from '@/store/account/account';
import { useVisitsComingDue } from '@/store/clients/client-lists';
import { PracticeContext } from '@/store/shell/practice';
import { stackLayout } from './layouts';
import { Scene } from './Scene';
import { CannotOpen } from './Trouble';

/** One editor a text: a second, opened on the same text, would overwrite what the first saved. */
const EDITORS = ['session/[id]', 'standing-note/[id]'];

/** Every route of `app/(practice)`, the home first. A stack of their own would be a second one to draw at each move. */
const PRACTICE = [
  ...['(tabs)', 'client/new', 'client/[id]/index', 'client/[id]/edit', 'unsaved', 'show/[id]', 'sheet/[id]'],
  ...['compare', 'compatibility', 'groups', 'group/[id]', 'follow-ups', 'bin', 'import', 'paywall'],
  ...EDITORS,
].map((name) => <Stack.Screen key={name} name={`(practice)/${name}`} dangerouslySingular={EDITORS.includes(name)} />);

function PlannedVisits() {
  useVisitsComingDue();
  return null;
}

/** The app's one stack. The practice's screens are in it only while an account's database is open. */
export function Routes() {
  const { practice, practitioner, expired, failure } = useAccount();
  const { colors } = useTheme();
  const open = useMemo(
    () => practice && practitioner && { ...practice, profile: practitioner },
    [practice, practitioner],
  );
  if (failure) return <CannotOpen failure={failure} />;
  return (
    <PracticeContext key={open?.db.accountId} value={open}>
      <Later>{open && <PlannedVisits />}</Later>
      <Stack
        layout={stackLayout}
        screenLayout={(screen) => <Scene {...screen} />}
        screenOptions={{
          headerShown: false,
          animation: 'slide_from_right',
          animationDuration: TRANSITION_MS,
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        <Stack.Protected guard={open !== null}>{PRACTICE}</Stack.Protected>
        <Stack.Protected guard={open === null || expired}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </PracticeContext>
  );
}
