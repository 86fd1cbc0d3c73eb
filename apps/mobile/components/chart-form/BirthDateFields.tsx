import { TypedField } from '@/components/entry/TypedField';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { useWords } from '@/store/preferences';
import type { ClientForm } from './use-client-form';

const PICKER_START = '1990-01-01';

export function BirthDateFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const lunar = form.values.calendar === 'lunar';
  return (
    <>
      <Row wrap gap="md">
        <Segmented
          label={t.form.calendar}
          value={form.values.calendar}
          onChange={(calendar) => form.set({ calendar })}
          options={[
            { value: 'solar', label: t.chart.solar },
            { value: 'lunar', label: t.chart.lunar },
          ]}
          style={{ flexGrow: 1 }}
        />
        {lunar && <Toggle label={t.form.leapMonth} value={form.values.leap} onChange={(leap) => form.set({ leap })} />}
      </Row>
      <TypedField
        mode="date"
        label={t.form.date}
        pickFrom={lunar ? undefined : (form.preview?.fields.solarBirthDate ?? PICKER_START)}
        onPick={(date) => form.replace('date', date)}
        {...form.textField('date', form.values.timeUnknown ? undefined : 'time')}
      />
    </>
  );
}
