import type { StyleProp, ViewStyle } from 'react-native';
import { Segmented } from '@/components/ui/Segmented';
import { type ClientForm, useFormPart } from '@/store/client-form-state';
import { useWords } from '@/store/preferences';

export function GenderChoice({ form, ...look }: { form: ClientForm; invalid?: boolean; style?: StyleProp<ViewStyle> }) {
  const t = useWords();
  return (
    <Segmented
      label={t.form.gender}
      value={useFormPart(form, ({ values }) => values.gender)}
      onChange={(gender) => form.set({ gender })}
      options={(['M', 'F'] as const).map((value) => ({ value, label: t.chart.genders[value] }))}
      {...look}
    />
  );
}
