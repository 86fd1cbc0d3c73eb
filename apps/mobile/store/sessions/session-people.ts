import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { idsIn, type SessionFormValues } from '@/lib/forms/session-form';
import { useClient, useClients } from '../clients/clients';
import type { OpenedSession } from './editing';
import { useGroupmates } from './sessions';

/** A session's client, `everyone` whose chart can stand beside it (she first), and the one whose chart does. */
export function useSessionPeople(opened: OpenedSession, control: Control<SessionFormValues>) {
  // The texts are read once, but the chart follows a birth that is corrected elsewhere.
  const client = useClient(opened.client.id).data ?? opened.client;
  const named = useClients(idsIn(useWatch({ control, name: 'about' }))).data ?? [];
  const mates = useGroupmates(client.id).data ?? [];
  const everyone = [...new Map([client, ...named, ...mates].map((one) => [one.id, one])).values()];
  const [chosenId, pin] = useState(client.id);
  const pinnedId = everyone.some(({ id }) => id === chosenId) ? chosenId : client.id;
  const pinned = useClient(pinnedId).data ?? client;
  return { client, everyone, pinned, pin };
}
