import { useLocalSearchParams } from 'expo-router';
import { ChartForm } from '@/components/chart-form/ChartForm';
import { LoadedScreen } from '@/components/ui/Loaded';
import { formOf } from '@/lib/forms/client-form';
import { useClientForEditing } from '@/store/editing';
import { useWords } from '@/store/preferences';

export default function EditChartScreen() {
  const t = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen from={useClientForEditing(id)}>
      {(client) => <ChartForm start={formOf(t, client)} edited={client} />}
    </LoadedScreen>
  );
}
