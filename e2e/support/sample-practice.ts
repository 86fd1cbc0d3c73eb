import { client, daysFromNow, group, session } from './records';

/** What every tour signs in to. */
export function samplePractice() {
  const chunhyang = client('성춘향', '1987-07-15', '10:00');
  const gildong = client('홍길동', '1962-11-03', '06:20', { gender: 'M', calendarInput: 'lunar' });
  const mongnyong = client('이몽룡', '1990-05-05', '12:00', { gender: 'M' });
  const cheong = client('심청', '1996-02-04', null, { memo: '소개\n전화 상담', phone: '010-0000-1234' });
  const clients = [
    chunhyang,
    gildong,
    mongnyong,
    cheong,
    client('배비장', '1954-12-25', null, { gender: 'M', namedHour: 2 }),
    client('장화', '1975-03-21', '23:40'),
  ];
  const sessions = [
    session(
      chunhyang,
      '이사 시기',
      '3월쯤 분당으로 이사를 생각 중. 아이 전학 문제로 배우자와 의견이 다름.\n\n계약 전에 한 번 더 상담하기로 함.',
      {
        at: new Date().toISOString(),
        followUp: daysFromNow(0),
        clientText: '오늘 함께 살펴본 내용입니다.\n계약 전에 한 번 더 뵙겠습니다.',
      },
    ),
    session(chunhyang, '이직', '회사를 옮긴 뒤 출퇴근이 길어져 이사도 고민 중이라고 함.'),
    session(gildong, '사업', '동업을 정리하고 사무실 이사 날짜를 두 가지로 좁힘.', {
      at: '2026-02-20T02:00:00.000Z',
      followUp: daysFromNow(2),
    }),
  ];
  return [...clients, ...sessions, ...group('춘향이네', [chunhyang, mongnyong, cheong, gildong])];
}
