import { both } from './table';

/** The preview, and its choices. */
export const sheet = {
  export: both('PDF 내보내기', 'Export PDF'),
  previews: both({ pdf: 'PDF 미리보기', picture: '사진 미리보기' }, { pdf: 'PDF preview', picture: 'Picture preview' }),
  format: both('형식', 'Format'),
  formats: both({ pdf: 'PDF', picture: '사진' }, { pdf: 'PDF', picture: 'Picture' }),
  several: both(
    { pdf: (count: number) => `모두 ${count}쪽입니다`, picture: (count: number) => `사진 ${count}장으로 나뉩니다` },
    { pdf: (count) => `${count} pages in all`, picture: (count) => `${count} pictures in all` },
  ),
  session: both('상담', 'Session'),
  sessionAt: both(
    (time: string) => `${time} 상담`,
    (time) => `${time} session`,
  ),
  noSession: both('상담 넣지 않음', 'No session'),
  privateTopic: both('주제 (비공개)', 'Topic (private)'),
  privateNote: both('상담 메모 (비공개)', 'Note (private)'),
  noText: both('고객에게 드릴 글 없음', 'No text for the client'),
  search: both('제목과 드릴 글에서 찾기', 'Search titles and texts for the client'),
  title: both('고객용 제목', 'Title for the client'),
  titleHint: both('맨 위에 실리고, 이 상담에 저장됩니다.', 'It heads the sheet, and is kept with this session.'),
  chartOf: both(
    (name: string) => `${name} 님의 명식`,
    (name) => `Chart of ${name}`,
  ),
  copy: both('복사', 'Copy'),
  copied: both('고객에게 드릴 글을 복사했습니다', 'The text for the client was copied'),
  notCopied: both('복사하지 못했습니다. 다시 시도해 주세요.', 'It could not be copied. Try again.'),
  year: both('기준 연도', 'Year'),
  yearSteps: both({ back: '이전 해', on: '다음 해' }, { back: 'Previous year', on: 'Next year' }),
  switches: both(
    { months: '월운 열두 달', stages: '12운성', stars: '신살', relations: '합충형파해', ledger: '시간 보정 내역' },
    {
      months: 'Twelve months',
      stages: 'Twelve stages',
      stars: 'Spirit stars',
      relations: 'Relations',
      ledger: 'Verification ledger',
    },
  ),
  language: both('문서 언어', 'Language of the sheet'),
  share: both('공유', 'Share'),
  print: both('인쇄', 'Print'),
  sharePicture: both('사진으로 공유', 'Share as a picture'),
  shareAll: both(
    (count: number) => `${count}장 공유`,
    (count) => `Share all ${count}`,
  ),
  singly: both('한 장씩', 'One by one'),
  oneByOne: both('한 장씩 차례로 눌러 보내세요.', 'Tap each in turn to send it.'),
  nthPicture: both(
    (number: number, count: number) => `사진 ${number} / ${count}`,
    (number, count) => `Picture ${number} / ${count}`,
  ),
  lastOpened: both('방금 연 사진', 'Opened last'),
  needsUpdate: both(
    '이 버전은 이 출생지의 시간대를 모릅니다. 내보내려면 앱을 업데이트하세요.',
    "This version does not know this birthplace's time zone. Update the app to export the chart.",
  ),
  failed: both(
    {
      pdf: 'PDF를 만들지 못했습니다. 저장 공간을 확인하고 다시 시도해 주세요.',
      picture: '사진을 만들지 못했습니다. 저장 공간을 확인하고 다시 시도해 주세요.',
    },
    {
      pdf: 'The PDF could not be made. Check that the device has free storage, and try again.',
      picture: 'The picture could not be made. Check that the device has free storage, and try again.',
    },
  ),
};

/** What only the client reads. */
export const onSheet = {
  title: both('사주 명식', 'Four Pillars chart'),
  year: both(
    (year: number, pillar: string) => `${year} ${pillar}년`,
    (year, pillar) => `${year} ${pillar}`,
  ),
  afterPillar: both(
    { year: '년', month: '월', day: '일', hour: '시' },
    { year: '\u00a0year', month: '\u00a0month', day: '\u00a0day', hour: '\u00a0hour' },
  ),
  school: both(
    (name: string) => `계산 방식: ${name}`,
    (name) => `School: ${name}`,
  ),
  together: both('함께 본 명식', 'Charts read together'),
  monthsCaption: both('날짜는 절입일', 'Each from its date'),
  sideTaken: both(
    (side: string) => `${side}의 명식으로 실었습니다.`,
    (side) => `This sheet takes the chart ${side.toLowerCase()}.`,
  ),
  texts: both({ clientText: '드리는 글', note: '상담 메모' }, { clientText: 'For you', note: 'Session note' }),
  otherPillars: both(
    (pillars: string) => `이 상담은 지금과 다른 명식으로 보았습니다: ${pillars}`,
    (pillars) => `This session was read with other pillars than the chart has now: ${pillars}`,
  ),
};
