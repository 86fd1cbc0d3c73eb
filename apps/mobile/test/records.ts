import { randomUUID } from 'node:crypto';
import { saveClient } from '@/db/clients/clients';
import { openDatabase } from '@/db/connection/open';
import { saveSession } from '@/db/sessions/sessions';
import { newStorage } from './sqlite';

export const PRACTITIONER = {
  id: '0b5e55ed-0000-4000-8000-000000000001',
  email: 'reader@example.com',
  displayName: '',
  defaultPlaceId: 'seoul',
  sortPref: 'name',
  plan: 'free',
  planExpiresAt: null,
  defaultSchool: null,
  contactLine: '',
};

export function openTestDatabase(options = {}) {
  return openDatabase({
    practitioner: PRACTITIONER,
    now: Date.now,
    newId: randomUUID,
    ...options,
    storage: options.storage ?? newStorage(),
  });
}

export const clientInput = (fields = {}) => ({
  id: randomUUID(),
  name: '김민준',
  gender: 'M',
  calendarInput: 'solar',
  solarBirthDate: '1987-07-15',
  birthTime: '10:00',
  namedHour: null,
  repeatedHour: null,
  placeId: 'seoul',
  longitude: 126.978,
  memo: '',
  phone: '',
  ...fields,
});

export const sessionInput = (clientId, fields = {}) => ({
  id: randomUUID(),
  clientId,
  at: '2026-03-01T05:00:00.000Z',
  topic: '',
  note: '',
  clientText: '',
  followUp: null,
  ...fields,
});

export const addClient = (db, fields) => saveClient(db, clientInput(fields));

export const addSession = (db, client, fields) =>
  saveSession(db, sessionInput(client.id, fields)).then(({ session }) => session);

export const editSession = (db, { id, clientId }, fields, basis) =>
  saveSession(db, { id, clientId, ...fields }, basis).then(({ session }) => session);

/** Follows a paged list to its end. */
export async function readAll(readPage, limit = 3) {
  const items = [];
  let after = null;
  do {
    const page = await readPage({ after, limit });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return items;
}
