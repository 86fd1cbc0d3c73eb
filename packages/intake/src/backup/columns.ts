// The export's worksheets. The reader finds its columns by these headers, in either language.
import type { MemberRelation } from '@saju/records';
import type { Field } from '../people/types';

export type Language = 'ko' | 'en';
export type InBoth = Record<Language, string>;

type Column = InBoth & { width: number };
const column = (ko: string, en: string, width = 12): Column => ({ ko, en, width });

const name = column('이름', 'Name');
const createdAt = column('만든 때', 'Created', 28);
const conflictCopy = column('충돌 사본', 'Conflict copy', 14);
const placeId = column('출생지 ID', 'Place ID');
const clientId = column('고객 ID', 'Client ID', 38);

const CLIENTS = {
  name,
  gender: column('성별', 'Gender', 8),
  calendar: column('양력·음력', 'Calendar'),
  birthDate: column('생년월일', 'Birth date'),
  birthTime: column('태어난 시각', 'Birth time'),
  place: column('출생지', 'Birthplace', 16),
  phone: column('전화번호', 'Phone', 16),
  tags: column('태그', 'Tags', 20),
  note: column('간명 메모', 'Standing note', 50),
  pillars: column('명식 (연월일시)', 'Pillars (year to hour)', 22),
  school: column('계산 방식', 'School', 24),
  termChoice: column('절입 선택', 'Side of the term', 18),
  repeatedHour: column('두 번 있은 시각', 'Repeated hour', 15),
  longitude: column('경도', 'Longitude'),
  timeZone: column('시간대', 'Time zone', 18),
  placeId,
  noteContinued: column('간명 메모 (계속)', 'Standing note, continued', 24),
  mergedInto: column('합쳐진 고객 ID', 'Merged into', 16),
  createdAt,
  clientId,
};

const SESSIONS = {
  name,
  visitDate: column('상담 일시', 'Visit', 28),
  topic: column('주제', 'Topic', 20),
  note: column('상담 메모', 'Note', 70),
  clientText: column('고객용 글', 'Text for the client', 50),
  clientTitle: column('고객용 제목', 'Title for the client', 20),
  readForYear: column('본 해', 'Read for year', 14),
  followUp: column('재상담', 'Follow-up'),
  followUpDone: column('재상담 완료', 'Follow-up done', 15),
  pillars: column('상담 당시 명식', 'Pillars as read', 22),
  conflictCopy,
  noteContinued: column('상담 메모 (계속)', 'Note, continued', 18),
  clientTextContinued: column('고객용 글 (계속)', 'Text for the client, continued', 28),
  aboutClientIds: column('함께 본 고객 ID', 'Also about', 38),
  createdAt,
  clientId,
  sessionId: column('상담 ID', 'Session ID', 38),
};

/** A row for each member. A group without members has one row. */
const GROUPS = {
  groupName: column('그룹', 'Group', 20),
  name,
  relation: column('관계', 'Relation'),
  joinedAt: column('추가한 때', 'Added', 28),
  createdAt,
  clientId,
  groupId: column('그룹 ID', 'Group ID', 38),
};

const PHRASES = {
  phraseName: column('상용구 이름', 'Phrase', 20),
  note: column('내용', 'Text', 70),
  conflictCopy,
  noteContinued: column('내용 (계속)', 'Text, continued', 18),
  createdAt,
  phraseId: column('상용구 ID', 'Phrase ID', 38),
};

const SETTINGS = {
  displayName: column('표시 이름', 'Display name', 20),
  contactLine: column('연락처 한 줄', 'Contact line', 30),
  place: column('기본 출생지', 'Default birthplace', 18),
  school: column('기본 계산 방식', 'Default school', 24),
  sortPref: column('고객 정렬', 'Order of clients', 16),
  placeId,
};

type Layout = { title: InBoth; columns: Partial<Record<Field, Column>>; knownBy: Field[] };

export const WORKSHEETS = {
  clients: { title: { ko: '고객', en: 'Clients' }, columns: CLIENTS, knownBy: ['clientId', 'placeId'] },
  sessions: { title: { ko: '상담', en: 'Sessions' }, columns: SESSIONS, knownBy: ['clientId', 'sessionId'] },
  groups: { title: { ko: '그룹', en: 'Groups' }, columns: GROUPS, knownBy: ['clientId', 'groupId'] },
  phrases: { title: { ko: '상용구', en: 'Phrases' }, columns: PHRASES, knownBy: ['phraseId'] },
  settings: { title: { ko: '설정', en: 'Settings' }, columns: SETTINGS, knownBy: ['sortPref', 'placeId'] },
} satisfies Record<string, Layout>;

/** Written to be read by eye. An import passes over it, since these notes have no client to return to. */
export const ORPHANS = {
  title: { ko: '고객 없는 기록', en: 'Notes without a client' },
  columns: { name, visitDate: SESSIONS.visitDate, note: SESSIONS.note },
};

/** Likewise: a value that lost to another device's is a question to settle, and no record of the practice. */
export const CONFLICTS = {
  title: { ko: '서로 다르게 저장된 것', en: 'Unsettled conflicts' },
  columns: { name, visitDate: column('저장 일시', 'Saved', 28), note: PHRASES.note },
};

export type WorksheetKind = keyof typeof WORKSHEETS;
export type Cells<Kind extends WorksheetKind> = Record<keyof (typeof WORKSHEETS)[Kind]['columns'], string>;

export const RELATIONS_IN_KOREAN: Record<MemberRelation, string> = {
  self: '본인',
  parent: '부모',
  child: '자녀',
  spouse: '배우자',
  sibling: '형제자매',
  friend: '친구',
  other: '기타',
};
