import { PLACES } from '@saju/engine';
import { emptyBin, moveToBin, restoreFromBin } from '@/db/bin/bin';
import { changeClient, deleteClient, openClient, saveClient } from '@/db/clients/clients';
import { discardDraft, putDraft } from '@/db/sessions/drafts';
import { deleteGroup, listGroups, saveGroup } from '@/db/groups/groups';
import { removeMember, setMember } from '@/db/groups/members';
import { mergeClients } from '@/db/bin/merge-clients';
import { saveProfile } from '@/db/account/profile';
import { listRivals, settleRival } from '@/db/sync/rivals';
import { changeSession, deleteSession, openSession, saveSession } from '@/db/sessions/sessions';
import { retrySetAside } from '@/db/sync/set-aside';
import { selectIds } from '@/db/writing/tables';
import { readChanges } from '@/db/writing/versions';
import { birthText, tokensIn } from './ledger';
import { clientInput } from './records';

const pick = (items, choice) => items[choice % items.length];
/** Mostly the oldest, so that the phones meet on one record. */
const mostlyFirst = (items, choice) => pick(items, Math.max(choice - 15, 0));

const SHOWN_CLIENTS = 'SELECT id FROM clients WHERE shown ORDER BY rowid';
const SHOWN_SESSIONS = `SELECT id FROM sessions WHERE shown AND clientId IN (${SHOWN_CLIENTS}) ORDER BY seq`;
const inBin = (table) => `SELECT id FROM ${table} WHERE binnedAt IS NOT NULL AND deletedAt IS NULL`;

export const rivalText = ({ lost }) => ('placeId' in lost ? birthText(lost) : Object.values(lost)[0]);

/** What a practitioner can do on one phone, each entered in the ledger. */
export function practitionerActions(phone, ledger) {
  const idFrom = async (source, choice) => mostlyFirst(await selectIds(phone.db, source), choice);
  const recordsOf = async (kind, ids) =>
    [...(await readChanges(phone.db, kind, ids)).values()].map(({ record }) => record);
  const sessionTokens = (session) => tokensIn(session.topic, session.note);

  /** A client's sessions, and every text and birth that goes with it. */
  async function familyOf(id) {
    const [client] = await recordsOf('client', [id]);
    const ids = await selectIds(phone.db, `SELECT id FROM sessions WHERE clientId = '${id}' AND deletedAt IS NULL`);
    const texts = [client.memo, client.standingNote, client.laterNote, birthText(client)];
    const rivals = (await listRivals(phone.db, id)).map(rivalText);
    return {
      ids: [id, ...ids],
      tokens: [...tokensIn(texts, rivals), ...(await recordsOf('session', ids)).flatMap(sessionTokens)],
    };
  }

  async function sessionAlone(id) {
    ledger.deletedAlone.add(id);
    return { ids: [id], tokens: (await recordsOf('session', [id])).flatMap(sessionTokens) };
  }

  /** What goes to the bin may be deleted from it. */
  function note(tokenSet, { ids, tokens }) {
    for (const id of ids) ledger.deleted.add(id);
    for (const token of tokens) tokenSet.add(token);
  }

  function newBirth() {
    const count = ledger.next();
    const { id: placeId, longitude } = PLACES[count % 7];
    const solarBirthDate = new Date(Date.UTC(1960, 0, count)).toISOString().slice(0, 10);
    const birthTime = `23:${10 + (count % 50)}`;
    return {
      calendarInput: 'solar',
      solarBirthDate,
      birthTime,
      namedHour: null,
      repeatedHour: null,
      placeId,
      longitude,
    };
  }

  const valueIn = (record, field) => (field === 'birth' ? birthText(record) : record[field]);

  /** Enters a save that was made over `shown`. */
  function wrote(record, fields, shown) {
    for (const field of fields) {
      const [value, over] = [valueIn(record, field), shown ? valueIn(shown, field) : ''];
      ledger.wrote(record, field, value, over);
      for (const token of tokensIn(over)) if (!value.includes(token)) ledger.dropped.add(token);
    }
  }

  function open(opened, field) {
    if (!opened || phone.editor) return;
    const use = { clientId: opened.client.id };
    phone.db.inUse.add(use);
    const shown =
      'session' in opened ? { topic: '', note: '', ...opened.session, ...opened.draft?.fields } : opened.client;
    phone.editor = { ...opened, field, use, shown };
  }

  function close() {
    phone.db.inUse.delete(phone.editor?.use);
    phone.editor = null;
  }

  async function saveEditor() {
    const { id, client, shown, seen, field } = phone.editor;
    if (!id) {
      const fields = field === 'birth' ? newBirth() : { [field]: ledger.newText() };
      return wrote((await changeClient(phone.db, client.id, fields, seen)).client, [field], shown);
    }
    const followUp = `2030-01-${10 + (ledger.next() % 20)}`;
    const fields = field === 'followUp' ? { followUp, followUpDone: false } : { [field]: ledger.newText() };
    const at = '2026-03-01T05:00:00.000Z';
    const { session } = await saveSession(phone.db, { id, clientId: client.id, at, ...fields }, seen);
    if (field === 'followUp') ledger.followUps.add(`${followUp} false`);
    else wrote(session, [field], shown);
  }

  const clientFields = ['phone', 'birth', 'name', 'memo', 'birth', ...(phone.isOlder ? [] : ['standingNote'])];

  const actions = {
    async addClient() {
      wrote(await saveClient(phone.db, clientInput({ id: phone.db.newId(), ...newBirth() })), ['birth']);
    },
    async openClient(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      if (id) open(await openClient(phone.db, id), pick(clientFields, choice));
    },
    async changeSchool(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      const school = { correction: pick(['clock', 'flat30'], choice), ratHour: 'sameDay', startingAge: 'exact' };
      if (id) await changeClient(phone.db, id, { school });
    },
    async settleRival(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      const [rival] = id ? await listRivals(phone.db, id) : [];
      if (!rival) return;
      for (const token of tokensIn(rivalText(rival))) ledger.dropped.add(token);
      await settleRival(phone.db, rival);
    },
    async deleteClient(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      if (!id) return;
      note(ledger.dropped, await familyOf(id));
      await deleteClient(phone.db, id);
    },
    async binClient(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      if (!id) return;
      note(ledger.binned, await familyOf(id));
      await moveToBin(phone.db, 'client', [id]);
    },
    async mergeClients(choice) {
      const ids = await selectIds(phone.db, SHOWN_CLIENTS);
      if (ids.length < 2 || phone.isOlder) return;
      const [keepId, otherId] = choice % 2 ? ids : ids.reverse();
      const [[before], [other]] = [await recordsOf('client', [keepId]), await recordsOf('client', [otherId])];
      await mergeClients(phone.db, { keepId, otherId, birthOfId: choice % 3 ? keepId : otherId });
      // The other's texts now stand twice, so which of them is lost can no longer be told; its sessions must survive.
      note(ledger.dropped, {
        ids: [keepId, otherId],
        tokens: tokensIn(other.memo, other.standingNote, birthText(other)),
      });
      wrote((await recordsOf('client', [keepId]))[0], ['birth', 'memo'], before);
      const [after] = await recordsOf('client', [keepId]);
      ledger.wrote(after, 'standingNote', after.standingNote ?? '', before.standingNote ?? '');
    },
    async restoreFromBin(choice) {
      const kind = pick(['client', 'session'], choice);
      const id = await idFrom(
        `${inBin(`${kind}s`)} ${kind === 'session' ? 'AND clientId IN (SELECT id FROM clients WHERE deletedAt IS NULL)' : ''}`,
        choice,
      );
      if (id) await restoreFromBin(phone.db, kind, id);
    },
    async emptyBin() {
      for (const id of await selectIds(phone.db, inBin('clients'))) note(ledger.dropped, await familyOf(id));
      for (const id of await selectIds(phone.db, inBin('sessions'))) note(ledger.dropped, await sessionAlone(id));
      await emptyBin(phone.db);
    },

    async openNew(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      if (id) open(await openSession(phone.db, phone.db.newId(), id), 'note');
    },
    async openOld(choice) {
      const id = await idFrom(SHOWN_SESSIONS, choice);
      if (id) open(await openSession(phone.db, id), pick(['note', 'note', 'topic', 'followUp'], choice));
    },
    /** After a restart, the draft goes back into an editor. */
    async resumeDraft() {
      const id = await idFrom('SELECT id FROM drafts', 0);
      if (id) open(await openSession(phone.db, id), 'note');
    },
    /** The draft's text is the one that it was written over, for the ledger. */
    async type() {
      const { id, client, shown, seen, field } = phone.editor ?? {};
      if (field === 'note') await putDraft(phone.db, { id, clientId: client.id, fields: { note: shown.note }, seen });
    },
    async save() {
      if (phone.editor) await saveEditor();
      close();
    },
    async discard() {
      if (phone.editor?.id) await discardDraft(phone.db, phone.editor.id);
      close();
    },
    async deleteNote(choice) {
      const id = await idFrom(SHOWN_SESSIONS, choice);
      if (!id) return;
      note(ledger.dropped, await sessionAlone(id));
      await deleteSession(phone.db, id);
    },
    async binNote(choice) {
      const id = await idFrom(SHOWN_SESSIONS, choice);
      if (!id) return;
      note(ledger.binned, await sessionAlone(id));
      await moveToBin(phone.db, 'session', [id]);
    },
    async moveNote(choice) {
      const [id, clients] = [await idFrom(SHOWN_SESSIONS, choice), await selectIds(phone.db, SHOWN_CLIENTS)];
      if (id) await changeSession(phone.db, id, { clientId: pick(clients, choice) });
    },
    async tickFollowUp(choice) {
      const [session] = await recordsOf('session', [(await idFrom(SHOWN_SESSIONS, choice)) ?? '']);
      if (!session) return;
      ledger.followUps.add(`${session.followUp} ${!session.followUpDone}`);
      await changeSession(phone.db, session.id, { followUpDone: !session.followUpDone });
    },

    async changeGroups(choice) {
      if (phone.isOlder) return;
      const [[group], clientId] = [await listGroups(phone.db), await idFrom(SHOWN_CLIENTS, choice)];
      const member = { groupId: group?.id, clientId, relation: pick(['parent', 'child', 'friend'], choice) };
      if (!group || !clientId || choice % 8 === 0) {
        await saveGroup(phone.db, { id: group?.id ?? phone.db.newId(), name: ledger.newText() });
      } else if (choice % 8 === 1) await deleteGroup(phone.db, group.id);
      else await (choice % 8 < 4 ? removeMember : setMember)(phone.db, member);
    },
    changeProfile: (choice) =>
      saveProfile(phone.db, choice % 2 ? { displayName: ledger.newText() } : { sortPref: 'birth' }),
    retrySetAside: () => retrySetAside(phone.db),
  };

  const atOnce = (opening) => async (choice) => {
    await actions.resumeDraft();
    await actions[opening](choice);
    await actions.save();
  };
  return { ...actions, addNote: atOnce('openNew'), editNote: atOnce('openOld'), editClient: atOnce('openClient') };
}
