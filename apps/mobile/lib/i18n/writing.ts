import { both } from './table';

export const readFor = {
  year: both(
    (year: number) => `${year}년 운`,
    (year) => `For ${year}`,
  ),
  adopt: both(
    (year: number) => `${year}년 운 상담으로`,
    (year) => `Read for ${year}`,
  ),
  coming: both(
    (year: number) => `입춘까지 새해(${year}년) 운으로 보기`,
    (year) => `Read for the coming year (${year})`,
  ),
};

export const together = {
  title: both('함께 본 고객', 'Also about'),
  add: both('고객 고르기', 'Add someone'),
  hint: both('이 고객들의 상담 기록에도 보입니다.', 'It shows in their histories too.'),
  visitOf: both(
    (name: string) => `${name} 고객의 상담에서 함께 봄`,
    (name) => `From ${name}’s visit`,
  ),
  historiesLose: both(
    (names: string) => `함께 본 ${names} 고객의 상담 기록에서도 빠집니다.`,
    (names) => `The histories of ${names} lose what was read about them here.`,
  ),
};

export const writing = {
  tools: both('글쓰기 도구', 'Writing tools'),
  months: both('열두 달', 'Months'),
  insertMonths: both('열두 달 넣기', 'Insert twelve months'),
  undo: both('넣기 취소', 'Undo'),
  undoInsert: both('넣기 취소', 'Undo insert'),
  send: both('보내기', 'Send'),
};

export const phrases = {
  title: both('상용구', 'Phrases'),
  add: both('새 상용구', 'New phrase'),
  edit: both('상용구 고치기', 'Edit phrase'),
  find: both('상용구 찾기', 'Find a phrase'),
  empty: both('저장한 상용구가 없습니다', 'No phrases yet'),
  emptyDetail: both(
    '자주 쓰는 문장이나 글의 틀을 저장해 두면 상담에 바로 넣을 수 있습니다.',
    'Save a sentence or a whole outline that you use often, and insert it in any session.',
  ),
  goesInto: both(
    (label: string) => `넣을 곳: ${label}`,
    (label) => `Goes into: ${label}`,
  ),
  saveSelection: both('선택한 글을 상용구로 저장', 'Save the selection as a phrase'),
  saveWhole: both('글 전체를 상용구로 저장', 'Save the whole text as a phrase'),
  name: both('상용구 이름', 'Phrase name'),
  text: both('내용', 'Phrase text'),
  textMissing: both('내용을 입력하세요.', 'Enter the text.'),
  hint: both(
    '다른 고객에게도 가는 글입니다. 중괄호 빈칸은 넣을 때 채워집니다.',
    'This goes to other clients too. Blanks in braces are filled in when it is inserted.',
  ),
  blanks: both(
    { name: '{이름}', year: '{연도}', months: '{열두 달}' },
    { name: '{name}', year: '{year}', months: '{twelve months}' },
  ),
  namesLeft: both(
    (names: string) => `다른 사람의 이름이 들어 있습니다: ${names}`,
    (names) => `It still names someone: ${names}`,
  ),
  particularsLeft: both(
    (found: string) => `고객의 생년월일이나 전화번호가 들어 있습니다: ${found}`,
    (found) => `It still has a client’s birth date or phone number: ${found}`,
  ),
  saved: both('상용구를 저장했습니다', 'Phrase saved'),
  deleteDetail: both(
    '이 상용구가 모든 기기에서 지워집니다. 이미 넣은 글은 그대로 남습니다.',
    'This phrase is erased on all your devices. Texts that it was inserted in stay as they are.',
  ),
};
