import { CompareScreen } from '@/components/compare/CompareScreen';
import { useWords } from '@/store/preferences';

export default function ComparisonScreen() {
  const t = useWords();
  return <CompareScreen title={t.compare.comparison} prompt={t.compare.chooseSome} most={4} />;
}
