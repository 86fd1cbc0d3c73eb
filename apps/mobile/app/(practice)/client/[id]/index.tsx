import { useLocalSearchParams } from 'expo-router';
import { ClientDetail } from '@/components/clients/ClientDetail';
import { LoadedScreen } from '@/components/ui/Loaded';
import { useClient } from '@/store/clients/clients';

export default function ClientScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoadedScreen from={useClient(id)}>{(client) => <ClientDetail client={client} />}</LoadedScreen>;
}
