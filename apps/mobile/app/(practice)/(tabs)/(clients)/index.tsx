import { Clients } from '@/components/clients/Clients';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';

/** In a wide window it stands in the `SideList` instead. */
export default function ClientsScreen() {
  if (useTheme().desk) return null;
  return (
    <Screen tab>
      <Clients />
    </Screen>
  );
}
