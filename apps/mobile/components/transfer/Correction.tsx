import { correctableFields, type Field, type Fields, parseGender, type SharedProblem } from '@saju/intake';
import { parseCalendar, splitCell, withoutCalendar } from '@saju/intake/typed';
import { useState } from 'react';
import { PlacePicker } from '@/components/entry/PlaceDrawer';
import { Button } from '@/components/ui/Button';
import { Drawer, useAskBeforeClosing } from '@/components/ui/Drawer';
import { Field as Labelled } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Words } from '@/lib/i18n';
import { regionName } from '@/lib/places';
import { causeText, fieldName, rowList } from '@/lib/transfer/causes';
import { useWords } from '@/store/preferences';

interface Props {
  title: string;
  shared: SharedProblem;
  busy: boolean;
  onCorrect: (fields: Fields) => void;
  /** One correction does not fit all the rows. */
  onApart: () => void;
  onClose: () => void;
}

const LONG_TEXTS: Field[] = ['note', 'clientText', 'tags'];

/** The fields that are chosen, not typed. Each option's value is a word that the reader knows. */
function choiceOf({ chart }: Words, field: Field, text: string) {
  const among = (labels: Record<string, string>, value?: string) => ({
    options: Object.entries(labels).map(([word, label]) => ({ value: word, label })),
    value: value ?? null,
  });
  if (field === 'gender') return among(chart.genders, parseGender(text));
  if (field !== 'calendar') return undefined;
  const said = parseCalendar(text);
  const labels = { solar: chart.solar, lunar: chart.lunar, leap: `${chart.lunar} ${chart.leap}` };
  return among(labels, said?.leap ? 'leap' : said?.calendar);
}

/** The calendar that a date names by itself, as in "음 1987.6.20". */
function calendarIn(date = '') {
  const { calendar, leap } = splitCell(date).value ?? {};
  return leap ? 'leap' : calendar;
}

function CorrectionForm({
  shared,
  busy,
  onCorrect,
  onApart,
  onClose,
  onChoosePlace,
}: Props & { onChoosePlace: () => void }) {
  const t = useWords();
  const { first, problems } = shared;
  const [typed, setTyped] = useState<Fields>({});
  const [revision, setRevision] = useState(0);
  const isPlace = first.field === 'place';
  const fields = isPlace ? [] : correctableFields(shared);
  const date = fields.includes('birthDate') ? (typed.birthDate ?? first.fields.birthDate) : undefined;
  // What is shown is what is corrected: a word in the date moves the switch, and a tap on the switch removes the word.
  const said = fields.includes('calendar') ? calendarIn(date) : undefined;
  const given = said ? { ...typed, calendar: said } : typed;
  useAskBeforeClosing(fields.some((field) => field in typed && typed[field] !== (first.fields[field] ?? '')));
  function type(field: Field, next: string) {
    const dropsWord = field === 'calendar' && said;
    setTyped({ ...typed, ...(dropsWord && { birthDate: withoutCalendar(date ?? '') }), [field]: next });
    if (dropsWord) setRevision(revision + 1);
  }

  function input(field: Field) {
    const text = given[field] ?? first.fields[field] ?? '';
    const label = fieldName(t, first, field);
    const error = field === first.field ? causeText(t, first) : undefined;
    const change = (next: string) => type(field, next);
    const choice = choiceOf(t, field, text);
    if (!choice) {
      const height = LONG_TEXTS.includes(field) ? 180 : undefined;
      return <TextField key={field} {...{ label, error, text, height, revision }} onChangeText={change} />;
    }
    return (
      <Labelled key={field} label={label} error={error}>
        <Segmented label={label} {...choice} onChange={change} />
      </Labelled>
    );
  }
  return (
    <Scroll>
      {problems.length > 1 && (
        <Text tone="secondary">{t.transfer.correctsAll(problems.length, rowList(t, problems))}</Text>
      )}
      {fields.length === 0 && <Notice kind="caution" text={causeText(t, first)} />}
      {fields.map(input)}
      {fields.length > 0 && <Button busy={busy} label={t.transfer.correct} onPress={() => onCorrect(given)} />}
      {isPlace && <Button label={t.transfer.choosePlace} onPress={onChoosePlace} />}
      {!shared.onePerson && <Button kind="secondary" label={t.transfer.oneByOne} onPress={onApart} />}
      <Button kind="secondary" label={t.transfer.leaveOut} onPress={onClose} />
    </Scroll>
  );
}

/** Corrects the rows that share a cause. The file itself is not changed. */
export function Correction(props: Props) {
  const t = useWords();
  const { title, shared, onCorrect, onClose } = props;
  // One name may be several places, so several people's birthplace is not chosen at once unasked.
  const [choosesForAll, setChoosesForAll] = useState(false);
  const choosing = shared.first.field === 'place' && (shared.onePerson || choosesForAll);
  return (
    <Drawer tall={choosing} title={title} onClose={onClose}>
      {choosing ? (
        <PlacePicker
          startWith={shared.first.cause.code === 'whichPlace' ? shared.first.fields.place : undefined}
          onPick={(place) => onCorrect({ place: `${place[t.language]} (${regionName(t, place)})` })}
          onClose={onClose}
        />
      ) : (
        <CorrectionForm key={shared.first.row} {...props} onChoosePlace={() => setChoosesForAll(true)} />
      )}
    </Drawer>
  );
}
