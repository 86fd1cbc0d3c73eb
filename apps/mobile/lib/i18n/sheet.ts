import { both } from './table';

export const sheet = {
  export: both('PDF 내보내기', 'Export PDF'),
  preview: both('PDF 미리보기', 'PDF preview'),
  title: both('사주 명식', 'Four Pillars chart'),
  session: both('상담', 'Session'),
  afterPillar: both(
    { year: '년', month: '월', day: '일', hour: '시' },
    { year: ' year', month: ' month', day: ' day', hour: ' hour' },
  ),
  noSession: both('상담 넣지 않음', 'No session'),
  privateTopic: both('주제 (비공개)', 'Topic (private)'),
  privateNote: both('상담 메모 (비공개)', 'Note (private)'),
  language: both('문서 언어', 'Language of the sheet'),
  stages: both('12운성', 'Twelve stages'),
  ledger: both('시간 보정 내역', 'Verification ledger'),
  addName: both('문서에 실을 표시 이름 정하기', 'Set the display name for the sheet'),
  share: both('공유', 'Share'),
  print: both('인쇄', 'Print'),
  failed: both(
    'PDF를 만들지 못했습니다. 저장 공간을 확인하고 다시 시도해 주세요.',
    'The PDF could not be made. Check that the device has free storage, and try again.',
  ),
};
