import { useJoining } from '@/components/groups/use-joining';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { type FormSubject, useOpenForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { BeforeAndAfter } from './BeforeAndAfter';
import { BirthDateField, CalendarChoice } from './BirthDateFields';
import { BirthPreview } from './BirthPreview';
import { BirthTimeFields } from './BirthTimeFields';
import { DuplicateNotice } from './DuplicateNotice';
import { NameAndGender, PhoneField } from './PersonFields';
import { PlaceFields } from './PlaceFields';
import { SaveButton } from './SaveButton';
import { TagFields } from './TagFields';

/** Add chart or Edit chart. Typing never draws this component again: each of its parts follows its own fields. */
export function ChartForm({ subject }: { subject: FormSubject }) {
  const t = useWords();
  const { open, restored, startOver } = useOpenForm(subject);
  const joining = useJoining();
  const { form, id } = open;
  return (
    <Screen key={String(restored)} footer={<SaveButton open={open} onAdded={joining?.join} />}>
      <Header title={form.edited ? t.form.edit : t.form.add} />
      <Pinned>
        <BirthPreview open={open} />
      </Pinned>
      <Scroll>
        {restored && (
          <Notice text={t.form.restored}>
            <Button kind="quiet" label={t.form.startOver} onPress={startOver} />
          </Notice>
        )}
        <NameAndGender form={form} />
        {joining?.field}
        <CalendarChoice form={form} />
        <BirthDateField form={form} />
        <BirthTimeFields form={form} />
        <DuplicateNotice form={form} id={id} />
        {form.edited && <BeforeAndAfter form={form} before={form.edited.pillars} />}
        <PlaceFields form={form} />
        <TagFields form={form} />
        <PhoneField form={form} />
      </Scroll>
    </Screen>
  );
}
