import { useLocalSearchParams } from 'expo-router';
import { CompareScreen } from '@/components/compare/CompareScreen';
import { useWords } from '@/store/preferences';

export default function ComparisonScreen() {
  const t = useWords();
  const { client } = useLocalSearchParams<{ client?: string }>();
  return <CompareScreen title={t.compare.comparison} prompt={t.compare.chooseSome} most={4} first={client} />;
}
