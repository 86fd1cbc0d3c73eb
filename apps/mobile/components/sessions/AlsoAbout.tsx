import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Drawer } from '@/components/ui/Drawer';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { labelAmong } from '@/lib/compare/namesakes';
import { idsIn, type SessionFormValues } from '@/lib/forms/session-form';
import { useClients } from '@/store/clients/clients';
import { useWords } from '@/store/preferences';
import { useGroupmates } from '@/store/sessions/sessions';

/** The other clients whom a session is about. The members of its client's groups are offered first. */
export function AlsoAbout({ control, clientId }: { control: Control<SessionFormValues>; clientId: string }) {
  const t = useWords();
  const { value, onChange } = useController({ control, name: 'about' }).field;
  const ids = idsIn(value);
  const named = useClients(ids).data ?? [];
  const mates = useGroupmates(clientId).data?.filter(({ id }) => !ids.includes(id)) ?? [];
  const [adding, setAdding] = useState(false);
  function add({ id }: { id: string }) {
    onChange([...ids, id].join(' '));
    setAdding(false);
  }
  return (
    <Field label={t.together.title} hint={named.length > 0 ? t.together.hint : undefined}>
      <Row wrap style={{ rowGap: 0 }}>
        {named.map((other) => (
          <Chip
            key={other.id}
            removes
            label={labelAmong(t, other, named)}
            onPress={() => onChange(ids.filter((id) => id !== other.id).join(' '))}
          />
        ))}
        <Chip icon="person-add-outline" label={t.together.add} onPress={() => setAdding(true)} />
      </Row>
      {adding && (
        <Drawer tall title={t.together.title} onClose={() => setAdding(false)}>
          <ChipRow>
            {mates.map((mate) => (
              <Chip key={mate.id} icon="people-outline" label={labelAmong(t, mate, mates)} onPress={() => add(mate)} />
            ))}
          </ChipRow>
          <ClientPicker taken={[clientId, ...ids]} onPick={add} />
        </Drawer>
      )}
    </Field>
  );
}
