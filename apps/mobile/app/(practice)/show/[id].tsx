import { Stack, useLocalSearchParams } from 'expo-router';
import { ShownToClient } from '@/components/chart/ShownToClient';
import { useClient } from '@/store/clients/clients';

export default function ShowScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ShownToClient from={useClient(id)} />
    </>
  );
}
