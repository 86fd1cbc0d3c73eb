import { both, plural } from './table';

export const sessions = {
  title: both('상담', 'Sessions'),
  add: both('새 상담', 'New session'),
  with: both(
    (name: string) => `${name} 상담`,
    (name) => `Session with ${name}`,
  ),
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
  tapToEdit: both('눌러서 수정', 'Tap to edit'),
  wholeChart: both('명식 전체 보기', 'Show the whole chart'),
  actions: both('상담 메뉴', 'Session actions'),
  draftKept: both('임시 저장됨', 'Draft kept'),
  saved: both('상담을 저장했습니다', 'Session saved'),
  keptAsDraft: both('저장하지 못해 임시 저장본으로 남겼습니다', 'It could not be saved, and is kept as a draft'),
  notSaved: both('저장하지 못했습니다. 입력한 글은 화면에 그대로 있습니다.', 'Not saved. Your text is still here.'),
  leaveUnsaved: both('저장하지 않고 나가기', 'Leave without saving'),
  deleteTitle: both('이 상담을 삭제할까요?', 'Delete this session?'),
  deleteDetail: both(
    '모든 기기에서 지워지며 되돌릴 수 없습니다.',
    'It is erased on all your devices. This cannot be undone.',
  ),
  deleted: both('상담을 삭제했습니다', 'Session deleted'),
  conflictCopy: both('충돌 사본', 'Conflict copy'),
  conflictDetail: both(
    '충돌 사본입니다. 두 기기에서 같은 상담을 고쳐, 덮어쓰인 글을 따로 보관했습니다.',
    'This is a conflict copy. Two devices changed one session, and the replaced text was kept here.',
  ),
  chartChanged: both(
    '이 상담 뒤에 명식이 바뀌었습니다. 당시의 명식:',
    'The chart has changed since this session. It was read with:',
  ),
  draftTitle: both('쓰던 상담 기록이 있습니다', 'You have an unfinished note'),
  draftHoldsSync: both(
    '마치거나 버릴 때까지 다른 기기의 변경을 받지 않습니다.',
    'Changes from your other devices wait until it is finished or discarded.',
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
    (count: number) => `재상담 ${count}건`,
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
  saved: both('간명 메모를 저장했습니다', 'Standing note saved'),
  actions: both('간명 메모 메뉴', 'Standing note actions'),
  empty: both('격국, 용신, 가족 사항', 'Structure, useful god, family facts'),
};
