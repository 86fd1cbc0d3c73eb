import { correctableFields, type Field, type Fields, parseGender, type SharedProblem } from '@saju/intake';
import { useState } from 'react';
import { PlaceDrawer } from '@/components/entry/PlaceDrawer';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Field as Labelled } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { regionName } from '@/lib/places';
import { causeText, fieldName, rowList } from '@/lib/transfer/causes';
import { useWords } from '@/store/preferences';

interface Props {
  title: string;
  shared: SharedProblem;
  busy: boolean;
  onCorrect: (fields: Fields) => void;
  onClose: () => void;
}

const LONG_TEXTS: Field[] = ['note', 'clientText', 'tags'];

function CorrectionForm({ shared, busy, onCorrect, onClose }: Props) {
  const t = useWords();
  const { first, problems } = shared;
  const [typed, setTyped] = useState<Fields>({});
  const fields = correctableFields(shared);

  function input(field: Field) {
    const text = typed[field] ?? first.fields[field] ?? '';
    const label = fieldName(t, first, field);
    const error = field === first.field ? causeText(t, first) : undefined;
    const type = (next: string) => setTyped({ ...typed, [field]: next });
    if (field !== 'gender') {
      const height = LONG_TEXTS.includes(field) ? 180 : undefined;
      return <TextField key={field} {...{ label, error, text, height }} onChangeText={type} />;
    }
    const options = (['M', 'F'] as const).map((value) => ({ value, label: t.chart.genders[value] }));
    return (
      <Labelled key={field} label={label} error={error}>
        <Segmented label={label} options={options} value={parseGender(text) ?? null} onChange={type} />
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
      {fields.length > 0 && <Button busy={busy} label={t.transfer.correct} onPress={() => onCorrect(typed)} />}
      <Button kind="secondary" label={t.transfer.leaveOut} onPress={onClose} />
    </Scroll>
  );
}

/** Corrects the rows that share a cause. The file itself is not changed. */
export function Correction(props: Props) {
  const t = useWords();
  const { title, shared, onCorrect, onClose } = props;
  if (shared.first.field === 'place') {
    return (
      <PlaceDrawer
        title={title}
        chosenId=""
        onPick={(place) => onCorrect({ place: `${place[t.language]} (${regionName(t, place)})` })}
        onClose={onClose}
      />
    );
  }
  return (
    <Drawer title={title} onClose={onClose}>
      <CorrectionForm key={shared.first.row} {...props} />
    </Drawer>
  );
}
