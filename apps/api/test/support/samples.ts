// Bare rows: whole records with no stamps.

export const START_MS = Date.UTC(2026, 0, 1);
export const minute = (count: number) => new Date(START_MS + count * 60_000).toISOString();

const newId = () => crypto.randomUUID();
const times = { createdAt: minute(0), updatedAt: minute(0), deletedAt: null };
const owned = () => ({ id: newId(), ownerId: newId(), ...times });
const pillars = {
  year: { stem: 3, branch: 3 },
  month: { stem: 3, branch: 7 },
  day: { stem: 1, branch: 1 },
  hour: { stem: 6, branch: 4 },
};

export function newClient(fields = {}) {
  const record = {
    ...owned(),
    name: '김하늘',
    gender: 'F',
    calendarInput: 'solar',
    lunarLeap: false,
    solarBirthDate: '1987-07-15',
    lunarBirthDate: '1987-06-20',
    birthTime: '10:00',
    timeUnknown: false,
    namedHour: null,
    repeatedHour: null,
    placeId: 'seoul',
    longitude: 126.978,
    correctedBirthAt: '1987-07-15T08:22:05',
    pillars,
    memo: '',
    phone: '',
    ...fields,
  };
  return { kind: 'client', record };
}

export function newSession(client: ReturnType<typeof newClient>, note: string) {
  const record = {
    ...owned(),
    clientId: client.record.id,
    at: minute(0),
    topic: '이사',
    note,
    clientText: '',
    followUp: null,
    followUpDone: false,
    pillarsAsRead: pillars,
    conflictCopy: false,
  };
  return { kind: 'session', record };
}

export const newGroup = (name: string) => ({ kind: 'group', record: { ...owned(), name } });

export const newMember = (groupId: string, clientId: string) => ({
  kind: 'member',
  record: { groupId, clientId, relation: 'spouse', ...times },
});

type Version = { record: object };

/** The next save of a record, made at the given minute. */
export const edited = <Change extends Version>(change: Change, at: number, fields: object): Change => ({
  ...change,
  record: { ...change.record, ...fields, updatedAt: minute(at) },
});

export const deleted = <Change extends Version>(change: Change, at: number) =>
  edited(change, at, { deletedAt: minute(at) });
