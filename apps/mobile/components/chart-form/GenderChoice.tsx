import type { Gender } from '@saju/engine';
import type { StyleProp, ViewStyle } from 'react-native';
import { Segmented } from '@/components/ui/Segmented';
import { useWords } from '@/store/preferences';

interface Props {
  value: Gender | null;
  onChange: (gender: Gender) => void;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function GenderChoice(props: Props) {
  const t = useWords();
  const options = (['M', 'F'] as const).map((value) => ({ value, label: t.chart.genders[value] }));
  return <Segmented label={t.form.gender} options={options} {...props} />;
}
