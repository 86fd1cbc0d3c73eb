// The app's own export. Text is taken exactly as it stands, and rows that were added or changed in Excel are read too.
import { calculateChart, type Pillars, placeById, SajuError } from '@saju/engine';
import { birthOf, clientSchema, MEMBER_RELATIONS, sessionSchema, TEXT_LIMITS } from '@saju/records';
import { birthReader, checkedName, readPlace } from '../people/read-birth';
import { columnLetter, type Worksheet } from '../files/worksheet';
import { headerMeanings } from '../tables/headers';
import { parsePillar, parseYes } from '../tables/cell-values';
import { type Pace, stretch } from '../pace';
import type { Field, Fields, ReadClient, ReadGroup, Reading, ReadOptions, ReadSession, Table } from '../people/types';
import { fail, readRows, type RowInHand, within, withLines } from '../tables/read-rows';
import { followUpReader, visitReader } from '../people/read-visit';
import { RELATIONS_IN_KOREAN, type WorksheetKind, WORKSHEETS } from './columns';
import { parseInstant } from './instants';
import { checked, isPlaceUnchanged, schoolIn, settingsIn } from './settings';

export type Backup = Record<WorksheetKind, Table | undefined>;

function tableOf(kind: WorksheetKind, worksheets: Worksheet[]): Table | undefined {
  const { columns: known, knownBy } = WORKSHEETS[kind];
  const fieldOf = (header: string) =>
    (Object.entries(known).find(([, { ko, en }]) => header === ko || header === en)?.[0] as Field | undefined) ??
    (headerMeanings(header)[0]?.meaning === 'skip' ? 'skip' : 'other');
  return worksheets
    .map((worksheet) => ({
      worksheet,
      columns: (worksheet.rows[0]?.cells ?? []).map((header, at) => ({
        header: header || columnLetter(at),
        field: fieldOf(header),
        sample: '',
      })),
      rows: worksheet.rows.slice(1),
    }))
    .find(({ columns }) => knownBy.every((field) => columns.some((column) => column.field === field)));
}

/** The tables of an export, if the file is one. */
export function findBackup(worksheets: Worksheet[]): Backup | undefined {
  const kinds = Object.keys(WORKSHEETS) as WorksheetKind[];
  const backup = Object.fromEntries(kinds.map((kind) => [kind, tableOf(kind, worksheets)])) as Backup;
  return backup.clients && backup;
}

const { shape } = clientSchema;

/** Nothing for a row that was added in Excel, or copied there from another. */
const freshId = (field: Field, fields: Fields, taken: { has(id: string): boolean }) =>
  fields[field] && !taken.has(fields[field]) ? checked<string>(field, shape.id, fields[field]) : undefined;

const instantIn = (field: Field, fields: Fields) =>
  fields[field] ? (parseInstant(fields[field]) ?? fail(field, 'unreadable')) : undefined;

const flagIn = (field: Field, fields: Fields) => parseYes(fields[field] ?? '') ?? fail(field, 'unreadable');

const longText = (field: 'note' | 'clientText', { fields, others }: RowInHand) =>
  within(
    field,
    withLines((fields[field] ?? '') + (fields[`${field}Continued`] ?? ''), field === 'note' ? others : []),
    TEXT_LIMITS.note,
  );

/** As exported, unless the birthplace's name was changed since. */
function placeIn(fields: Fields): ReadClient['place'] {
  const { place, placeId = '', longitude, timeZone } = fields;
  if (!isPlaceUnchanged(fields)) return readPlace(place);
  const known = placeById(placeId);
  return {
    placeId: checked('placeId', shape.placeId, placeId),
    longitude: checked('longitude', shape.longitude, longitude ? +longitude : known?.longitude),
    timeZone: checked('timeZone', shape.timeZone, timeZone || null),
  };
}

function clientExtrasIn({ repeatedHour, school, termChoice, mergedInto }: Fields) {
  const [side, solarBirthDate] = termChoice?.split(' ') ?? [];
  return {
    repeatedHour: checked('repeatedHour', shape.repeatedHour, repeatedHour || null),
    school: schoolIn(school),
    mergedInto: checked('mergedInto', shape.mergedInto, mergedInto || null),
    termChoice: checked('termChoice', shape.termChoice, termChoice ? { side, solarBirthDate } : null),
  };
}

/** An export of 2.0.0 says nothing of these. */
function sessionExtrasIn({ clientTitle, readForYear, aboutClientIds }: Fields) {
  if (clientTitle === undefined) return {};
  const own = sessionSchema.shape;
  return {
    clientTitle: within('clientTitle', clientTitle, TEXT_LIMITS.clientTitle),
    readForYear: readForYear ? checked('readForYear', own.readForYear, +readForYear) : null,
    aboutClientIds: aboutClientIds ? checked('aboutClientIds', own.aboutClientIds, aboutClientIds.split(' ')) : [],
  };
}

/** A later release may know a zone that this one lacks. */
function checkZone({ place, ...client }: ReadClient): void {
  try {
    if (place) calculateChart(birthOf({ ...client, ...place, repeatedHour: null }));
  } catch (error) {
    if (error instanceof SajuError) fail('place', 'unknownPlace');
    throw error;
  }
}

function pillarsIn(text = ''): Pillars | null {
  if (!text) return null;
  const [year, month, day, hour] = text
    .split(' ')
    .map((pillar) => parsePillar(pillar) ?? fail('pillars', 'unreadable'));
  return year && month && day ? { year, month, day, ...(hour && { hour }) } : fail('pillars', 'unreadable');
}

export async function readBackup(backup: Backup, options: ReadOptions, pace: Pace): Promise<Reading> {
  const reading: Reading = { clients: [], groups: [], problems: [], questions: {} };
  const read = (
    table: Table | undefined,
    from: number,
    to: number,
    reader: (table: Table) => (row: RowInHand) => void,
  ) => table && readRows(table, reading, { ...options, clean: (text) => text }, stretch(pace, from, to), reader(table));

  const byId = new Map<string, ReadClient>();
  /** Null for a name that several have. */
  const byName = new Map<string, ReadClient | null>();
  const clientIn = ({ clientId, name = '' }: Fields) =>
    (clientId ? byId.get(clientId) : byName.get(name)) ?? fail('name', 'noClient');

  await read(backup.clients, 0, 0.3, (table) => {
    const readBirth = birthReader(table);
    return (row) => {
      const { fields } = row;
      const name = checkedName(fields.name ?? '');
      const { unused: _, ...birth } = readBirth(row);
      const id = freshId('clientId', fields, byId);
      const client: ReadClient = {
        name,
        ...birth,
        place: placeIn(fields),
        phone: within('phone', fields.phone ?? '', TEXT_LIMITS.phone),
        memo: within('tags', fields.tags ?? '', TEXT_LIMITS.memo),
        standingNote: longText('note', row),
        sessions: [],
        exported: id ? { id, createdAt: instantIn('createdAt', fields), ...clientExtrasIn(fields) } : undefined,
      };
      checkZone(client);
      reading.clients.push(client);
      if (id) byId.set(id, client);
      byName.set(name, byName.has(name) ? null : client);
    };
  });

  await read(backup.sessions, 0.3, 1, (table) => {
    const [readVisit, readFollowUp] = [visitReader(table), followUpReader(table)];
    const ids = new Set<string | undefined>();
    return (row) => {
      const { fields } = row;
      const client = clientIn(fields);
      const at = parseInstant(fields.visitDate);
      const [date = '', time = ''] = fields.visitDate?.split(' ') ?? [];
      const session: ReadSession = {
        ...(at ? { date, time: time.slice(0, 5) } : (readVisit(row) ?? fail('visitDate', 'missing'))),
        topic: within('topic', fields.topic ?? '', TEXT_LIMITS.topic),
        note: longText('note', row),
        followUp: fields.followUp ? (readFollowUp(row) ?? fail('followUp', 'unreadable')) : null,
        followUpDone: flagIn('followUpDone', fields),
        exported: {
          id: freshId('sessionId', fields, ids),
          createdAt: instantIn('createdAt', fields),
          at,
          clientText: longText('clientText', row),
          pillarsAsRead: pillarsIn(fields.pillars),
          conflictCopy: flagIn('conflictCopy', fields),
          ...sessionExtrasIn(fields),
        },
      };
      ids.add(session.exported?.id);
      client.sessions.push(session);
    };
  });

  const groups = new Map<string, ReadGroup>();
  await read(backup.groups, 1, 1, () => ({ fields }) => {
    const name = within('groupName', fields.groupName || fail('groupName', 'missing'), TEXT_LIMITS.groupName);
    const id = freshId('groupId', fields, new Set());
    const group = (id ? groups.get(id) : [...groups.values()].find((known) => known.name === name)) ?? {
      id,
      name,
      createdAt: instantIn('createdAt', fields),
      members: [],
    };
    if (fields.clientId || fields.name) {
      const word = fields.relation || 'other';
      const relation = MEMBER_RELATIONS.find((each) => word === each || word === RELATIONS_IN_KOREAN[each]);
      group.members.push({
        client: clientIn(fields),
        relation: relation ?? fail('relation', 'unreadable'),
        createdAt: instantIn('joinedAt', fields),
      });
    }
    groups.set(group.id ?? name, group);
  });
  reading.groups = [...groups.values()];

  const phraseIds = new Set<string | undefined>();
  await read(backup.phrases, 1, 1, () => (row) => {
    const { fields } = row;
    const phrase = {
      id: freshId('phraseId', fields, phraseIds),
      name: within('phraseName', fields.phraseName ?? '', TEXT_LIMITS.phraseName),
      text: longText('note', row),
      conflictCopy: flagIn('conflictCopy', fields),
      createdAt: instantIn('createdAt', fields),
    };
    phraseIds.add(phrase.id);
    (reading.phrases ??= []).push(phrase);
  });
  await read(backup.settings, 1, 1, () => (row) => void (reading.settings = settingsIn(row.fields)));
  return reading;
}
