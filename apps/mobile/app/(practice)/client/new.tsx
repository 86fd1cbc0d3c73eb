import { useLocalSearchParams } from 'expo-router';
import { ChartForm } from '@/components/chart-form/ChartForm';
import { type JoiningParams, useJoining } from '@/components/groups/use-joining';

function JoiningForm(params: JoiningParams) {
  return <ChartForm subject={{ key: JSON.stringify(params) }} joining={useJoining(params)} />;
}

export default function AddChartScreen() {
  const { date, family, group, picking } = useLocalSearchParams<{ date?: string } & JoiningParams>();
  if (family || group || picking) return <JoiningForm {...{ family, group, picking }} />;
  return <ChartForm subject={{ key: date ?? '', date }} />;
}
