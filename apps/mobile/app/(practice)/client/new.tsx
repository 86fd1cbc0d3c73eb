import { useLocalSearchParams } from 'expo-router';
import { ChartForm } from '@/components/chart-form/ChartForm';
import { blankForm } from '@/lib/forms/client-form';
import { useProfile } from '@/store/practice';

export default function AddChartScreen() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <ChartForm start={blankForm(useProfile().defaultPlaceId, date)} />;
}
