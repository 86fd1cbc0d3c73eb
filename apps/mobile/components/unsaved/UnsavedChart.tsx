import { isSameSchool } from '@saju/engine';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ChartPair } from '@/components/chart/ChartPair';
import { Reading } from '@/components/chart/Reading';
import { GenderChoice } from '@/components/chart-form/GenderChoice';
import { CandidateEvents } from '@/components/events/CandidateEvents';
import { Button } from '@/components/ui/Button';
import { goBack, Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { type BirthPreview, isFuture, momentEntry, previewOf } from '@/lib/forms/birth-entry';
import { placeEntry } from '@/lib/forms/client-form';
import { useReadForm } from '@/store/chart-form/client-form';
import type { OpenForm } from '@/store/chart-form/open-form';
import type { Settled } from '@/store/school/school';
import { useNow } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import { Steppers, timeText } from './Steppers';

type Form = ReturnType<typeof useReadForm>;

const placeOf = ({ fields }: BirthPreview) => placeEntry({ ...fields, id: fields.placeId });

function SteppedChart({ form, typed }: { form: Form; typed: BirthPreview }) {
  const t = useWords();
  const { change, store } = form;
  const { gender, calendar } = form.person.values;
  const [shown, show] = useState(typed);
  const held = useStore(store, (state) => state.held);
  const hold = (birth?: BirthPreview) => store.setState({ held: birth });
  const standingNote = form.edited?.client.standingNote ?? '';
  const refusedTime = shown.chart.precision === 'unknown' ? form.person.birth.refusedTime : undefined;
  const obstacle = isFuture(shown.chart, useNow()) ? t.form.future : refusedTime;

  const choose = (chosen: Settled) => {
    show(previewOf({ ...shown.fields, ...chosen }));
    if (!chosen.termChoice || shown.fields.solarBirthDate === typed.fields.solarBirthDate) change(chosen);
  };
  const settle = () => {
    const { school, termChoice } = shown.fields;
    // A longitude that the form refuses stays there to be corrected.
    const moved = JSON.stringify(placeOf(shown)) !== JSON.stringify(placeOf(typed));
    change({ ...momentEntry(t, shown.fields, calendar), ...(moved && placeOf(shown)), termChoice });
    if (!isSameSchool(school, typed.fields.school)) change({ school });
    store.setState({ saveAsked: !form.edited });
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
        <>
          {obstacle && (
            <Text variant="label" tone="muted" center dense>
              {obstacle}
            </Text>
          )}
          {obstacle !== t.form.future && (
            <Button label={form.edited ? t.unsaved.use : t.unsaved.save} disabled={!!obstacle} onPress={settle} />
          )}
        </>
      }
    >
      <Header title={t.unsaved.title} />
      <Reading
        person={{ ...shown.fields, gender, standingNote }}
        onSettle={choose}
        top={
          <>
            <Steppers shown={shown} typedTime={typed.fields.birthTime} onShow={show} />
            <Row wrap>
              <GenderChoice value={gender} onChange={(chosen) => change({ gender: chosen })} style={{ flexGrow: 1 }} />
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
                <CandidateEvents
                  person={{ standingNote, gender }}
                  charts={[held.chart, shown.chart]}
                  titles={[t.unsaved.held, t.unsaved.shown]}
                />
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

/** The whole reading of the birth in a form. Its gender and school are the form's; its steps are not, until it is saved. */
export function UnsavedChart({ open }: { open: OpenForm }) {
  const form = useReadForm(open);
  const typed = form.person.birth.preview;
  return typed && <SteppedChart form={form} typed={typed} />;
}
