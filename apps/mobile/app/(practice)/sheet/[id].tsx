import { useLocalSearchParams } from 'expo-router';
import { SheetPreview } from '@/components/sheet/SheetPreview';
import { LoadedScreen } from '@/components/ui/Loaded';
import { useClient } from '@/store/clients';

export default function SheetScreen() {
  const { id, session } = useLocalSearchParams<{ id: string; session?: string }>();
  return (
    <LoadedScreen from={useClient(id)}>
      {(client) => <SheetPreview client={client} firstSession={session} />}
    </LoadedScreen>
  );
}
