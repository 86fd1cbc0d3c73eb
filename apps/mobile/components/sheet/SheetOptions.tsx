import type { Client, Session } from '@saju/records';
import { useState } from 'react';
import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { SessionHistory } from '@/components/sessions/SessionHistory';
import { Button } from '@/components/ui/Button';
import { ChoiceField, Field } from '@/components/ui/Field';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Drawer } from '@/components/ui/Drawer';
import { Column } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { dotted, localDate } from '@/lib/format';
import { LANGUAGES } from '@/lib/i18n';
import type { SheetChoices } from '@/sheet/chart-sheet';
import { useProfile } from '@/store/practice';
import { useWords } from '@/store/preferences';

interface Props {
  client: Client;
  session: Session | null;
  choices: SheetChoices;
  onSession: (id: string | undefined) => void;
  onChoose: (changes: Partial<SheetChoices>) => void;
}

/** What goes on the sheet. */
export function SheetOptions({ client, session, choices, onSession, onChoose }: Props) {
  const t = useWords();
  const { displayName } = useProfile();
  const [open, setOpen] = useState<'session' | 'name'>();
  const close = () => setOpen(undefined);
  const pick = (id?: string) => {
    onSession(id);
    close();
  };
  const toggle = (name: 'clientText' | 'topic' | 'note' | 'stages' | 'ledger', label: string) => (
    <Toggle label={label} value={choices[name]} onChange={(value) => onChoose({ [name]: value })} />
  );
  return (
    <Scroll>
      <Column gap="none">
        <ChoiceField
          hideLabel
          label={t.sheet.session}
          value={session ? dotted(localDate(session.at), session.topic) : t.sheet.noSession}
          onPress={() => setOpen('session')}
        />
        {session?.clientText ? toggle('clientText', t.sessions.clientText) : null}
        {session?.topic ? toggle('topic', t.sheet.privateTopic) : null}
        {session?.note ? toggle('note', t.sheet.privateNote) : null}
        {toggle('stages', t.sheet.stages)}
        {client.birthTime && toggle('ledger', t.sheet.ledger)}
      </Column>
      <Field label={t.sheet.language}>
        <Segmented
          label={t.sheet.language}
          value={choices.language}
          onChange={(language) => onChoose({ language })}
          options={LANGUAGES.map((value) => ({ value, label: t.account.languages[value] }))}
        />
      </Field>
      {!displayName && (
        <Button kind="quiet" icon="create-outline" label={t.sheet.addName} onPress={() => setOpen('name')} />
      )}
      {open === 'session' && (
        <Drawer tall title={t.sheet.session} onClose={close}>
          <SessionHistory
            client={client}
            onPick={pick}
            header={<MenuRow title={t.sheet.noSession} selected={!session} onPress={() => pick()} />}
          />
        </Drawer>
      )}
      {open === 'name' && (
        <Drawer title={t.account.displayName} onClose={close}>
          <DisplayNameForm onSaved={close} />
        </Drawer>
      )}
    </Scroll>
  );
}
