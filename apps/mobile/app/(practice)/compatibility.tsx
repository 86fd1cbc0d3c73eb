import { CompareScreen } from '@/components/compare/CompareScreen';
import { Compatibility } from '@/components/compare/Compatibility';
import { useWords } from '@/store/preferences';

export default function CompatibilityScreen() {
  const t = useWords();
  return (
    <CompareScreen title={t.compare.compatibility} prompt={t.compare.chooseTwo} most={2}>
      {(one, other) => <Compatibility one={one} other={other} />}
    </CompareScreen>
  );
}
