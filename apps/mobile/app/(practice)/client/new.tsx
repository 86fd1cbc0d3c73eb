import { useLocalSearchParams } from 'expo-router';
import { ChartForm } from '@/components/chart-form/ChartForm';

export default function AddChartScreen() {
  const { date, family, group } = useLocalSearchParams<{ date?: string; family?: string; group?: string }>();
  return <ChartForm subject={{ key: [date, family, group].join(), date }} />;
}
