import { useLocalSearchParams } from 'expo-router';
import { ChartForm } from '@/components/chart-form/ChartForm';
import { type JoiningParams, useJoining } from '@/components/groups/use-joining';
import { soughtName } from '@/store/groups/added';

function JoiningForm(params: JoiningParams) {
  const name = params.picking && soughtName();
  return <ChartForm subject={{ key: JSON.stringify(params), name }} joining={useJoining(params)} />;
}

export default function AddChartScreen() {
  const { date, family, group, picking } = useLocalSearchParams<{ date?: string } & JoiningParams>();
  if (family || group || picking) return <JoiningForm {...{ family, group, picking }} />;
  return <ChartForm subject={{ key: date ?? '', date }} />;
}
