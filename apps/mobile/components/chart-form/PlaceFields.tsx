import { placeById } from '@saju/engine';
import { useState } from 'react';
import { PlaceDrawer } from '@/components/entry/PlaceDrawer';
import { ChoiceField } from '@/components/ui/Field';
import { FieldPair } from '@/components/ui/FieldPair';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { degrees } from '@/lib/chart/ledger';
import { parseLongitude } from '@saju/intake/typed';
import { placeName } from '@/lib/places';
import { useWords } from '@/store/preferences';
import type { ClientForm } from './use-client-form';

/** An hour of sun: further than this from the chosen city, a longitude is more likely mistyped than meant. */
const FAR_DEGREES = 15;

export function PlaceFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const [choosing, setChoosing] = useState(false);
  const { placeId, longitude } = form.values;
  const name = placeName(t, placeId);
  const usual = placeById(placeId)?.longitude ?? 0;
  const far = Math.abs((parseLongitude(longitude) ?? usual) - usual) > FAR_DEGREES;
  return (
    <>
      {/* A number pad has neither a minus nor a W. */}
      <FieldPair>
        <ChoiceField label={t.form.place} value={name} onPress={() => setChoosing(true)} />
        <TextField
          label={t.form.longitude}
          inputMode={usual < 0 ? 'text' : 'decimal'}
          {...form.textField('longitude')}
        />
      </FieldPair>
      {far && <Notice kind="caution" text={t.form.longitudeFar(name, degrees(usual))} />}
      {choosing && (
        <PlaceDrawer
          title={t.form.place}
          chosenId={placeId}
          onClose={() => setChoosing(false)}
          onPick={(place) => {
            form.set({ placeId: place.id });
            form.replace('longitude', degrees(place.longitude));
          }}
        />
      )}
    </>
  );
}
