import { placeById } from '@saju/engine';
import { useState } from 'react';
import { PlaceDrawer } from '@/components/entry/PlaceDrawer';
import { ChoiceField } from '@/components/ui/Field';
import { FieldPair } from '@/components/ui/FieldPair';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { degrees } from '@/lib/chart/ledger';
import { placeEntry } from '@/lib/forms/client-form';
import type { Words } from '@/lib/i18n';
import { placeName } from '@/lib/places';
import { type ClientForm, useFormPart } from '@/store/chart-form/client-form-state';
import { useWords } from '@/store/preferences';
import { useTextField } from './use-text-field';

export const farFromCity = (t: Words, placeId: string) =>
  t.form.longitudeFar(placeName(t, placeId), degrees(placeById(placeId)?.longitude ?? 0));

export function PlaceFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const [choosing, setChoosing] = useState(false);
  const { placeId, far, problem } = useFormPart(form, ({ values, birth, problems }) => ({
    placeId: values.placeId,
    far: birth.farLongitude !== undefined,
    problem: problems.place,
  }));
  const longitude = useTextField(form, 'longitude');
  return (
    <>
      <FieldPair>
        <ChoiceField label={t.form.place} value={placeName(t, placeId)} onPress={() => setChoosing(true)} />
        <TextField label={t.form.longitude} inputMode="decimal" {...longitude} />
      </FieldPair>
      {problem && <Notice kind="error" text={problem} />}
      {far && <Notice kind="caution" text={farFromCity(t, placeId)} />}
      {choosing && (
        <PlaceDrawer
          title={t.form.place}
          chosenId={placeId}
          onClose={() => setChoosing(false)}
          onPick={(place) => form.set(placeEntry(place))}
        />
      )}
    </>
  );
}
