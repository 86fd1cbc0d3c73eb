import { Fragment } from 'react';
import type { Joining } from '@/components/groups/use-joining';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useClientForm } from '@/store/chart-form/client-form';
import { type FormSubject, useOpenForm } from '@/store/chart-form/open-form';
import { useWords } from '@/store/preferences';
import { BeforeAndAfter } from './BeforeAndAfter';
import { BirthDateField, CalendarChoice } from './BirthDateFields';
import { BirthPreview } from './BirthPreview';
import { BirthTimeFields } from './BirthTimeFields';
import { DuplicateNotice } from './DuplicateNotice';
import { PastedMessage, KeepMessage } from './PastedMessage';
import { PastedPeople } from './PastedPeople';
import { NameAndGender, PhoneField } from './PersonFields';
import { PlaceFields } from './PlaceFields';
import { SaveButton } from './SaveButton';
import { TagFields } from './TagFields';

/** Add chart or Edit chart. */
export function ChartForm({ subject, joining }: { subject: FormSubject; joining?: Joining }) {
  const t = useWords();
  const { open, restored, startOver } = useOpenForm(subject);
  const form = useClientForm(open);
  return (
    <Screen key={String(restored)} footer={<SaveButton form={form} joining={joining} />}>
      <Header title={form.edited ? t.form.edit : t.form.add} />
      <Pinned>
        <BirthPreview form={form} />
      </Pinned>
      <Scroll>
        {restored && (
          <Notice text={t.form.restored}>
            <Button kind="quiet" label={t.form.startOver} onPress={startOver} />
          </Notice>
        )}
        {!form.edited && <PastedMessage form={form} />}
        <PastedPeople form={form} />
        <Fragment key={form.person.values.id}>
          <NameAndGender form={form} />
          {joining?.fields}
          <CalendarChoice form={form} />
          <BirthDateField form={form} />
          <BirthTimeFields form={form} />
          <DuplicateNotice form={form} />
          {form.edited && <BeforeAndAfter form={form} client={form.edited.client} />}
          <PlaceFields form={form} />
          <KeepMessage form={form} />
          <TagFields form={form} />
          <PhoneField form={form} />
        </Fragment>
      </Scroll>
    </Screen>
  );
}
