import type { Client, Session } from '@saju/records';
import { useState } from 'react';
import { Drawer } from '@/components/ui/Drawer';
import { ChoiceField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import { dateAndTime } from '@/lib/format';
import { otherPillars, type SessionChoices } from '@/sheet/session';
import { useWords } from '@/store/preferences';
import { useNow } from '@/store/shell/clock';
import { SessionPicker } from './SessionPicker';

interface Props {
  client: Client;
  session: Session | null;
  chosen: SessionChoices;
  onSession: (id: string | undefined) => void;
  onChoose: (changes: Partial<SessionChoices>) => void;
}

/** Which session goes on the sheet, and which of its texts. The client may be looking on, so it is named by its date. */
export function SessionOptions({ client, session, chosen, onSession, onChoose }: Props) {
  const t = useWords();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const pick = (id?: string) => {
    onSession(id);
    setPicking(false);
  };
  const toggle = (name: keyof SessionChoices, label: string) =>
    session?.[name].trim() ? (
      <Toggle label={label} value={chosen[name]} onChange={(value) => onChoose({ [name]: value })} />
    ) : null;
  const doubt = session && otherPillars(t, session, client.pillars, now);

  return (
    <Column gap="none">
      <Column gap="sm">
        <ChoiceField
          hideLabel
          label={t.sheet.session}
          value={session ? t.sheet.sessionAt(dateAndTime(session.at)) : t.sheet.noSession}
          onPress={() => setPicking(true)}
        />
        {doubt ? <Notice kind="caution" text={doubt} /> : null}
      </Column>
      {toggle('clientText', t.sessions.clientText)}
      {toggle('topic', t.sheet.privateTopic)}
      {toggle('note', t.sheet.privateNote)}
      {picking && (
        <Drawer tall title={t.sheet.session} onClose={() => setPicking(false)}>
          <SessionPicker clientId={client.id} picked={session?.id} onPick={pick} />
        </Drawer>
      )}
    </Column>
  );
}
