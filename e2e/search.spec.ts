import { client, session } from './support/records';
import { expect, test } from './support/test';

const minji = client('김민지', '1988-03-14', '09:00', { memo: '소개\n단골', phone: '010-0000-5678' });
const chunhyang = client('성춘향');

const clients = (phone) => phone.screen.getByTestId('client');
const sessions = (phone) => phone.screen.getByTestId('session');

async function search(phone, query) {
  await phone.field('Search').fill('');
  await expect(phone.screen).toContainText('Search by whatever you remember');
  await phone.field('Search').fill(query);
}

test('check 7: a word in a note is found, with a highlighted snippet', async ({ phone }) => {
  await phone.signIn(chunhyang);
  await phone.openClient('성춘향');
  await phone.writeSession('거처', '3월쯤 분당으로 이사를 생각 중.');
  await phone.tap('Back');
  await phone.tab('Search');
  await search(phone, '이사');
  await expect(sessions(phone)).toContainText('분당으로 이사를 생각');
  await expect(sessions(phone).getByTestId('match')).toHaveText('이사');
  await expect(sessions(phone).getByTestId('match')).toHaveCSS('background-color', 'rgb(253, 230, 138)');
});

test('search: a client is found by name, initials, either birth date, tag or the end of the phone', async ({
  phone,
}) => {
  await phone.signIn(minji, chunhyang);
  await phone.tab('Search');
  for (const query of ['민', 'ㄱㅁㅈ', '1988-03-14', '19880314', '880314', '1988년 1월 26일', '단골', '5678']) {
    await search(phone, query);
    await expect(clients(phone), query).toHaveText([/김민지/]);
  }
  await expect(clients(phone)).toContainText('010-0000-5678');
  await clients(phone).click();
  await expect(phone.screen.getByTestId('hero')).toContainText('김민지');
});

test('search: sessions match inside words, in any case or form, with symbols as plain text', async ({ phone }) => {
  await phone.signIn(
    minji,
    session(minji, '견적', '포장이사 비용 50% 할인, MBA 준비'),
    session(minji, '자녀', 'a_b "인용" C:\\폴더', { clientText: '부탁드린 날짜' }),
  );
  await phone.tab('Search');
  const found = {
    견적: ['이사', '이사'.normalize('NFD'), 'mba', '할인 견적', '0%'],
    자녀: ['_b', '"인', ':\\', '부탁'],
  };
  for (const [topic, queries] of Object.entries(found)) {
    for (const query of queries) {
      await search(phone, query);
      await expect(sessions(phone), query).toHaveText([new RegExp(topic)]);
    }
  }
  for (const query of ['%%', '__', '이사 부탁', '할']) {
    await search(phone, query);
    await expect(phone.screen, query).toContainText('Nothing matches');
  }
  await expect(phone.screen).toContainText('Notes are searched from two characters.');
});

test('search: a result opens its session at the match, and is gone once deleted', async ({ phone, page }) => {
  const filler = '그 밖의 이야기를 나눔. '.repeat(400);
  await phone.signIn(minji, session(minji, '긴 상담', `${filler}전세금을 걱정함. ${filler}`));
  await phone.tab('Search');
  await search(phone, '전세금');
  await expect(sessions(phone)).toContainText(/….{15,}전세금.{15,}…/);
  await sessions(phone).click();
  await expect(phone.screen.getByTestId('match')).toBeInViewport();
  await phone.screen.getByTestId('match').click();
  await expect(phone.field('Note')).toBeFocused();
  await page.keyboard.type('!');
  await expect(phone.field('Note')).toHaveValue(`${filler}전세금!을 걱정함. ${filler}`);
  await phone.deleteFrom('Session actions');
  await expect(phone.screen).toContainText('Nothing matches');
});

test('search: results page on, and only the last query typed is shown', async ({ phone, page }) => {
  const notes = Array.from({ length: 100 }, (_, day) =>
    session(minji, `${day}번째`, '이사 이야기', { at: new Date(Date.UTC(2020, 0, day + 1)).toISOString() }),
  );
  const namesakes = Array.from({ length: 9 }, (_, index) => client(`이사랑${index}`));
  await phone.signIn(minji, notes, namesakes, session(minji, '하나뿐', '이사회 참석'));
  await phone.tab('Search');
  await search(phone, '이사');
  await expect(clients(phone)).toHaveCount(4);
  await phone.tap('Show more');
  await expect(clients(phone)).toHaveCount(9);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(phone.screen.getByText('김민지 · 0번째')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await search(phone, '');
  await phone.field('Search').pressSequentially('이사회');
  await expect(sessions(phone)).toHaveText([/하나뿐/]);
  await phone.tap('Clear');
  await expect(phone.field('Search')).toHaveValue('');
});
