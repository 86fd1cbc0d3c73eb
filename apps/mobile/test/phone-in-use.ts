import { listClients } from '@/db/client-list';
import { deleteClient, getClient, saveClient } from '@/db/clients';
import { discardDraft, listDrafts, putDraft } from '@/db/drafts';
import { deleteGroup, listGroups, saveGroup } from '@/db/groups';
import { removeMember, setMember } from '@/db/members';
import { saveProfile } from '@/db/profile';
import { listSessionsBetween } from '@/db/session-lists';
import { deleteSession, getSession, saveSession, setFollowUpDone } from '@/db/sessions';
import { retrySetAside } from '@/db/sync/set-aside';
import { clientInput, sessionInput } from './records';

export const shownSessions = (db) => listSessionsBetween(db, '0', '9');

const pick = (items, choice) => items[choice % items.length];
const pickClient = async (db, choice) => pick((await listClients(db, 'created')).items, choice);
/** Mostly the oldest, so that the phones meet on one note. */
const pickNote = async (db, choice) => pick(await shownSessions(db), Math.max(choice - 15, 0));

/**
 * What a practitioner can do on one phone. Every note is unique. `ledger.saved` gets each one that is saved, and
 * `ledger.dropped` each that was on the screen when it was replaced or deleted.
 */
export function practitionerActions(phone, ledger) {
  async function openEditor(session) {
    const client = await getClient(phone.db, session.clientId);
    phone.editor = { session, client, shown: session.note };
  }

  const actions = {
    async addClient() {
      await saveClient(phone.db, clientInput({ id: phone.db.newId() }));
    },
    async editClient(choice) {
      const row = await pickClient(phone.db, choice);
      if (row) await saveClient(phone.db, clientInput({ id: row.id, memo: ledger.newText() }));
    },
    async deleteClient(choice) {
      const row = await pickClient(phone.db, choice);
      if (!row) return;
      for (const { clientId, firstLines } of await shownSessions(phone.db)) {
        if (clientId === row.id) ledger.dropped.add(firstLines);
      }
      await deleteClient(phone.db, row.id);
    },

    async openNew(choice) {
      const row = await pickClient(phone.db, choice);
      if (row && !phone.editor) await openEditor(sessionInput(row.id, { id: phone.db.newId() }));
    },
    async openOld(choice) {
      const row = await pickNote(phone.db, choice);
      if (row && !phone.editor) await openEditor(await getSession(phone.db, row.id));
    },
    /** After a restart: the draft goes back into an editor, or is discarded. */
    async resumeDraft() {
      const [draft] = await listDrafts(phone.db);
      if (!draft || phone.editor) return;
      if (draft.clientName === null) return discardDraft(phone.db, draft.sessionId);
      await openEditor(sessionInput(draft.clientId, { id: draft.sessionId, note: draft.fields.shown }));
    },
    async type() {
      if (!phone.editor) return;
      const { session, shown } = phone.editor;
      await putDraft(phone.db, { sessionId: session.id, clientId: session.clientId, fields: { shown } });
    },
    async save() {
      if (!phone.editor) return;
      const { session, client, shown } = phone.editor;
      const note = ledger.newText();
      await saveSession(phone.db, { ...session, note }, client ?? undefined);
      ledger.saved.add(note);
      ledger.dropped.add(shown);
      phone.editor = null;
    },
    async discard() {
      if (phone.editor) await discardDraft(phone.db, phone.editor.session.id);
      phone.editor = null;
    },
    async addNote(choice) {
      await actions.resumeDraft();
      await actions.openNew(choice);
      await actions.save();
    },
    async editNote(choice) {
      await actions.resumeDraft();
      await actions.openOld(choice);
      await actions.save();
    },
    async deleteNote(choice) {
      const row = await pickNote(phone.db, choice);
      if (!row) return;
      ledger.dropped.add(row.firstLines);
      await deleteSession(phone.db, row.id);
    },
    async tickFollowUp(choice) {
      const row = await pickNote(phone.db, choice);
      if (row) await setFollowUpDone(phone.db, row.id, !row.followUpDone);
    },

    async changeGroups(choice) {
      const [[group], client] = [await listGroups(phone.db), await pickClient(phone.db, choice)];
      const member = {
        groupId: group?.id,
        clientId: client?.id,
        relation: pick(['parent', 'child', 'friend'], choice),
      };
      if (!group || !client || choice % 8 === 0) {
        await saveGroup(phone.db, { id: group?.id ?? phone.db.newId(), name: ledger.newText() });
      } else if (choice % 8 === 1) await deleteGroup(phone.db, group.id);
      else await (choice % 8 < 4 ? removeMember : setMember)(phone.db, member);
    },
    changeProfile: (choice) =>
      saveProfile(phone.db, choice % 2 ? { displayName: ledger.newText() } : { sortPref: 'birth' }),
    retrySetAside: () => retrySetAside(phone.db),
  };
  return actions;
}
