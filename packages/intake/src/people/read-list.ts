// A practitioner's own list: a row for each client or each visit. No cell is dropped.
import { TEXT_LIMITS } from '@saju/records';
import { birthReader, checkedName, isTimeKnown, readPlace } from './read-birth';
import type { Pace } from '../pace';
import { peopleIndex, personKey } from './same-person';
import type { Field, Fields, ReadClient, Reading, ReadOptions, ReadSession, Table } from './types';
import { fits, readRows, type RowInHand, within, withLines } from '../tables/read-rows';
import { splitTags } from '../typed';
import { followUpReader, visitReader } from './read-visit';
import { parsePillar, phoneOf } from '../tables/cell-values';

const oneLine = (text: string) =>
  text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

function fullName({ name = '', surname = '' }: Fields): string {
  return checkedName(oneLine(/[a-z]/i.test(surname) ? `${name} ${surname}` : name && surname + name));
}

/** The fields that a row's birth or visit did not use, as lines. */
const linesOf = (row: RowInHand, fields: Field[]) => fields.filter((field) => row.fields[field]).map(row.labelled);

function sessionReader(table: Table): (row: RowInHand) => ReadSession | undefined {
  const [readVisit, readFollowUp] = [visitReader(table), followUpReader(table)];
  return (row) => {
    const visit = readVisit(row);
    if (!visit) return undefined;
    const topic = oneLine(row.fields.topic ?? '');
    const followUp = readFollowUp(row) ?? '';
    const [topicFits, followsUp] = [fits(topic, TEXT_LIMITS.topic), followUp >= visit.date];
    const lines = linesOf(row, [...(topicFits ? [] : ['topic' as const]), ...(followsUp ? [] : ['followUp' as const])]);
    return {
      ...visit,
      topic: topicFits ? topic : '',
      note: within('note', withLines(row.fields.note ?? '', lines), TEXT_LIMITS.note),
      followUp: followsUp ? followUp : null,
      followUpDone: false,
    };
  };
}

type Details = Pick<ReadClient, 'phone' | 'memo' | 'place' | 'dayPillar' | 'standingNote'>;
const NO_DETAILS: Details = { phone: '', memo: '', place: null, standingNote: '' };
const digits = (phone: string) => phone.replace(/\D/g, '');

/** What earlier rows gave stands. What differs from it, or does not fit its field, goes to the standing note. */
function withDetails(known: Details, row: RowInHand, place: Details['place'], lines: string[]): Details {
  const { fields } = row;
  const phone = phoneOf(oneLine(fields.phone ?? ''));
  const takesPhone = fits(phone, TEXT_LIMITS.phone) && (!known.phone || digits(known.phone) === digits(phone));
  const memo = withLines(known.memo, splitTags(fields.tags ?? ''));
  const takesTags = fits(memo, TEXT_LIMITS.memo);

  const spare: Field[] = ['dayPillar'];
  if (!takesPhone) spare.push('phone');
  if (!takesTags) spare.push('tags');
  if (known.place && known.place.placeId !== place?.placeId) spare.push('place');
  const standingNote = withLines(known.standingNote, [...lines, ...linesOf(row, spare), ...row.others]);
  return {
    phone: known.phone || (takesPhone ? phone : ''),
    memo: takesTags ? memo : known.memo,
    place: known.place ?? place,
    dayPillar: known.dayPillar ?? parsePillar(fields.dayPillar ?? ''),
    standingNote: within(lines.length > 0 ? 'note' : 'other', standingNote, TEXT_LIMITS.note),
  };
}

/** Later visits often leave the time of birth blank. */
function foldUntimed(clients: ReadClient[]): ReadClient[] {
  const timed = peopleIndex(clients.filter(isTimeKnown));
  return clients.filter((client) => {
    const same = isTimeKnown(client) ? undefined : timed.find(client);
    if (!same) return true;
    const standingNote = withLines(same.standingNote, client.standingNote.split('\n').filter(Boolean));
    const memo = withLines(same.memo, splitTags(client.memo));
    const differ = (one?: string, other?: string) => one && other && one !== other;
    const clashes =
      differ(digits(same.phone), digits(client.phone)) || differ(same.place?.placeId, client.place?.placeId);
    if (clashes || !fits(standingNote, TEXT_LIMITS.note) || !fits(memo, TEXT_LIMITS.memo)) return true;
    Object.assign(same, { standingNote, memo, phone: same.phone || client.phone, place: same.place ?? client.place });
    same.sessions.push(...client.sessions);
    return false;
  });
}

/** One visit given twice is one session. A follow-up is done once the client has come again. */
function settleSessions(client: ReadClient): void {
  const last = client.sessions.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const distinct = new Map(client.sessions.map((session) => [JSON.stringify(session), session]));
  client.sessions = [...distinct.values()];
  for (const session of client.sessions) session.followUpDone = session.followUp !== null && session.date < last;
}

export async function readList(table: Table, options: ReadOptions, pace: Pace): Promise<Reading> {
  const reading: Reading = { clients: [], groups: [], problems: [], questions: {} };
  const [readBirth, readSession] = [birthReader(table), sessionReader(table)];
  const clients = new Map<string, ReadClient>();
  const clean = (text: string) => text.replace(/\r\n?/g, '\n').trim();

  await readRows(table, reading, { ...options, clean }, pace, (row) => {
    const name = fullName(row.fields);
    const { unused, ...birth } = readBirth(row);
    const place = readPlace(row.fields.place);
    const session = readSession(row);
    const lines = linesOf(row, session ? unused : ['topic', 'note', 'followUp', 'visitTime', ...unused]);
    const key = personKey({ name, ...birth });
    const client = clients.get(key) ?? { name, ...birth, ...NO_DETAILS, sessions: [] };
    clients.set(key, Object.assign(client, withDetails(client, row, place, lines)));
    if (session) client.sessions.push(session);
  });

  reading.clients = foldUntimed([...clients.values()]);
  reading.clients.forEach(settleSessions);
  return reading;
}
