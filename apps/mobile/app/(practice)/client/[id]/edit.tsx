import { useLocalSearchParams } from 'expo-router';
import { ChartForm } from '@/components/chart-form/ChartForm';
import { LoadedScreen } from '@/components/ui/Loaded';
import { useOpenedClient } from '@/store/sessions/editing';

export default function EditChartScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen from={useOpenedClient(id)}>{(edited) => <ChartForm subject={{ key: id, edited }} />}</LoadedScreen>
  );
}
