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
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { useProfile } from '@/store/shell/practice';
import { useTextField } from './use-text-field';

export const farFromCity = (t: Words, placeId: string) =>
  t.form.longitudeFar(placeName(t, placeId), degrees(placeById(placeId)?.longitude ?? 0));

export function PlaceFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const [choosing, setChoosing] = useState(false);
  const { values, birth, problems, said } = form.person;
  const { change } = form;
  const { placeId } = values;
  const name = placeName(t, placeId);
  const isDefault = placeId === useProfile().defaultPlaceId && said && !said.spans.place;
  const longitude = useTextField(form, 'longitude');
  return (
    <>
      <FieldPair>
        <ChoiceField
          label={t.form.place}
          value={isDefault ? t.paste.byDefault(name) : name}
          onPress={() => setChoosing(true)}
        />
        <TextField label={t.form.longitude} inputMode="decimal" {...longitude} />
      </FieldPair>
      {problems.place && <Notice kind="error" text={problems.place} />}
      {birth.farLongitude !== undefined && <Notice kind="caution" text={farFromCity(t, placeId)} />}
      {choosing && (
        <PlaceDrawer
          title={t.form.place}
          chosenId={placeId}
          startWith={placeId ? undefined : said?.problems.find(({ field }) => field === 'place')?.text}
          onClose={() => setChoosing(false)}
          onPick={(place) => change(placeEntry(place))}
        />
      )}
    </>
  );
}
