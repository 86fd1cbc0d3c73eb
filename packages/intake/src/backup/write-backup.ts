import { placeById } from '@saju/engine';
import type { Client, Group, GroupMember, Session } from '@saju/records';
import { LONGEST_CELL, type TableToWrite, writeXlsx } from '../files/write-xlsx';
import { pillarsText } from '../tables/cell-values';
import { eachPaced, type Pace, stretch, UNPACED } from '../pace';
import { namedHourText } from '../typed';
import { type Cells, type Language, RELATIONS_IN_KOREAN, type WorksheetKind, WORKSHEETS } from './columns';
import { instantText } from './instants';

export interface Practice {
  clients: Client[];
  sessions: Session[];
  groups: Group[];
  members: GroupMember[];
}

const WORDS = {
  ko: { M: '남', F: '여', solar: '양력', lunar: '음력', leap: '음력 윤달', yes: '예' },
  en: { M: 'male', F: 'female', solar: 'solar', lunar: 'lunar', leap: 'lunar leap', yes: 'yes' },
};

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
    place: placeById(client.placeId)?.[language] ?? client.placeId,
    phone: client.phone,
    tags: client.memo,
    note,
    noteContinued,
    pillars: pillarsText(client.pillars),
    school: school ? `${school.correction} ${school.ratHour} ${school.startingAge}` : '',
    termChoice: termChoice ? `${termChoice.side} ${termChoice.solarBirthDate}` : '',
    repeatedHour: client.repeatedHour ?? '',
    longitude: String(client.longitude),
    timeZone: client.timeZone ?? '',
    placeId: client.placeId,
    createdAt: instantText(client.createdAt),
    clientId: client.id,
  };
}

function sessionCells(session: Session, name: string, language: Language): Cells<'sessions'> {
  const [note, noteContinued] = inTwoCells(session.note);
  const [clientText, clientTextContinued] = inTwoCells(session.clientText);
  const mark = (flag: boolean) => (flag ? WORDS[language].yes : '');
  return {
    name,
    visitDate: instantText(session.at),
    topic: session.topic,
    note,
    noteContinued,
    clientText,
    clientTextContinued,
    followUp: session.followUp ?? '',
    followUpDone: mark(session.followUpDone),
    pillars: pillarsText(session.pillarsAsRead),
    conflictCopy: mark(session.conflictCopy),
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

/** One .xlsx that holds every field of these records, in the order given. */
export async function writeBackup(practice: Practice, language: Language, pace: Pace = UNPACED): Promise<Uint8Array> {
  const names = new Map(practice.clients.map(({ id, name }) => [id, name]));
  const nameOf = (record?: { clientId: string }) => names.get(record?.clientId ?? '') ?? '';

  async function table<Kind extends WorksheetKind, Item>(
    kind: Kind,
    items: Item[],
    cellsOf: (item: Item) => Cells<Kind>,
  ) {
    const { title, columns } = WORKSHEETS[kind];
    const fields = Object.keys(columns) as (keyof Cells<Kind>)[];
    const written: TableToWrite = {
      name: title[language],
      columns: Object.values(columns).map((column) => ({ header: column[language], width: column.width })),
      rows: [],
    };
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
  const tables = [
    await table('clients', practice.clients, (client) => clientCells(client, language)),
    await table('sessions', practice.sessions, (session) => sessionCells(session, nameOf(session), language)),
    await table('groups', memberships, ({ group, member }) => groupCells(group, member, nameOf(member), language)),
  ];
  return writeXlsx(tables, pace);
}
