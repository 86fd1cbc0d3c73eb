import { both, plural, withCommas } from './table';

export const sessions = {
  title: both('상담', 'Sessions'),
  add: both('새 상담', 'New session'),
  untitled: both('주제 없음', 'No topic'),
  empty: both('아직 상담 기록이 없습니다', 'No sessions yet'),
  emptyDetail: both('‘새 상담’을 눌러 첫 기록을 남겨 보세요.', 'Tap New session to write the first.'),
  latest: both('최근 상담', 'Latest session'),
  planned: both('예정', 'Planned'),
  previous: both('지난 상담', 'Earlier'),
  earlier: both('지난 상담', 'Earlier sessions'),
  all: both('전체 목록', 'All sessions'),
  when: both('일시', 'Date and time'),
  date: both('날짜', 'Date'),
  time: both('시각', 'Time'),
  topic: both('주제', 'Topic'),
  note: both('상담 메모 (나만 보기)', 'Note'),
  clientText: both('고객에게 드릴 글', 'Text for the client'),
  clientTextHint: both('고객용 PDF에 실립니다.', 'This goes on the client’s PDF.'),
  followUp: both('재상담', 'Follow-up'),
  followUpIn: both(
    { week: '1주 뒤', month: '1개월 뒤', quarter: '3개월 뒤' },
    { week: 'In a week', month: 'In a month', quarter: 'In three months' },
  ),
  followUpDone: both('재상담 완료', 'Follow-up done'),
  followUpTooEarly: both(
    (visit: string) => `상담일(${visit})보다 앞설 수 없습니다.`,
    (visit) => `It cannot be before the visit on ${visit}.`,
  ),
  frequentTopics: both('자주 쓰는 주제', 'Frequent topics'),
  whoseChart: both('함께 볼 명식', 'Whose chart is shown'),
  search: both('이 고객의 상담 검색', 'Search this client’s sessions'),
  searchHint: both('이 고객의 상담 검색', 'Search sessions'),
  wholeChart: both('명식 전체 보기', 'Show the whole chart'),
  actions: both('상담 메뉴', 'Session actions'),
  draftKept: both('임시 저장됨', 'Draft kept'),
  saved: both('상담을 저장했습니다', 'Session saved'),
  keptAsDraft: both('저장하지 못해 임시 저장본으로 남겼습니다', 'It could not be saved, and is kept as a draft'),
  notSaved: both('저장하지 못했습니다. 입력한 글은 화면에 그대로 있습니다.', 'Not saved. Your text is still here.'),
  leaveUnsaved: both('저장하지 않고 나가기', 'Leave without saving'),
  deleteTitle: both('이 상담을 삭제할까요?', 'Delete this session?'),
  deleteDetail: both(
    '삭제하면 모든 기기에서 지워지며 되돌릴 수 없습니다.',
    'Deleted, it is erased on all your devices. This cannot be undone.',
  ),
  deleted: both('상담을 삭제했습니다', 'Session deleted'),
  conflictCopy: both('충돌 사본', 'Conflict copy'),
  conflictDetail: both(
    '충돌 사본입니다. 두 기기에서 같은 상담을 고쳐, 덮어쓰인 글을 따로 보관했습니다.',
    'This is a conflict copy. Two devices changed one session, and the replaced text was kept here.',
  ),
  keepCopy: both('일반 상담으로 남기기', 'Keep as an ordinary session'),
  deleteCopy: both('이 사본 삭제', 'Delete this copy'),
  chartChanged: both(
    '이 상담 뒤에 명식이 바뀌었습니다. 당시의 명식:',
    'The chart has changed since this session. It was read with:',
  ),
  applyChart: both('지금 명식으로 본 상담입니다', 'Today’s chart applies'),
  draftTitle: both('쓰던 상담 기록이 있습니다', 'You have an unfinished note'),
  moreDrafts: both(
    (count: number) => `쓰던 기록이 ${count}건 더 있습니다`,
    (count) => plural(count, 'more unfinished note'),
  ),
  continueDraft: both('이어 쓰기', 'Continue'),
  discardDraft: both('저장 안 함', 'Discard'),
  discardDraftTitle: both('임시 저장본을 버릴까요?', 'Discard this draft?'),
  discardDraftDetail: both(
    '저장하지 않은 글이 지워지며 되돌릴 수 없습니다.',
    'The unsaved text is erased. This cannot be undone.',
  ),
  followUps: both('재상담', 'Follow-ups'),
  followUpsDue: both(
    (count: number) => `재상담 ${withCommas(count)}건`,
    (count) => plural(count, 'follow-up'),
  ),
  overdue: both('예정일 지남', 'Overdue'),
  markDone: both(
    (name: string) => `${name} 재상담 완료`,
    (name) => `Mark ${name} done`,
  ),
  markedDone: both(
    (name: string) => `${name} 재상담을 완료로 표시했습니다.`,
    (name) => `${name} is marked done.`,
  ),
  undo: both('되돌리기', 'Undo'),
  noFollowUps: both('이번 주에 남은 재상담이 없습니다', 'No follow-ups are due this week'),
};

export const standingNote = {
  title: both('간명 메모', 'Standing note'),
  hint: both(
    '격국, 용신, 가족 사항처럼 상담마다 볼 내용. 나만 봅니다.',
    'Structure, useful god, family facts: what every session needs. Only you see it.',
  ),
  save: both('간명 메모 저장', 'Save standing note'),
  saved: both('간명 메모를 저장했습니다', 'Standing note saved'),
  actions: both('간명 메모 메뉴', 'Standing note actions'),
  empty: both('격국, 용신, 가족 사항', 'Structure, useful god, family facts'),
};

export const takingBack = {
  discard: both('변경 내용 저장 안 함', 'Discard changes'),
  discardDetail: both(
    '마지막으로 저장한 뒤에 고친 내용이 지워집니다. 되돌릴 수 없습니다.',
    'What was changed since the last save is erased. This cannot be undone.',
  ),
  leftover: both(
    (when: string) => `${when}에 쓰다 만 임시 저장본입니다. 저장하거나 이어 쓰기 전에는 기록이 바뀌지 않습니다.`,
    (when) => `This is an unsaved draft from ${when}. Nothing is saved until you type or tap Save.`,
  ),
  earlierVersions: both('이전 버전', 'Earlier versions'),
  allVersions: both('전체 목록', 'All versions'),
  noVersions: both('이전 버전이 없습니다', 'No earlier versions'),
  noVersionsDetail: both(
    '저장한 글을 고치거나 쓰던 글을 많이 지우면 그 전의 글이 이 기기에 남습니다.',
    'When a saved text is changed, or much of a draft is erased, this device keeps what it said before.',
  ),
  length: both(
    (count: string) => `${count}자`,
    (count) => `${count} characters`,
  ),
  bringBack: both('이 글로 되돌리기', 'Bring back'),
  broughtBack: both(
    '되돌렸습니다. 바뀐 글은 이전 버전에 있습니다',
    'Brought back. The replaced text is in Earlier versions',
  ),
  moveTitle: both('다른 고객에게 옮기기', 'Move to another client'),
  moveDetail: both(
    (name: string, born: string) => `이 상담을 ${name}(${born}) 고객의 기록으로 옮깁니다.`,
    (name, born) => `This session moves to ${name}, born ${born}.`,
  ),
  move: both('옮기기', 'Move'),
  moved: both(
    (name: string) => `${name} 고객에게 옮겼습니다`,
    (name) => `Moved to ${name}`,
  ),
  mergeTitle: both('다른 고객과 합치기', 'Merge with another client'),
  mergeDetail: both(
    (name: string, other: string) =>
      `${other} 고객의 상담, 태그, 전화번호, 간명 메모, 그룹이 ${name} 고객에게 더해지고, ${other} 고객은 휴지통으로 갑니다. 고르지 않은 생년월일시는 간명 메모에 적어 둡니다. 합친 것은 되돌릴 수 없습니다.`,
    (name, other) =>
      `${name} gains the sessions, tags, phone, standing note and groups of ${other}, who goes to the bin. The other birth is written into the standing note. A merge cannot be undone.`,
  ),
  mergedLabels: both(
    { name: '다른 이름', birth: '다른 생년월일시', phone: '다른 전화번호', memo: '다른 태그' },
    { name: 'Other name', birth: 'Other birth', phone: 'Other phone', memo: 'Other tags' },
  ),
  whichBirth: both('남길 생년월일시', 'The birth to keep'),
  merge: both('합치기', 'Merge'),
  merged: both('두 고객을 합쳤습니다', 'Clients merged'),
};
