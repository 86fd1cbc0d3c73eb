import { Field } from '@/components/ui/Field';
import { FieldPair } from '@/components/ui/FieldPair';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/components/ui/theme';
import { type ClientForm, useFormPart } from '@/store/chart-form/client-form-state';
import { useWords } from '@/store/preferences';
import { GenderChoice } from './GenderChoice';
import { useTextField } from './use-text-field';

function NameField({ form }: { form: ClientForm }) {
  const t = useWords();
  const field = useTextField(form, 'name', 'date');
  return <TextField label={t.form.name} autoFocus={!form.edited} autoCorrect={false} {...field} />;
}

export function NameAndGender({ form }: { form: ClientForm }) {
  const t = useWords();
  const { narrow } = useTheme();
  const { gender, error } = useFormPart(form, ({ values, problems, submitted }) => ({
    gender: values.gender,
    error: submitted ? problems.gender : undefined,
  }));
  return (
    <>
      <FieldPair share={t.language === 'ko' ? 0.62 : narrow ? 0.44 : 0.52}>
        <NameField form={form} />
        <Field label={t.form.gender} error={error}>
          <GenderChoice
            value={gender}
            onChange={(chosen) => form.set({ gender: chosen })}
            invalid={!!error}
            style={{ minHeight: 56 }}
          />
        </Field>
      </FieldPair>
      {form.edited && gender !== form.edited.gender && <Notice kind="caution" text={t.form.genderChanged} />}
    </>
  );
}

export function PhoneField({ form }: { form: ClientForm }) {
  const t = useWords();
  return <TextField label={t.form.phone} inputMode="tel" {...useTextField(form, 'phone')} />;
}
