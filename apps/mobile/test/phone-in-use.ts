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
import { deleteOrphan, listOrphans, rehomeOrphan } from '@/db/sync/orphans';
import { deleteRecords } from '@/db/writing/deletions';
import { saveRecord } from '@/db/writing/saves';
import { selectIds } from '@/db/writing/tables';
import { readChanges, readUnread } from '@/db/writing/versions';
import { birthText, tokensIn } from './ledger';
import { clientInput } from './records';

const pick = (items, choice) => items[choice % items.length];
/** Mostly the oldest, so that the phones meet on one record. */
const mostlyFirst = (items, choice) => pick(items, Math.max(choice - 15, 0));

const SHOWN_CLIENTS = 'SELECT id FROM clients WHERE shown ORDER BY rowid';
const SHOWN_SESSIONS = `SELECT id FROM sessions WHERE shown AND clientId IN (${SHOWN_CLIENTS}) ORDER BY seq`;
const inBin = (table) => `SELECT id FROM ${table} WHERE binnedAt IS NOT NULL AND deletedAt IS NULL`;

export const TEXTS = ['memo', 'standingNote', 'topic', 'note', 'text'];

export const rivalText = ({ lost }) => ('placeId' in lost ? birthText(lost) : Object.values(lost)[0]);

/** What a practitioner can do on one phone, each entered in the ledger. */
export function practitionerActions(phone, ledger) {
  const idFrom = async (source, choice) => mostlyFirst(await selectIds(phone.db, source), choice);
  const recordsOf = async (kind, ids) =>
    [...(await readChanges(phone.db, kind, ids)).values()].map(({ record }) => record);

  function sessionTokens({ id, topic, note }) {
    const tokens = tokensIn(topic, note);
    for (const token of tokens) if (ledger.homes.get(token)?.[0] !== id) ledger.seenInCopies.add(token);
    return tokens;
  }

  /** A client's sessions, and every text and birth that goes with it. */
  async function familyOf(id) {
    const [client] = await recordsOf('client', [id]);
    const ids = await selectIds(phone.db, `SELECT id FROM sessions WHERE clientId = '${id}' AND deletedAt IS NULL`);
    const texts = [client.memo, client.standingNote, client.laterNote, client.phone, birthText(client)];
    const rivals = (await listRivals(phone.db, id)).map(rivalText);
    const unknown = (await readUnread(phone.db, `envelope ->> '$.record.clientId' = '${id}'`)).map(
      ({ record }) => record.id,
    );
    return {
      id,
      ids: [id, ...ids, ...unknown],
      tokens: [...tokensIn(texts, rivals), ...(await recordsOf('session', ids)).flatMap(sessionTokens)],
    };
  }

  const sessionAlone = async (id) => ({
    id,
    ids: [id],
    tokens: (await recordsOf('session', [id])).flatMap(sessionTokens),
  });

  function drop(tokens) {
    for (const token of tokens) ledger.dropped.add(token);
  }

  /** The confirmation has said that the drafts go too. */
  async function deleting(family) {
    ledger.deletions.push(family);
    drop(family.tokens);
    const drafts = await selectIds(phone.db, `SELECT id FROM drafts WHERE '${family.id}' IN (id, clientId)`);
    for (const id of drafts) phone.drafts.delete(id);
    if (family.ids.includes(phone.editor?.id) || family.id === phone.editor?.client.id) close();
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
      if (TEXTS.includes(field)) ledger.homes.set(value, [record.id, record.clientId]);
      for (const token of tokensIn(over)) if (!value.includes(token)) ledger.dropped.add(token);
    }
  }

  function open(opened, field) {
    if (!opened || phone.editor) return;
    if (opened.draft) field = 'note';
    const use = { clientId: opened.client.id };
    phone.db.inUse.add(use);
    const shown =
      phone.drafts.get(opened.id)?.shown ??
      ('session' in opened ? { topic: '', note: '', ...opened.session } : opened.client);
    phone.editor = { ...opened, field, use, shown };
  }

  function close() {
    phone.db.inUse.delete(phone.editor?.use);
    phone.editor = null;
  }

  async function saveEditor() {
    const { id, client, shown, basis, field } = phone.editor;
    const text = phone.drafts.get(id)?.text ?? ledger.newText();
    const followUp = `2030-01-${10 + (ledger.next() % 20)}`;
    const fields = { birth: newBirth(), followUp: { followUp, followUpDone: false } }[field] ?? { [field]: text };
    const at = '2026-03-01T05:00:00.000Z';
    const saving = id
      ? saveSession(phone.db, { id, clientId: client.id, at, ...fields }, basis)
      : changeClient(phone.db, client.id, fields, basis);
    // Only what is no text may be refused, where its record was deleted.
    const saved = await saving.catch((error) => {
      if (error.code !== 'gone' || TEXTS.includes(field)) throw error;
    });
    if (!saved) return;
    const record = saved.session ?? saved.client;
    phone.drafts.delete(id);
    ledger.made.add(record.id);
    if (field === 'followUp') ledger.followUps.add(`${followUp} false`);
    else wrote(record.deletedAt ? { ...record, ...fields } : record, [field], shown);
  }

  const clientFields = ['phone', 'birth', 'name', 'memo', 'phone', ...(phone.isOlder ? [] : ['standingNote'])];

  const actions = {
    async addClient() {
      const client = await saveClient(phone.db, clientInput({ id: phone.db.newId(), ...newBirth() }));
      ledger.made.add(client.id);
      wrote(client, ['birth']);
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
      drop(tokensIn(rivalText(rival)));
      await settleRival(phone.db, rival);
    },
    async deleteClient(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      if (!id) return;
      await deleting(await familyOf(id));
      await deleteClient(phone.db, id);
    },
    async binClient(choice) {
      const id = await idFrom(SHOWN_CLIENTS, choice);
      if (!id) return;
      ledger.binnings.push(await familyOf(id));
      await moveToBin(phone.db, 'client', [id]);
    },
    async mergeClients(choice) {
      const ids = await selectIds(phone.db, SHOWN_CLIENTS);
      if (ids.length < 2 || phone.isOlder) return;
      const [keepId, otherId] = choice % 2 ? ids : ids.reverse();
      const [[before], [other]] = [await recordsOf('client', [keepId]), await recordsOf('client', [otherId])];
      // The other's texts will stand twice, so which of them is lost can no longer be told; its sessions must survive.
      const tokens = tokensIn(other.memo, other.standingNote, other.phone, birthText(other));
      drop(tokens);
      await mergeClients(phone.db, { keepId, otherId, birthOfId: choice % 3 ? keepId : otherId });
      ledger.binnings.push({ id: otherId, ids: [otherId], tokens });
      ledger.merged.add(otherId);
      ledger.grown.add(keepId);
      wrote((await recordsOf('client', [keepId]))[0], ['birth', 'memo', 'phone'], before);
      const [after] = await recordsOf('client', [keepId]);
      ledger.wrote(after, 'standingNote', after.standingNote ?? '', before.standingNote ?? '');
    },
    async restoreFromBin(choice) {
      const kind = pick(['client', 'session'], choice);
      const id = await idFrom(
        `${inBin(`${kind}s`)} ${kind === 'session' ? 'AND clientId IN (SELECT id FROM clients WHERE deletedAt IS NULL)' : ''}`,
        choice,
      );
      if (!id) return;
      ledger.restored.add(id).add((await recordsOf(kind, [id]))[0].clientId);
      await restoreFromBin(phone.db, kind, id);
    },
    async emptyBin() {
      for (const id of await selectIds(phone.db, inBin('clients'))) await deleting(await familyOf(id));
      for (const id of await selectIds(phone.db, inBin('sessions'))) await deleting(await sessionAlone(id));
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
    /** A draft opens and saves, or else is among the notes without a client. */
    async finishDraft(id) {
      open(await openSession(phone.db, id), 'note');
      if (phone.editor) return actions.save();
      const isWaiting = !(
        await selectIds(phone.db, 'SELECT id FROM versions WHERE id IN (SELECT clientId FROM drafts)')
      ).length;
      if (!isWaiting) expect((await listOrphans(phone.db)).map((orphan) => orphan.id)).toContain(id);
      await discardDraft(phone.db, id);
    },
    async type() {
      const { id, client, shown, basis, field } = phone.editor ?? {};
      if (field !== 'note') return;
      const text = ledger.newText();
      await putDraft(phone.db, { id, clientId: client.id, fields: { note: text }, basis });
      phone.drafts.set(id, { text, shown });
    },
    async save() {
      if (phone.editor) await saveEditor();
      close();
    },
    async discard() {
      if (phone.editor?.id) await discardDraft(phone.db, phone.editor.id);
      phone.drafts.delete(phone.editor?.id);
      close();
    },
    async deleteNote(choice) {
      const id = await idFrom(SHOWN_SESSIONS, choice);
      if (!id) return;
      await deleting(await sessionAlone(id));
      await deleteSession(phone.db, id);
    },
    async binNote(choice) {
      const id = await idFrom(SHOWN_SESSIONS, choice);
      if (!id) return;
      ledger.binnings.push(await sessionAlone(id));
      await moveToBin(phone.db, 'session', [id]);
    },
    async moveNote(choice) {
      const [id, clients] = [await idFrom(SHOWN_SESSIONS, choice), await selectIds(phone.db, SHOWN_CLIENTS)];
      if (!id) return;
      ledger.grown.add(pick(clients, choice));
      await changeSession(phone.db, id, { clientId: pick(clients, choice) });
    },
    async settleOrphan(choice) {
      const [orphan, home] = [pick(await listOrphans(phone.db), choice), await idFrom(SHOWN_CLIENTS, choice)];
      if (!orphan || phone.editor) return;
      const tokens = tokensIn(orphan.text);
      phone.drafts.delete(orphan.kind === 'draft' && orphan.id);
      if (home && choice % 3) {
        ledger.grown.add(home);
        if (orphan.kind === 'session') ledger.restored.add(orphan.id);
        if (orphan.kind === 'draft') ledger.homes.set(orphan.text, []);
        return rehomeOrphan(phone.db, orphan, home);
      }
      if (orphan.kind !== 'draft') ledger.deletions.push({ id: orphan.id, ids: [orphan.id], tokens });
      drop(tokens);
      await deleteOrphan(phone.db, orphan);
    },
    async changePhrase(choice) {
      if (phone.isOlder) return;
      const [old] = await recordsOf(
        'phrase',
        await selectIds(phone.db, 'SELECT id FROM phrases WHERE deletedAt IS NULL LIMIT 1'),
      );
      const id = old?.id ?? phone.db.newId();
      ledger.made.add(id);
      if (old && choice % 4 === 0) {
        await deleting({ id, ids: [id], tokens: [old.text] });
        return phone.db.write('save', (tx) => deleteRecords(tx, 'phrase', [id]));
      }
      const fields = { name: '이사운', text: ledger.newText() };
      wrote((await phone.db.write('save', (tx) => saveRecord(tx, 'phrase', { id, fields }))).record, ['text'], old);
    },
    async tickFollowUp(choice) {
      const [session] = await recordsOf('session', [(await idFrom(SHOWN_SESSIONS, choice)) ?? '']);
      if (!session) return;
      ledger.followUps.add(`${session.followUp} ${!session.followUpDone}`);
      await changeSession(phone.db, session.id, { followUpDone: !session.followUpDone });
    },

    async changeGroups(choice) {
      const [[group], clientId] = [await listGroups(phone.db), await idFrom(SHOWN_CLIENTS, choice)];
      const member = { groupId: group?.id, clientId, relation: pick(['parent', 'child', 'friend'], choice) };
      if (!group || !clientId || choice % 8 === 0) {
        ledger.made.add((await saveGroup(phone.db, { id: group?.id ?? phone.db.newId(), name: ledger.newText() })).id);
      } else if (choice % 8 === 1) {
        await deleting({ id: group.id, ids: [group.id], tokens: [] });
        await deleteGroup(phone.db, group.id);
      } else await (choice % 8 < 4 ? removeMember : setMember)(phone.db, member);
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
