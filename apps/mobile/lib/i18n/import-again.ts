import { withCommas as number } from '../format';
import { both, plural } from './table';

/** A file that meets clients who are here already. */
export const importAgain = {
  known: both(
    (count: number) => `${number(count)}명은 이미 있는 고객입니다.`,
    (count) => `${plural(count, 'client')} ${count === 1 ? 'is' : 'are'} here already.`,
  ),
  fills: both(
    (count: number) => `비어 있던 ${number(count)}곳을 파일의 내용으로 채웁니다.`,
    (count) => `The file fills ${plural(count, 'empty field')}.`,
  ),
  phrases: both(
    (count: number) => `문구 ${number(count)}개`,
    (count) => plural(count, 'phrase'),
  ),
  changes: both(
    (count: number) => `변경 ${number(count)}건`,
    (count) => plural(count, 'change'),
  ),
  start: both(
    (changes: number) => `변경 ${number(changes)}건 가져오기`,
    (changes) => `Import ${plural(changes, 'change')}`,
  ),
  recalled: both(
    '지난번에 이 파일을 가져올 때 답하고 고친 내용을 그대로 썼습니다.',
    'Your answers and corrections from this file’s last import are applied.',
  ),
  afresh: both('처음부터 다시 답하기', 'Answer afresh'),

  unsure: both(
    (count: number) => `같은 사람인가요? ${number(count)}명`,
    (count) => `The same person? ${number(count)}`,
  ),
  answerFirst: both(
    (count: number) => `같은 사람인지 ${number(count)}명 확인 필요`,
    (count) => `Say who ${count === 1 ? '1 person is' : `${number(count)} people are`} first`,
  ),
  same: both('같은 사람', 'The same person'),
  other: both('다른 사람', 'Somebody else'),
  otherDetail: both('새 고객으로 더합니다.', 'Is added as a new client.'),
  allSame: both('나머지 모두 같은 사람', 'The rest are the same'),
  allOther: both('나머지 모두 다른 사람', 'The rest are new'),

  differences: both(
    (count: number) => `파일과 다른 내용 ${number(count)}건`,
    (count) => `${plural(count, 'difference')} from the file`,
  ),
  differencesDetail: both(
    '파일의 내용을 고르지 않으면 지금 기록을 그대로 둡니다.',
    'What is here stays, unless you take the file’s.',
  ),
  here: both('지금 기록', 'Here'),
  inFile: both('파일', 'In the file'),
  keep: both('그대로 두기', 'Keep ours'),
  take: both('파일대로', 'Take the file’s'),
  keepAll: both('모두 그대로 두기', 'Keep ours for all'),
  takeAll: both('모두 파일대로', 'Take the file’s for all'),
  empty: both('(없음)', '(empty)'),
  done: both('완료', 'done'),
  usualSchool: both('기본 방식', 'The usual school'),
  sides: both({ before: '절입 전', after: '절입 후' }, { before: 'Before the term', after: 'After the term' }),
  settings: both('설정', 'Settings'),
  aspects: both(
    {
      birth: '출생 정보',
      name: '이름',
      phone: '전화번호',
      memo: '태그',
      standingNote: '간명 메모',
      at: '상담 일시',
      topic: '주제',
      note: '상담 메모',
      clientText: '고객용 글',
      clientTitle: '고객용 제목',
      readForYear: '본 해',
      followUp: '재상담',
      relation: '관계',
      text: '문구',
      displayName: '표시 이름',
      contactLine: '연락처 한 줄',
      defaultPlaceId: '기본 출생지',
      defaultSchool: '기본 계산 방식',
      sortPref: '고객 정렬',
    },
    {
      birth: 'Birth',
      name: 'Name',
      phone: 'Phone',
      memo: 'Tags',
      standingNote: 'Standing note',
      at: 'Visit date',
      topic: 'Topic',
      note: 'Note',
      clientText: 'Text for the client',
      clientTitle: 'Title for the client',
      readForYear: 'Year read for',
      followUp: 'Follow-up',
      relation: 'Relation',
      text: 'Phrase',
      displayName: 'Display name',
      contactLine: 'Contact line',
      defaultPlaceId: 'Default birthplace',
      defaultSchool: 'Default school',
      sortPref: 'Order of clients',
    },
  ),
};
