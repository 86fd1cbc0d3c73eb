import type { Meaning, PlainCause, Question, RefusalCause } from '@saju/intake';
import { withCommas as number } from '../format';
import { both } from './table';

const counted = (count: number, noun: string) => `${number(count)} ${noun}${count === 1 ? '' : 's'}`;

export const transfer = {
  importTitle: both('가져오기', 'Import'),
  importRow: both('엑셀에서 가져오기', 'Import a spreadsheet'),
  invitation: both('쓰시던 고객 명부를 그대로 가져옵니다', 'Bring your client list as it is'),
  invitationDetail: both(
    '엑셀(.xlsx, .xls)이나 CSV 파일에 이름, 성별, 생년월일이 있으면 됩니다. 저장하기 전에 어떻게 읽었는지 먼저 보여 드립니다.',
    'An Excel (.xlsx, .xls) or CSV file with a name, gender and birth date is enough. You see how it was read before anything is stored.',
  ),
  pick: both('파일 선택', 'Choose a file'),
  pickAnother: both('다른 파일 선택', 'Choose another file'),
  reading: both('파일을 읽는 중', 'Reading the file'),
  checking: both('행을 확인하는 중', 'Checking the rows'),
  importing: both('가져오는 중', 'Importing'),
  undoing: both('되돌리는 중', 'Undoing'),
  writing: both('파일을 만드는 중', 'Making the file'),
  cancelled: both('취소했습니다. 바뀐 것은 없습니다.', 'Cancelled. Nothing was changed.'),
  notLoaded: both(
    '이 화면을 불러오지 못했습니다. 처음 열 때는 인터넷 연결이 필요합니다.',
    'This screen could not be loaded. In a browser it needs a connection the first time.',
  ),
  refusals: both<Record<RefusalCause, string | ((amount: string) => string)>>(
    {
      password: '암호가 걸린 파일입니다. 엑셀에서 암호를 풀고 저장한 뒤 다시 골라 주세요.',
      otherKind: '엑셀이나 CSV 파일이 아닙니다. .xlsx 또는 .csv로 저장한 뒤 다시 골라 주세요.',
      damaged: '파일이 손상되어 읽을 수 없습니다. 엑셀에서 열어 새로 저장해 주세요.',
      empty: '파일에 내용이 없습니다.',
      encoding: (row) => `${row}행의 글자가 깨져 있습니다. .xlsx나 “CSV UTF-8”로 저장해 주세요.`,
      openQuote: (row) => `${row}행의 따옴표(")가 닫히지 않아 그 뒤를 읽을 수 없습니다. 따옴표를 고쳐 주세요.`,
      fileMegabytes: (limit) => `파일이 ${limit} MB를 넘습니다. 여러 파일로 나눠 주세요.`,
      unpackedMegabytes: (limit) => `압축을 풀면 ${limit} MB를 넘는 파일입니다. 여러 파일로 나눠 주세요.`,
      rows: (limit) => `파일이 ${limit}행을 넘습니다. 여러 파일로 나눠 주세요.`,
      cells: (limit) => `파일의 칸이 ${limit}개를 넘습니다. 빈 열을 지우거나 여러 파일로 나눠 주세요.`,
      characters: (limit) => `파일의 글이 ${limit}자를 넘습니다. 여러 파일로 나눠 주세요.`,
      columns: (limit) => `시트 하나가 ${limit}열을 넘습니다. 쓰지 않는 열을 지워 주세요.`,
    },
    {
      password: 'The file is password-protected. Remove the password in Excel, save it and choose it again.',
      otherKind: 'This is not an Excel or CSV file. Save it as .xlsx or .csv and choose it again.',
      damaged: 'The file is damaged. Open it in Excel and save it afresh.',
      empty: 'The file is empty.',
      encoding: (row) => `Row ${row} has characters in an unknown encoding. Save the file as .xlsx or “CSV UTF-8”.`,
      openQuote: (row) =>
        `A quotation mark (") in row ${row} is never closed, and hides the rows after it. Correct it.`,
      fileMegabytes: (limit) => `The file is over ${limit} MB. Split it into several.`,
      unpackedMegabytes: (limit) => `The file unpacks to over ${limit} MB. Split it into several.`,
      rows: (limit) => `The file has over ${limit} rows. Split it into several files.`,
      cells: (limit) => `The file has over ${limit} cells. Delete empty columns, or split it into several files.`,
      characters: (limit) => `The file has over ${limit} characters. Split it into several files.`,
      columns: (limit) => `A worksheet has over ${limit} columns. Remove those not in use.`,
    },
  ),

  counts: both(
    (clients: number, sessions: number) => `고객 ${number(clients)}명 · 상담 ${number(sessions)}건`,
    (clients, sessions) => `${counted(clients, 'client')} · ${counted(sessions, 'session')}`,
  ),
  groups: both(
    (count: number) => `그룹 ${number(count)}개`,
    (count) => counted(count, 'group'),
  ),
  isExport: both('이 앱에서 내보낸 파일입니다.', 'This file was exported from this app.'),
  known: both(
    (count: number) => `${number(count)}명은 이미 있는 고객이라 새 상담만 더합니다.`,
    (count) => `${counted(count, 'client')} here already will gain only new visits.`,
  ),
  atDefaultPlace: both(
    (count: number, place: string) => `출생지가 없는 ${number(count)}명은 기본 출생지(${place})로 계산합니다.`,
    (count, place) => `${counted(count, 'client')} without a birthplace will take your default, ${place}.`,
  ),
  worksheet: both('시트', 'Worksheet'),
  rows: both(
    (count: number) => `${number(count)}개 행`,
    (count) => counted(count, 'row'),
  ),
  row: both(
    (row: number) => `${row}행`,
    (row) => `Row ${row}`,
  ),
  allColumns: both(
    (count: number) => `열 ${count}개 모두 보기`,
    (count) => `Show all ${count} columns`,
  ),
  example: both(
    (value: string) => `예: ${value}`,
    (value) => `For example: ${value}`,
  ),
  meanings: both<Record<Meaning, string>>(
    {
      name: '이름',
      gender: '성별',
      calendar: '양력·음력',
      birthDate: '생년월일',
      birthTime: '태어난 시각',
      phone: '전화번호',
      place: '출생지',
      tags: '태그',
      visitDate: '상담일',
      topic: '상담 주제',
      note: '상담 메모',
      followUp: '재상담일',
      dayPillar: '일주',
      other: '간명 메모',
      solarDate: '양력 생년월일',
      lunarDate: '음력 생년월일',
      isLunar: '음력 여부',
      leap: '윤달 여부',
      year: '태어난 해',
      month: '태어난 달',
      day: '태어난 날',
      minute: '태어난 분',
      dayHalf: '오전·오후',
      visitTime: '상담 시각',
      surname: '성',
      skip: '가져오지 않음',
    },
    {
      name: 'Name',
      gender: 'Gender',
      calendar: 'Solar or lunar',
      birthDate: 'Birth date',
      birthTime: 'Birth time',
      phone: 'Phone',
      place: 'Birthplace',
      tags: 'Tags',
      visitDate: 'Visit date',
      topic: 'Topic',
      note: 'Session note',
      followUp: 'Follow-up',
      dayPillar: 'Day pillar',
      other: 'Standing note',
      solarDate: 'Solar birth date',
      lunarDate: 'Lunar birth date',
      isLunar: 'Lunar (yes or no)',
      leap: 'Leap month',
      year: 'Birth year',
      month: 'Birth month',
      day: 'Birth day',
      minute: 'Birth minute',
      dayHalf: 'AM or PM',
      visitTime: 'Visit time',
      surname: 'Surname',
      skip: 'Not imported',
    },
  ),
  noColumn: both(
    (meaning: string) => `‘${meaning}’ 열을 찾지 못했습니다. 해당하는 열을 눌러 골라 주세요.`,
    (meaning) => `No column was found for “${meaning}”. Tap the one that holds it.`,
  ),
  samples: both('이렇게 읽었습니다', 'How it was read'),
  visits: both(
    (count: number) => `상담 ${number(count)}`,
    (count) => counted(count, 'visit'),
  ),

  questions: both<Record<Question, string>>(
    {
      calendar: '양력인지 음력인지 적혀 있지 않습니다.',
      ratHour: '0시대인지 23시대인지 알 수 없습니다.',
      dateOrder: '어느 쪽이 월인지 알 수 없습니다.',
    },
    {
      calendar: 'The file does not say solar or lunar.',
      ratHour: 'It could be just after midnight or just before.',
      dateOrder: 'Either number could be the month.',
    },
  ),
  asked: both<Record<Question, string>>(
    { calendar: '양력·음력', ratHour: '자시', dateOrder: '월·일 순서' },
    { calendar: 'Solar or lunar', ratHour: '子 hour', dateOrder: 'Day and month' },
  ),
  answers: both(
    {
      solar: '양력',
      lunar: '음력',
      0: '그날 0시대 (00–01)',
      12: '그날 23시대 (23–24)',
      unknown: '시간 모름으로',
      monthFirst: '월/일/연 (03/04는 3월 4일)',
      dayFirst: '일/월/연 (03/04는 4월 3일)',
    },
    {
      solar: 'Solar',
      lunar: 'Lunar',
      0: 'Start of that day (00–01)',
      12: 'End of that day (23–24)',
      unknown: 'Time unknown',
      monthFirst: 'Month first (03/04 is March 4)',
      dayFirst: 'Day first (03/04 is 3 April)',
    },
  ),
  oneByOne: both('한 사람씩 고치기', 'Correct one by one'),
  leaveOut: both('빼고 가져오기', 'Leave out'),

  problems: both(
    (count: number) => `확인할 행 ${number(count)}`,
    (count) => `Rows to check: ${number(count)}`,
  ),
  causes: both<Record<PlainCause, (field: string) => string>>(
    {
      missing: (field) => `${field} 칸이 비어 있습니다.`,
      unreadable: (field) => `${field} 칸을 읽을 수 없습니다.`,
      future: () => '아직 오지 않은 날짜입니다.',
      twoTimes: () => '날짜 칸과 시각 칸의 시각이 서로 다릅니다.',
      calendarsDiffer: () => '칸마다 양력·음력이 서로 맞지 않습니다.',
      hourOrMinutes: () => '시인지 분인지 알 수 없습니다. 14:00처럼 입력해 주세요.',
      serialOrDigits: () => '이 숫자는 두 가지 날짜로 읽힙니다. 1987-07-15처럼 입력해 주세요.',
      unknownPlace: () => '목록에 없는 출생지입니다. 가까운 곳을 골라 주세요.',
      whichPlace: () => '어느 곳인지 알 수 없습니다. 출생지를 골라 주세요.',
      noClient: () => '이 행의 고객을 고객 시트에서 읽지 못했습니다.',
    },
    {
      missing: (field) => `${field} is empty.`,
      unreadable: (field) => `${field} cannot be read.`,
      future: () => 'The birth date is in the future.',
      twoTimes: () => 'The date cell and the time cell give different times.',
      calendarsDiffer: () => 'The cells disagree on the solar or lunar date.',
      hourOrMinutes: () => 'It could be an hour or minutes. Enter it as in 14:00.',
      serialOrDigits: () => 'This number can be read as two dates. Enter it as in 1987-07-15.',
      unknownPlace: () => 'The birthplace is not in our list. Choose the nearest.',
      whichPlace: () => 'The birthplace could be several places. Choose one.',
      noClient: () => 'Its client was not read from the Clients worksheet.',
    },
  ),
  tooLong: both(
    (field: string, limit: string) => `${field}: ${limit}자까지 저장할 수 있습니다.`,
    (field, limit) => `${field} is over ${limit} characters.`,
  ),
  correctsAll: both(
    (count: number, rows: string) => `${number(count)}개 행에 함께 적용됩니다: ${rows}`,
    (count, rows) => `This corrects ${counted(count, 'row')}: ${rows}`,
  ),
  correct: both('고치기', 'Correct'),
  leftOut: both(
    (count: number) => `고치지 않은 ${number(count)}개 행은 빼고 가져옵니다.`,
    (count) => `${counted(count, 'row')} will be left out unless corrected.`,
  ),
  wereLeftOut: both(
    (count: number) => `${number(count)}개 행은 가져오지 않았습니다. 파일로 저장해 고친 뒤 다시 가져올 수 있습니다.`,
    (count) => `Left out: ${counted(count, 'row')}. Save them as a file, to correct and import later.`,
  ),
  saveLeftOut: both('빠진 행을 파일로 저장', 'Save these rows as a file'),
  leftOutFile: both('빠진 행', 'Left out'),

  dayPillarsAgree: both(
    (given: number) => `적어 두신 일주 ${number(given)}개가 모두 계산과 같습니다.`,
    (given) => `All of your day pillars match ours (${number(given)}).`,
  ),
  dayPillarsDiffer: both(
    (differing: number, given: number) =>
      `적어 두신 일주 ${number(given)}개 중 ${number(differing)}개가 계산과 다릅니다.`,
    (differing, given) => `Your day pillar differs from ours for ${number(differing)} of ${counted(given, 'client')}.`,
  ),
  betterSchool: both(
    (school: string, matches: number) => `가장 많이 맞는 계산 방식은 ‘${school}’입니다 (${number(matches)}개 일치).`,
    (school, matches) => `The school that matches most is “${school}” (${number(matches)}).`,
  ),
  noBetterSchool: both(
    '다른 계산 방식으로도 더 맞지 않습니다. 생년월일과 양력·음력을 확인해 주세요.',
    'No other school matches more. Check their dates and calendars.',
  ),
  adoptSchool: both('새 고객에게 이 방식 쓰기', 'Use it for the new clients'),
  theirsAndOurs: both(
    (name: string, theirs: string, ours: string) => `${name}: 파일 ${theirs}, 계산 ${ours}`,
    (name, theirs, ours) => `${name}: yours ${theirs}, ours ${ours}`,
  ),

  overLimit: both(
    (limit: number, total: number) => `무료로는 고객 ${limit}명까지 저장됩니다. 가져오면 ${number(total)}명이 됩니다.`,
    (limit, total) => `The free plan holds ${limit} clients, and this would make ${number(total)}.`,
  ),
  seePlans: both('구독하고 가져오기', 'Subscribe to import'),
  start: both(
    (clients: number, sessions: number) =>
      clients ? `${number(clients)}명 가져오기` : sessions ? `상담 ${number(sessions)}건 가져오기` : '그룹 가져오기',
    (clients, sessions) =>
      `Import ${clients ? counted(clients, 'client') : sessions ? counted(sessions, 'session') : 'groups'}`,
  ),
  nothingNew: both('새로 가져올 내용이 없습니다', 'Nothing new to import'),
  nothingYet: both('아직 가져올 수 있는 행이 없습니다', 'No row can be imported yet'),
  leaveTitle: both('가져오지 않고 나갈까요?', 'Leave without importing?'),
  leaveDetail: both('여기서 고친 내용은 사라집니다.', 'The corrections made here will be lost.'),
  leave: both('나가기', 'Leave'),

  imported: both('가져왔습니다', 'Imported'),
  lastImport: both('마지막 가져오기', 'Last import'),
  undo: both('가져오기 되돌리기', 'Undo import'),
  undoDetail: both(
    '이 파일로 더해진 고객과 상담을 휴지통으로 옮깁니다. 그 고객에게 그 뒤에 쓴 상담도 함께 가며, 30일 안에 되살릴 수 있습니다.',
    'The clients and sessions that it added go to the bin, with anything written for those clients since. They can be restored for 30 days.',
  ),
  undone: both('가져온 기록을 휴지통으로 옮겼습니다.', 'What was imported is now in the bin.'),

  exportRow: both('엑셀로 내보내기', 'Export to a spreadsheet'),
  exportDetail: both(
    '고객, 상담, 그룹을 엑셀 파일 하나에 담습니다. 이 파일을 가져오면 모든 기록이 그대로 돌아옵니다. 휴지통은 담지 않습니다.',
    'Clients, sessions and groups go into one Excel file, and importing it brings them all back. The bin is left out.',
  ),
  exportWarning: both(
    '나만 보는 상담 메모와 전화번호가 암호 없이 담깁니다. 안전한 곳에만 보관해 주세요.',
    'It holds your private notes and phone numbers, with no password. Keep it somewhere safe.',
  ),
  exportAction: both('내보내기', 'Export'),
};
