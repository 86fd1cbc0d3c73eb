import { useState } from 'react';
import { TypedField } from '@/components/entry/TypedField';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Drawer } from '@/components/ui/Drawer';
import { Column, Row } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { Chip } from '@/components/ui/Chip';
import { twelveHourTime } from '@/lib/format';
import { namedHourText, twoDigits } from '@saju/intake/typed';
import { useWords } from '@/store/preferences';
import type { ClientForm } from './use-client-form';

const spanOf = (hour: number) => `${twoDigits(Math.max(2 * hour - 1, 0))}–${twoDigits(Math.min(2 * hour + 1, 24))}`;

export function BirthTimeFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const [naming, setNaming] = useState(false);
  const [putAside, setPutAside] = useState('');
  const { timeUnknown, repeatedHour } = form.values;
  const { birthTime = null, namedHour = null } = form.preview?.fields ?? {};
  const enter = (time: string) => {
    form.replace('time', time);
    form.set({ timeUnknown: false });
    setNaming(false);
  };

  return (
    <Column gap="xs">
      <TypedField
        mode="time"
        label={t.form.time}
        pickFrom={birthTime ?? '12:00'}
        onPick={enter}
        {...form.textField('time')}
        {...(timeUnknown && { placeholder: t.chart.timeUnknown })}
        onChangeText={(time) => form.set({ time, timeUnknown: false })}
        aside={birthTime ? twelveHourTime(t, birthTime) : namedHour === null ? undefined : spanOf(namedHour)}
      />
      <Row spread wrap>
        <Chip label={t.form.namedHour} onPress={() => setNaming(true)} />
        <Toggle
          label={t.form.timeUnknown}
          value={timeUnknown}
          onChange={(unknown) => {
            if (unknown) setPutAside(form.values.time);
            form.replace('time', unknown ? '' : putAside);
            form.set({ timeUnknown: unknown });
          }}
        />
      </Row>
      {form.preview?.chart.clockStatus === 'skipped' && <Notice kind="caution" text={t.chart.skippedTime} />}
      {form.preview?.chart.clockStatus === 'repeated' && (
        <Notice kind="caution" text={t.form.whichRepeat}>
          <Segmented
            label={t.form.whichRepeat}
            value={repeatedHour}
            onChange={(which) => form.set({ repeatedHour: which })}
            options={(['first', 'second'] as const).map((value) => ({ value, label: t.form.repeats[value] }))}
          />
        </Notice>
      )}
      {naming && (
        <Drawer title={t.form.namedHour} onClose={() => setNaming(false)}>
          <Scroll style={{ gap: 0 }}>
            {t.vocabulary.namedHours.map((name, hour) => (
              <MenuRow
                key={name}
                title={`${name} · ${spanOf(hour)}`}
                selected={hour === namedHour}
                onPress={() => enter(namedHourText(hour, t.language === 'ko'))}
              />
            ))}
          </Scroll>
        </Drawer>
      )}
    </Column>
  );
}
