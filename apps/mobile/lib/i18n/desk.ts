import { both } from './table';

export const desk = {
  months: both('월운', 'Months'),
  shortcuts: both('단축키', 'Keyboard shortcuts'),
  find: both('고객 찾기', 'Find a client'),
  step: both('목록에서 고르고 열기', 'Move in a list, and open'),
  add: both('명식 추가', 'Add a chart'),
  main: both('새 상담 시작, 또는 저장하고 닫기', 'Start a session, or save and close'),
  save: both('저장', 'Save'),
  close: both('닫기, 또는 뒤로', 'Close, or go back'),
  drop: both('파일을 이 창에 끌어다 놓아도 됩니다.', 'You can also drop the file on this window.'),
};
