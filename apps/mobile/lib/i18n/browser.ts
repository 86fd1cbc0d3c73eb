import { both } from './table';

export const browser = {
  newRelease: both('새 버전이 준비되었습니다.', 'A new version is ready.'),
  update: both('업데이트', 'Update'),
  otherTab: both('다른 탭에서 열려 있습니다', 'The app is open in another tab'),
  otherTabDetail: both(
    '기록은 한 번에 한 탭에서만 열립니다. 그 탭에서 쓰던 상담은 임시 저장본으로 남습니다.',
    'Your records open in one tab at a time. A session being written there is kept as a draft.',
  ),
  useHere: both('여기서 사용', 'Use here'),
  noAnswer: both(
    '다른 탭이 응답하지 않습니다. 그 탭에서 입력하던 내용을 저장하고 탭을 닫아 주세요.',
    'The other tab has not let go. Save what you were entering there, and close it.',
  ),
  mayBeCleared: both('보내지 않은 변경은 브라우저가 지울 수 있습니다.', 'This browser may clear unsent changes.'),
};
