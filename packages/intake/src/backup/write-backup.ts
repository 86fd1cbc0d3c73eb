import {
  type Client,
  type Group,
  type GroupMember,
  type Phrase,
  type RecordKind,
  type Records,
  type Rival,
  type Session,
  withFreshChart,
} from '@saju/records';
import { FileRefusal } from '../files/limits';
import { LONGEST_CELL, type TableToWrite, writeXlsx } from '../files/write-xlsx';
import { pillarsText } from '../tables/cell-values';
import { eachPaced, type Pace, stretch, UNPACED } from '../pace';
import { namedHourText } from '../typed';
import {
  type Cells,
  CONFLICTS,
  type Language,
  ORPHANS,
  RELATIONS_IN_KOREAN,
  type WorksheetKind,
  WORKSHEETS,
} from './columns';
import { instantText } from './instants';
import { placeText, schoolText, type Settings, settingsCells } from './settings';

/** Text that is written to be read by eye. */
type Aside = { name: string | null; at: string; text: string };

export type Practice = { [Kind in Exclude<RecordKind, 'rival'> as `${Kind}s`]: Records[Kind][] } & {
  settings?: Settings;
  orphans?: Aside[];
  rivals?: Rival[];
};

const WORDS = {
  ko: { M: '남', F: '여', solar: '양력', lunar: '음력', leap: '음력 윤달', yes: '예' },
  en: { M: 'male', F: 'female', solar: 'solar', lunar: 'lunar', leap: 'lunar leap', yes: 'yes' },
};

const mark = (flag: boolean, language: Language) => (flag ? WORDS[language].yes : '');

/** The longest note, in characters that take two units each, is more than one cell holds. */
function inTwoCells(text: string): [string, string] {
  const cut = LONGEST_CELL - Number(/[\uD800-\uDBFF]/.test(text.charAt(LONGEST_CELL - 1)));
  return [text.slice(0, cut), text.slice(cut)];
}

function clientCells(client: Client, language: Language): Cells<'clients'> {
  const { calendarInput, namedHour, school, termChoice } = client;
  const isLunar = calendarInput === 'lunar';
  const [note, noteContinued] = inTwoCells(client.standingNote);
  return {
    name: client.name,
    gender: WORDS[language][client.gender],
    calendar: WORDS[language][isLunar && client.lunarLeap ? 'leap' : calendarInput],
    birthDate: isLunar ? client.lunarBirthDate : client.solarBirthDate,
    birthTime: client.birthTime ?? (namedHour === null ? '' : namedHourText(namedHour, language === 'ko')),
    place: placeText(client.placeId, language),
    phone: client.phone,
    tags: client.memo,
    note,
    noteContinued,
    pillars: pillarsText(client.pillars),
    school: schoolText(school),
    termChoice: termChoice ? `${termChoice.side} ${termChoice.solarBirthDate}` : '',
    repeatedHour: client.repeatedHour ?? '',
    longitude: String(client.longitude),
    timeZone: client.timeZone ?? '',
    placeId: client.placeId,
    mergedInto: client.mergedInto ?? '',
    createdAt: instantText(client.createdAt),
    clientId: client.id,
  };
}

function sessionCells(session: Session, name: string, language: Language): Cells<'sessions'> {
  const [note, noteContinued] = inTwoCells(session.note);
  const [clientText, clientTextContinued] = inTwoCells(session.clientText);
  return {
    name,
    visitDate: instantText(session.at),
    topic: session.topic,
    note,
    noteContinued,
    clientText,
    clientTextContinued,
    followUp: session.followUp ?? '',
    followUpDone: mark(session.followUpDone, language),
    pillars: pillarsText(session.pillarsAsRead),
    conflictCopy: mark(session.conflictCopy, language),
    clientTitle: session.clientTitle,
    readForYear: String(session.readForYear ?? ''),
    aboutClientIds: session.aboutClientIds.join(' '),
    createdAt: instantText(session.createdAt),
    clientId: session.clientId,
    sessionId: session.id,
  };
}

function groupCells(group: Group, member: GroupMember | undefined, name: string, language: Language): Cells<'groups'> {
  return {
    groupName: group.name,
    name,
    relation: (language === 'ko' && member && RELATIONS_IN_KOREAN[member.relation]) || (member?.relation ?? ''),
    joinedAt: member ? instantText(member.createdAt) : '',
    createdAt: instantText(group.createdAt),
    clientId: member?.clientId ?? '',
    groupId: group.id,
  };
}

function phraseCells(phrase: Phrase, language: Language): Cells<'phrases'> {
  const [note, noteContinued] = inTwoCells(phrase.text);
  return {
    phraseName: phrase.name,
    note,
    noteContinued,
    conflictCopy: mark(phrase.conflictCopy, language),
    createdAt: instantText(phrase.createdAt),
    phraseId: phrase.id,
  };
}

const BIRTH_CELLS = ['calendar', 'birthDate', 'birthTime', 'repeatedHour', 'place', 'longitude'] as const;

/** What lost, under the headers that it would have among the clients. */
function lostText({ lost }: Rival, client: Client, language: Language): string {
  const { columns } = WORKSHEETS.clients;
  if ('standingNote' in lost) return `${columns.note[language]}: ${lost.standingNote}`;
  const other = { ...client, ...lost };
  const cells = clientCells(withFreshChart(other) ?? { ...other, calendarInput: 'solar' }, language);
  const fields = 'placeId' in lost ? BIRTH_CELLS : (['phone' in lost ? 'phone' : 'tags'] as const);
  return fields.flatMap((field) => (cells[field] ? `${columns[field][language]}: ${cells[field]}` : [])).join('\n');
}

/** A note's texts stand together, so it goes on in as many rows as it needs. */
function asideRows({ name, at, text }: Aside): string[][] {
  const [note, rest] = inTwoCells(text);
  return [[name ?? '', instantText(at), note], ...(rest ? asideRows({ name, at, text: rest }) : [])];
}

const headOf = ({ title, columns }: typeof ORPHANS | (typeof WORKSHEETS)[WorksheetKind], language: Language) => ({
  name: title[language],
  columns: Object.values(columns).map((column) => ({ header: column[language], width: column.width })),
});

/** One .xlsx that holds every field of these records, in the order given. */
export async function writeBackup(practice: Practice, language: Language, pace: Pace = UNPACED): Promise<Uint8Array> {
  const names = new Map(practice.clients.map(({ id, name }) => [id, name]));
  const nameOf = (record?: { clientId: string }) => names.get(record?.clientId ?? '') ?? '';

  async function table<Kind extends WorksheetKind, Item>(
    kind: Kind,
    items: Item[],
    cellsOf: (item: Item) => Cells<Kind>,
  ) {
    const fields = Object.keys(WORKSHEETS[kind].columns) as (keyof Cells<Kind>)[];
    const written: TableToWrite = { ...headOf(WORKSHEETS[kind], language), rows: [] };
    await eachPaced(items, stretch(pace, 0, 0), (item) => {
      const cells = cellsOf(item);
      written.rows.push(fields.map((field) => cells[field]));
    });
    return written;
  }

  const memberships = practice.groups.flatMap((group) => {
    const members = practice.members.filter(({ groupId }) => groupId === group.id);
    return (members.length > 0 ? members : [undefined]).map((member) => ({ group, member }));
  });
  const tables: Record<keyof Omit<Practice, 'members' | 'orphans' | 'rivals'>, TableToWrite> = {
    clients: await table('clients', practice.clients, (client) => clientCells(client, language)),
    sessions: await table('sessions', practice.sessions, (session) => sessionCells(session, nameOf(session), language)),
    groups: await table('groups', memberships, ({ group, member }) =>
      groupCells(group, member, nameOf(member), language),
    ),
    phrases: await table('phrases', practice.phrases, (phrase) => phraseCells(phrase, language)),
    settings: await table('settings', practice.settings ? [practice.settings] : [], (each) =>
      settingsCells(each, language),
    ),
  };
  const conflicts = practice.rivals?.flatMap((rival) => {
    const client = practice.clients.find(({ id }) => id === rival.clientId);
    return client ? { name: client.name, at: rival.updatedAt, text: lostText(rival, client, language) } : [];
  });
  const aside = (layout: typeof ORPHANS, notes: Aside[] = []) =>
    notes.length > 0 ? [{ ...headOf(layout, language), rows: notes.flatMap(asideRows) }] : [];
  return writeXlsx(
    [...Object.values(tables), ...aside(ORPHANS, practice.orphans), ...aside(CONFLICTS, conflicts)],
    pace,
  );
}

function partOf(practice: Practice, clients: Client[]): Practice {
  const ids = new Set(clients.map(({ id }) => id));
  const isOwn = ({ clientId }: { clientId: string }) => ids.has(clientId);
  return { ...practice, clients, sessions: practice.sessions.filter(isOwn), members: practice.members.filter(isOwn) };
}

/** One workbook, unless the practice is more than Import takes at once: then several, each with clients of its own. */
export async function writeBackupInParts(
  practice: Practice,
  language: Language,
  pace: Pace = UNPACED,
): Promise<Uint8Array[]> {
  const { clients } = practice;
  try {
    return [await writeBackup(practice, language, pace)];
  } catch (error) {
    if (!(error instanceof FileRefusal) || clients.length < 2) throw error;
  }
  const half = Math.ceil(clients.length / 2);
  return [
    ...(await writeBackupInParts(partOf(practice, clients.slice(0, half)), language, stretch(pace, 0, 0.5))),
    ...(await writeBackupInParts(partOf(practice, clients.slice(half)), language, stretch(pace, 0.5, 1))),
  ];
}
