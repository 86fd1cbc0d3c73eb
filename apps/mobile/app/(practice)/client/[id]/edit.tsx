import { useLocalSearchParams } from 'expo-router';
import { ChartForm } from '@/components/chart-form/ChartForm';
import { LoadedScreen } from '@/components/ui/Loaded';
import { useClientForEditing } from '@/store/editing';

export default function EditChartScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen from={useClientForEditing(id)}>
      {(client) => <ChartForm subject={{ key: id, edited: { client } }} />}
    </LoadedScreen>
  );
}
