import { Toggle } from '@/components/ui/Toggle';
import { useComingYear } from '@/store/chart/reading';
import { useWords } from '@/store/preferences';

export function ComingYearSwitch() {
  const t = useWords();
  const { year, isOn, turn } = useComingYear();
  return <Toggle label={t.readFor.coming(year)} value={isOn} onChange={turn} />;
}
