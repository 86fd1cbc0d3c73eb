import { client, session } from './support/records';
import { exportedPdf, inBothLanguages, preview, prose, shown, watchExports } from './support/sheet';
import { expect, test } from './support/test';

const chunhyang = client('성춘향');
const forClient = (of, clientText, fields) => session(of, '첫 상담', '', { clientText, ...fields });

test.beforeEach(watchExports);
// Before 입춘, so the saju year is still 2026.
test.beforeEach(({ context }) => context.clock.setSystemTime('2027-01-06T03:00:00Z'));

/** The texts that each ring encloses. */
const ringed = (phone) =>
  shown(phone).evaluate((body) =>
    [...body.querySelectorAll('rect[stroke="#0A2FB8"]')].map((ring) => {
      const { left, right, top, bottom } = ring.getBoundingClientRect();
      const inside = ({ x, y, width, height }) =>
        x + width / 2 > left && x + width / 2 < right && y + height / 2 > top && y + height / 2 < bottom;
      const texts = [...body.querySelectorAll('text')].filter((text) => inside(text.getBoundingClientRect()));
      return texts.map((text) => text.textContent.replace(/\s/g, ' ')).join(' ');
    }),
  );

test('year sheet: it rings the year chosen on the chart, and the preview changes it', async ({ phone }) => {
  await phone.signIn(chunhyang);
  await phone.openClient('성춘향');
  await phone.tap('Next year');
  await phone.tap('Export PDF');
  await expect(shown(phone)).toContainText('Four Pillars chart · 2027 丁未');
  expect(await ringed(phone)).toEqual(['38 2025 辛 亥 sin hae', '2027 age 40 丁 未 jeong mi']);

  for (let step = 0; step < 3; step++) await phone.tap('Previous year');
  await expect(shown(phone)).toContainText('Four Pillars chart · 2024 甲辰');
  expect(await ringed(phone)).toEqual(['28 2015 庚 戌 gyeong sul', '2024 age 37 甲 辰 gap jin']);
});

test('year sheet: twelve months with their terms and dates, for the client’s eyes', async ({ phone }) => {
  await preview(phone, chunhyang, forClient(chunhyang, prose(250)));
  await phone.tap('Next year');
  await phone.toggle('Twelve months');
  for (const [field, text] of [
    ['Display name', '광한루 명리 상담소'],
    ['Contact line', '010-1234-5678'],
  ]) {
    await phone.row(new RegExp(`^${field}`));
    await phone.field(field).fill(text);
    await phone.tap('Save');
    await expect(shown(phone)).toContainText(text);
  }
  const [english, korean] = await inBothLanguages(phone);
  expect([english.pages.length, korean.pages.length]).toEqual([1, 1]);
  await expect(phone.screen.getByRole('status')).toBeHidden();
  expect(english.text).toMatch(/Female·Rabbit.*Truesolartime08:22.*Monthlypillars,2027/);
  expect(korean.text).toMatch(/곤명·토끼띠.*음력1987-06-20·진태양시08:22.*2027년월운/);
  expect(korean.text).toContain(
    '1월12월11월10월9월8월7월6월5월4월3월2월소한대설입동한로백로입추소서망종입하청명경칩입춘',
  );
  expect(korean.text).toContain(
    [
      '2028/1/6 12/7 11/8 10/8 9/8 8/8 7/7 6/6 5/6 4/5 3/6 2/4'.replace(/ /g, ''),
      '癸壬辛庚己戊丁丙乙甲癸壬',
      '丑子亥戌酉申未午巳辰卯寅',
    ].join(''),
  );
  expect(korean.text).toMatch(/광한루명리상담소·010-1234-5678성춘향·1\/1$/);
  expect(korean.text).not.toMatch(/계산방식|균시차/);
});

test('year sheet: stars and relations start off, and layout choices outlive a restart', async ({ phone }) => {
  await preview(phone, chunhyang);
  await phone.choose('한국어');
  await expect(shown(phone)).toContainText('사주 명식');
  await expect(shown(phone)).not.toContainText(/월운|현침|삼재|丑未/);
  for (const name of ['Twelve months', 'Spirit stars', 'Relations']) await phone.toggle(name);
  const everything = /현침.*날삼재.*2026년 월운.*丑未충/s;
  await expect(shown(phone)).toContainText(everything);

  await phone.killAndRelaunch();
  await phone.openClient('성춘향');
  await phone.tap('Export PDF');
  await expect(shown(phone)).toContainText(everything);
});

test('year sheet: another school is named, and gives the pillars', async ({ phone }) => {
  const school = { correction: 'clock', ratHour: 'sameDay', startingAge: 'exact' };
  await preview(phone, client('이몽룡', '2000-01-01', '23:40', { gender: 'M', school }));
  const [english, korean] = await inBothLanguages(phone);
  expect(english.text).toContain('School:Nocorrection·Dayturnsatmidnight');
  expect(korean.text).toMatch(/戊午일甲子시건명.*계산방식:보정없음·야자시/);
});

test('year sheet: the settled side of a term is printed, and is still marked uncertain', async ({ phone }) => {
  const termChoice = { side: 'after', solarBirthDate: '2024-02-04' };
  await preview(phone, client('장화', '2024-02-04', null, { termChoice }));
  const { text } = await exportedPdf(phone);
  expect(text).toMatch(/장화甲辰year丙寅month.*Dragon.*monthpillaruncertain·Thissheettakesthechartaftertheterm/);
  expect(text).toContain('Beforetheterm:癸卯year乙丑month');
});

test('year sheet: a session read with other pillars says so in the preview and on the sheet', async ({ phone }) => {
  const pillarsAsRead = client('성춘향', '1987-07-15', '12:00').record.pillars;
  await preview(phone, chunhyang, forClient(chunhyang, '봄을 기다리세요.', { pillarsAsRead }));
  await expect(phone.screen).toContainText(/read with other pillars.*辛巳\shour/);
  const [english, korean] = await inBothLanguages(phone);
  expect(english.text).toMatch(/readwithotherpillars.*辛巳hour봄을기다리세요/);
  expect(korean.text).toContain('다른명식으로보았습니다:丁卯년丁未월乙丑일辛巳시봄을기다리세요');
});
