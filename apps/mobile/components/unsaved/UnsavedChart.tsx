import { useState } from 'react';
import { ChartPair } from '@/components/chart/ChartPair';
import { Reading } from '@/components/chart/Reading';
import { GenderChoice } from '@/components/chart-form/GenderChoice';
import { Button } from '@/components/ui/Button';
import { goBack, Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { type BirthPreview, isFuture, momentEntry, previewOf } from '@/lib/forms/birth-entry';
import { type ClientForm, useFormPart } from '@/store/chart-form/client-form-state';
import { useNow } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import { Steppers, timeText } from './Steppers';

/** The whole reading of the birth in a form. Stepping it leaves the form alone until a birth is settled on. */
export function UnsavedChart({ form, typed }: { form: ClientForm; typed: BirthPreview }) {
  const t = useWords();
  const [shown, show] = useState(typed);
  const entry = useFormPart(form, ({ values }) => values);
  const [gender, setGender] = useState(entry.gender);
  const held = useFormPart(form, (state) => state.held);
  const hold = (birth?: BirthPreview) => form.store.setState({ held: birth });
  const future = isFuture(shown.chart, useNow());

  const settle = () => {
    const { school, termChoice } = shown.fields;
    form.set({ ...momentEntry(t, shown.fields, entry.calendar), school, termChoice, gender });
    form.store.setState({ saveAsked: !form.edited });
    goBack();
  };
  const dayText = (date: string) => (date.startsWith(shown.fields.solarBirthDate.slice(0, 4)) ? date.slice(5) : date);
  const titled = (testID: 'held' | 'shown', birth: BirthPreview) => ({
    testID,
    title: `${t.unsaved[testID]} ${dayText(birth.fields.solarBirthDate)}\n${timeText(t, birth)}`,
    pillars: birth.chart.pillars,
  });

  return (
    <Screen
      footer={
        future ? (
          <Text variant="label" tone="muted" center dense>
            {t.form.future}
          </Text>
        ) : (
          <Button label={form.edited ? t.unsaved.use : t.unsaved.save} onPress={settle} />
        )
      }
    >
      <Header title={t.unsaved.title} />
      <Reading
        person={{ ...shown.fields, gender }}
        onSettle={(settled) => show(previewOf({ ...shown.fields, ...settled }))}
        top={
          <>
            <Steppers shown={shown} typedTime={typed.fields.birthTime} onShow={show} />
            <Row wrap>
              <GenderChoice value={gender} onChange={setGender} style={{ flexGrow: 1 }} />
              <Button kind="quiet" icon="pin-outline" label={t.unsaved.hold} onPress={() => hold(shown)} />
            </Row>
            {!gender && (
              <Text variant="caption" tone="muted">
                {t.unsaved.chooseGender}
              </Text>
            )}
            {held && (
              <>
                <ChartPair charts={[titled('held', held), titled('shown', shown)]} />
                <Row>
                  <Button fill kind="quiet" label={t.unsaved.letGo} onPress={() => hold(undefined)} />
                  <Button
                    fill
                    kind="quiet"
                    label={t.unsaved.swap}
                    onPress={() => {
                      hold(shown);
                      show(held);
                    }}
                  />
                </Row>
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}
