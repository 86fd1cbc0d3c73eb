// A sample practice, and a walk past every screen of it in either language.
import { wordsIn } from '../../apps/mobile/lib/i18n';
import { client, daysFromNow, group, session } from './records';

function samplePractice() {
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

/** Calls `visit` with the name of each screen while it is in view. */
export async function tour(phone, language, visit) {
  const t = wordsIn(language);
  const back = () => phone.tap(t.common.back);
  const seen = async (name, locator) => {
    await locator.first().waitFor();
    await phone.page.waitForFunction(() => document.getAnimations().length === 0);
    await visit(name);
  };
  const scrolledTo = async (name, locator) => {
    await locator.evaluate((element) => element.scrollIntoView());
    await visit(name);
  };
  const inScreen = (testId) => phone.screen.getByTestId(testId);

  await phone.open();
  await seen('sign-in', phone.field(t.signIn.email));
  await phone.signIn(samplePractice());
  await seen('clients', phone.screen.getByText(t.sessions.followUpsDue(2)));
  await phone.row(t.sessions.followUpsDue(2));
  await seen('follow-ups', inScreen('session'));
  await back();

  await phone.tap(t.form.add);
  await phone.field(t.form.name).fill('방자');
  await phone.choose(t.chart.genders.M);
  await phone.field(t.form.date).fill('870715');
  await phone.field(t.form.time).fill('1000');
  await seen('add-chart', inScreen('pillar-hour'));
  await phone.row(`${t.form.place}:`);
  await seen('places', phone.drawer.getByRole('radio'));
  await phone.tap(t.common.close);
  await back();
  await seen('discard', phone.button(t.form.discard));
  await phone.tap(t.form.discard);

  await phone.openClient('성춘향');
  await seen('client', inScreen('session'));
  await inScreen('cycles').getByRole('button', { name: t.chart.current }).click();
  await scrolledTo('luck', inScreen('cycles'));
  await phone.toggle(t.verify.mode);
  await scrolledTo('verification', phone.screen.getByRole('switch'));
  await phone.toggle(t.verify.mode);
  await phone.tab(t.sessions.title);
  await seen('history', inScreen('session'));
  await inScreen('session').first().click();
  await seen('session', phone.field(t.sessions.note));
  await phone.tap(t.sessions.actions);
  await phone.tap(t.sheet.export);
  await seen('pdf', phone.page.frameLocator('iframe').getByText('계약 전에'));
  await back();
  await back();
  await back();
  await phone.openClient('심청');
  await seen('uncertain', inScreen('chart'));
  await back();

  await phone.tab(t.search.title);
  await phone.field(t.search.title).fill('이사');
  await seen('search', inScreen('match'));
  await phone.tab(t.calendar.title);
  await seen('calendar', inScreen('holiday').or(inScreen('session')));
  await phone.tab(t.account.more);
  await seen('more', phone.screen.getByText(t.sync.upToDate));
  await phone.row(t.billing.title);
  await seen('paywall', phone.screen.getByRole('radio'));
  await back();
  await phone.tap(t.groups.title);
  await phone.row('춘향이네');
  await seen('group', phone.button(t.groups.addMember));
  await back();
  await back();
  await phone.tap(t.compare.compatibility);
  for (const name of ['성춘향', '심청']) {
    await phone.tap(t.clients.choose);
    await phone.field(t.search.title).fill(name);
    await phone.drawer.getByTestId('client').filter({ hasText: name }).click();
  }
  await seen('compatibility', inScreen('day-stems'));
}
