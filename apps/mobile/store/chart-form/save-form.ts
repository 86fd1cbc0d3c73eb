import { TEXT_LIMITS } from '@saju/records';
import { changeClient } from '@/db/clients/clients';
import { type Saved, saveRequest } from '@/db/clients/request';
import { firstWords } from '@/lib/format';
import { changedFields, fieldsOf, type ReadEntry, readEntry } from '@/lib/forms/client-form';
import { saveWithinPlan, withinPlan } from '../account/plan';
import { showInIndex } from '../clients/client-lists';
import { rememberClient } from '../clients/clients';
import { useDb } from '../shell/practice';
import type { ClientForm } from './client-form';

export type { Saved };

/** Room for "and 99 more" in a group's name. */
const NAME_IN_GROUP = TEXT_LIMITS.groupName - 13;

/** Saves people without problems, several of them `grouped`. Null, with nothing saved, if the plan has no room. */
export function useSaveForm({ id, edited, start, setting, values }: ClientForm) {
  const db = useDb();
  const { message, keepMessage } = values;
  return async (people: ReadEntry[], { grouped }: { grouped: boolean }): Promise<Saved | null> => {
    const first = people[0]!;
    showInIndex(people.map(({ values }) => values.name));
    if (edited) {
      const fields = changedFields(readEntry(start, setting), first);
      if (Object.keys(fields).length > 0) rememberClient((await changeClient(db, id, fields, edited.basis)).client);
      return { clientIds: [id] };
    }
    if (!message) return (await saveWithinPlan(db, { id, ...fieldsOf(first) })) ? { clientIds: [id] } : null;

    const clients = people.map((person) => ({ id: person.values.id, ...fieldsOf(person) }));
    const groupName = setting.t.paste.groupName(firstWords(clients[0]!.name, NAME_IN_GROUP), clients.length - 1);
    const request = {
      clients,
      relations: clients.map(({ id }) => message.said[values.people.findIndex((entry) => entry.id === id)]?.relation),
      note: keepMessage ? message.text : undefined,
      groupName: grouped ? groupName : undefined,
    };
    let saved: Saved | null = null;
    await withinPlan(db, async (cap) => (saved = await saveRequest(db, request, cap)));
    return saved;
  };
}
