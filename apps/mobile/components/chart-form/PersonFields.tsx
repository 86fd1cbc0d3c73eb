import { Field } from '@/components/ui/Field';
import { FieldPair } from '@/components/ui/FieldPair';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/components/ui/theme';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { GenderChoice } from './GenderChoice';
import { useTextField } from './use-text-field';

function NameField({ form }: { form: ClientForm }) {
  const t = useWords();
  const field = useTextField(form, 'name', 'date');
  return (
    <TextField label={t.form.name} autoFocus={!form.edited && !form.values.message} autoCorrect={false} {...field} />
  );
}

export function NameAndGender({ form }: { form: ClientForm }) {
  const t = useWords();
  const { narrow } = useTheme();
  const { change } = form;
  const { gender } = form.person.values;
  const error = form.submitted ? form.person.problems.gender : undefined;
  return (
    <>
      <FieldPair share={t.language === 'ko' ? 0.62 : narrow ? 0.44 : 0.52}>
        <NameField form={form} />
        <Field label={t.form.gender} error={error}>
          <GenderChoice
            value={gender}
            onChange={(chosen) => change({ gender: chosen })}
            invalid={!!error}
            style={{ minHeight: 56 }}
          />
        </Field>
      </FieldPair>
      {form.edited && gender !== form.edited.client.gender && <Notice kind="caution" text={t.form.genderChanged} />}
    </>
  );
}

export function PhoneField({ form }: { form: ClientForm }) {
  const t = useWords();
  return <TextField label={t.form.phone} inputMode="tel" {...useTextField(form, 'phone')} />;
}
