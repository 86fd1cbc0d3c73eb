import { Redirect, useLocalSearchParams } from 'expo-router';
import { UnsavedChart } from '@/components/unsaved/UnsavedChart';
import { useFormBelow } from '@/store/chart-form/open-form';

/** The address names the form and never the birth, which would stay in a browser's history. */
export default function UnsavedChartScreen() {
  const below = useFormBelow(useLocalSearchParams<{ form: string }>().form);
  return below ? <UnsavedChart open={below} /> : <Redirect href="/client/new" />;
}
