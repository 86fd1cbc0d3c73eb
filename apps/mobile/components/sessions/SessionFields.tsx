import type { Client } from '@saju/records';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { NoteField, SessionFormValues } from '@/lib/forms/session-form';
import type { Range } from '@/lib/search/highlight';
import { useWords } from '@/store/preferences';
import { AlsoAbout } from './AlsoAbout';
import { NoteInput } from './NoteInput';
import { SessionDates } from './SessionDates';
import { TopicInput } from './TopicInput';
import type { EditorLayout } from './use-editor-layout';
import type { Writing } from './use-writing';

export type Match = Range & { field: NoteField };

interface Props {
  form: UseFormReturn<SessionFormValues>;
  client: Client;
  writing: Writing;
  layout: EditorLayout;
  match?: Match;
  /** Stands between the two texts. */
  children: ReactNode;
}

export function SessionFields({ form, client, writing, layout, match, children }: Props) {
  const t = useWords();
  const { control } = form;
  const matchIn = (field: NoteField) => (match?.field === field ? match : undefined);
  return (
    <>
      <SessionDates control={control} />
      <TopicInput form={form} />
      <NoteInput
        {...writing.fieldProps('note')}
        control={control}
        name="note"
        height={layout.noteHeight}
        match={matchIn('note')}
      />
      {children}
      <NoteInput
        {...writing.fieldProps('clientText')}
        control={control}
        name="clientText"
        height={layout.textHeight}
        hint={t.sessions.clientTextHint}
        match={matchIn('clientText')}
      />
      <AlsoAbout control={control} clientId={client.id} />
    </>
  );
}
