import { SANS, wrap } from '../apps/mobile/sheet/measure';
import { client, session } from './support/records';
import {
  expectReadable,
  exportedPdf,
  exportedPictures,
  pickSession,
  preview,
  prose,
  shown,
  squeezed,
  watchExports,
} from './support/sheet';
import { expect, test } from './support/test';

const PRIVATE = { memo: 'TAGMARK', standingNote: 'STANDINGMARK\n2020년 3월 EVENTMARK', phone: '010-0000-7777' };
const MARKS = /MARK|0000-7777/;
const chunhyang = client('성춘향', '1987-07-15', '10:00', PRIVATE);
const visit = (fields, of = chunhyang) => session(of, 'TOPICMARK', 'NOTEMARK', { readForYear: 2027, ...fields });

test.beforeEach(watchExports);
// Before 입춘, so the saju year is still 2026.
test.beforeEach(({ context }) => context.clock.setSystemTime('2027-01-06T03:00:00Z'));

const ENGLISH = 'We looked at the move to Bundang and the new school, and agreed to speak again before you sign. ';
const english = (length) => ENGLISH.repeat(9).slice(0, length);
const MONTHS =
  '壬寅 (2/4~3/5)|癸卯 (3/6~4/4)|甲辰 (4/5~5/5)|乙巳 (5/6~6/5)|丙午 (6/6~7/6)|丁未 (7/7~8/7)|戊申 (8/8~9/7)|己酉 (9/8~10/7)|庚戌 (10/8~11/7)|辛亥 (11/8~12/6)|壬子 (12/7~1/5)|癸丑 (1/6~2/3)';
const READINGS = {
  한국어: {
    words: prose,
    headings: ['총운', '월별', '맺음말'],
    months: '2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월 1월',
    title: '2027 丁未년 신년 상담',
  },
  English: {
    words: english,
    headings: ['Overview', 'By month', 'In closing'],
    months: 'Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec Jan',
    title: 'New Year reading, 2027',
  },
};

for (const [language, { words, headings, months, title }] of Object.entries(READINGS)) {
  test(`reading: 2,000 characters with headings and months, as a PDF and as pictures, in ${language}`, async ({
    phone,
    context,
  }) => {
    // April is left empty.
    const written = MONTHS.split('|').map((month, index) => {
      const [, pillar, dates] = /(..) \((.*)\)/.exec(month);
      return { label: months.split(' ')[index], pillar, dates, text: index === 2 ? '' : words(30 + 55 * (index % 4)) };
    });
    const lines = written.map(({ label, pillar, dates, text }) => `${label} ${pillar} (${dates}): ${text}`);
    const clientText = [
      `[${headings[0]}]`,
      words(350),
      '',
      `[${headings[1]}]`,
      ...lines,
      '',
      `[${headings[2]}]`,
      words(200),
    ].join('\n');
    expect(clientText.length).toBeGreaterThan(2000);
    await preview(phone, chunhyang, visit({ clientText, clientTitle: title }));
    await phone.toggle('Twelve months');
    await phone.choose(language);

    const printed = written.map(({ label, pillar, dates, text }) => text && pillar + label + dates + text);
    const whole = squeezed([headings[0], words(350), headings[1], ...printed, headings[2], words(200)].join(''));
    const pdf = await exportedPdf(phone);
    const pictures = await exportedPictures(phone);
    pictures.forEach(expectReadable);
    for (const pages of [pdf.pages, pictures.map(({ text }) => text)]) {
      const all = pages.map((page) => page.replace(/성춘향·\d+\/\d+$/, '')).join('');
      expect(all.slice(-whole.length)).toBe(whole);
      expect(all.startsWith(squeezed(title))).toBe(true);
      expect(all).not.toMatch(MARKS);
    }

    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await phone.tap('Copy');
    await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(clientText);
  });
}

test('reading: the picker shows and finds nothing private, and a session brings its year and keeps its title', async ({
  phone,
}) => {
  await phone.signIn(
    chunhyang,
    visit({ clientText: '봄을 기다리세요.' }),
    visit({ at: '2024-03-01T03:00:00.000Z', readForYear: null }),
  );
  await phone.openClient('성춘향');
  await phone.tap('Export PDF');
  await expect(shown(phone)).toContainText('Four Pillars chart · 2026 丙午');
  await pickSession(phone, 1);
  await expect(shown(phone)).toContainText('Four Pillars chart · 2024 甲辰');

  await phone.row(/^Session: /);
  const cards = phone.drawer.getByTestId('session');
  await expect(cards).toHaveText([/2026-09-12.*봄을 기다리세요/, /2024-03-01.*No text for the client/]);
  await expect(phone.drawer).not.toContainText(MARKS);
  const search = phone.drawer.getByLabel('Search titles and texts for the client');
  for (const [query, count] of [
    ['TOPICMARK', 0],
    ['기다리', 1],
    ['NOTEMARK', 0],
    ['봄', 1],
  ]) {
    await search.fill(query);
    await expect(cards).toHaveCount(count);
  }
  await cards.click();
  await expect(shown(phone)).toContainText('Four Pillars chart · 2027 丁未');

  await phone.row(/^Title for the client/);
  await expect(phone.field('Title for the client')).toHaveValue('2027 丁未 ');
  await phone.type('Title for the client', '새해 상담');
  await phone.tap('Close');
  await expect(phone.button('Discard')).toBeVisible();
  await phone.tap('Save');
  await expect(shown(phone)).toContainText('새해 상담');

  await phone.killAndRelaunch();
  await phone.openClient('성춘향');
  await phone.tap('Export PDF');
  await phone.row(/^Session: /);
  await phone.drawer.getByTestId('session').filter({ hasText: '새해 상담' }).click();
  await expect(shown(phone)).toContainText(/새해 상담.*봄을 기다리세요/s);
});

test('reading: two taps put every picture into one share, and a refused share downloads them', async ({
  phone,
  context,
}) => {
  await context.addInitScript(() => {
    window.shares = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (window.refusal) throw new DOMException('', window.refusal);
      window.shares.push(files.map(({ name, type }) => `${name} ${type}`));
    };
  });
  const reading = visit({ clientText: `[총운]\n${prose(100)}` });
  await phone.signIn(chunhyang, reading);
  await phone.open(`/sheet/${chunhyang.record.id}?session=${reading.record.id}`);
  await phone.choose('Picture');
  await phone.tap('Share all 3');
  await expect
    .poll(() => phone.page.evaluate(() => window.shares))
    .toEqual([[1, 2, 3].map((number) => `성춘향_2027-01-06_${number}.png image/png`)]);

  await phone.page.evaluate(() => (window.refusal = 'NotAllowedError'));
  expect(await exportedPictures(phone)).toHaveLength(3);
  await phone.tap('One by one');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.row('Picture 2 / 3')]);
  expect(download.suggestedFilename()).toBe('성춘향_2027-01-06_2.png');
});

test('reading: no line of random text is wider in the browser than the room that it was broken for', async ({
  page,
}) => {
  const span = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => String.fromCodePoint(from + at));
  const alphabets = [
    ...[
      [0x21, 0x7e],
      [0xa1, 0x17f],
      [0x391, 0x45f],
      [0x2010, 0x2027],
      [0x2100, 0x22d7],
      [0x2460, 0x27bf],
    ],
    ...[
      [0x3000, 0x33ff],
      [0x4e00, 0x4eff],
      [0xac00, 0xd7a3],
      [0xf900, 0xf9ff],
      [0xff01, 0xff5e],
      [0x1f600, 0x1f64f],
    ],
  ].map(([from, to]) => span(from, to));
  let seed = 27;
  const below = (count) => (seed = (seed * 48271) % 2147483647) % count;
  const pick = (from) => from[below(from.length)];
  // Runs of one character too, in which an error adds up.
  const word = (letters) => Array.from({ length: 1 + below(6) }, () => pick(letters).repeat(below(4) ? 1 : 9)).join('');
  const texts = [
    '올해는！！！！！！！！ 조심하세요！！！！ 보증은 안 됩니다',
    '① 이사 ② 계약 ③ 건강 ④ 시험 ⑤ 여행 ⑥ 보증 ⑦ 재물',
    ...alphabets[0].map((one) => one.repeat(90)),
    ...Array.from({ length: 1000 }, () => {
      const mixed = [pick(alphabets), pick(alphabets)];
      return Array.from({ length: 12 }, () => word(pick(mixed))).join(' ');
    }),
  ];
  const ROOM = 328;
  await page.setContent('<html lang="ko">');
  for (const bold of [false, true]) {
    const lines = texts.flatMap((text) => wrap(text, { size: 16, bold }, ROOM));
    const widths = await page.evaluate(
      ([font, lines]) => {
        const pen = Object.assign(document.createElement('canvas').getContext('2d'), { font });
        return lines.map((line) => pen.measureText(line).width);
      },
      [`${bold ? 700 : 400} 16px ${SANS}`, lines],
    );
    expect(lines.filter((_, index) => widths[index] > ROOM + 1)).toEqual([]);
  }
});

test('together: the others’ charts are off at each export, and the visit is on no sheet of theirs', async ({
  phone,
}) => {
  const mongryong = client('이몽룡', '1990-05-15', '14:30', { gender: 'M', ...PRIVATE });
  const child = client('이아름', '2024-02-04', null, PRIVATE);
  const family = visit({ clientText: '가족 이야기', aboutClientIds: [mongryong.record.id, child.record.id] });
  await phone.signIn(chunhyang, mongryong, child, family);
  await phone.openClient('성춘향');
  await phone.tap('Export PDF');
  await pickSession(phone);
  await expect(shown(phone)).toContainText('가족 이야기');
  await expect(shown(phone)).not.toContainText(/이몽룡|이아름/);

  await phone.toggle('Chart of 이몽룡');
  await phone.choose('한국어');
  const couple = await exportedPdf(phone);
  // 丁卯 丁未 乙丑 庚辰 beside 庚午 辛巳 庚辰 癸未, each from the hour.
  expect(couple.text).toMatch(/함께본명식.*庚乙丁丁辰丑未卯성춘향.*癸庚辛庚未辰巳午이몽룡/);
  // The PDF's reader gives a sans 乙 as the radical that shares its glyph.
  expect(couple.text.normalize('NFKC')).toMatch(
    /乙庚합성춘향일간乙\P{L}+이몽룡일간庚.*丑未충·형성춘향일지丑\P{L}+이몽룡시지未/u,
  );
  expect(couple.text).not.toContain('이아름');
  await phone.toggle('Chart of 이아름');
  const everyone = [(await exportedPdf(phone)).text, (await exportedPictures(phone)).map(({ text }) => text).join('')];
  for (const text of everyone) {
    expect(text).toMatch(/이아름.*월주불확실.*이몽룡·이아름.*가족이야기/);
    expect(text).not.toMatch(MARKS);
  }

  await phone.tap('Back');
  await phone.tap('Export PDF');
  await pickSession(phone);
  await expect(phone.screen.getByRole('switch', { name: 'Chart of 이몽룡' })).not.toBeChecked();
  await expect(shown(phone)).not.toContainText(/이몽룡|이아름/);

  await phone.open(`/sheet/${mongryong.record.id}?session=${family.record.id}`);
  await phone.row('Session: No session');
  await expect(phone.drawer).toContainText('No sessions yet');
  await expect(shown(phone)).toContainText('이몽룡');
  await expect(shown(phone)).not.toContainText(/가족 이야기|성춘향/);
});

test('reading: from 720 wide the switches stand beside the preview, and keep their state', async ({ phone, page }) => {
  await preview(phone, chunhyang, visit({ clientText: '봄을 기다리세요.' }));
  await phone.toggle('Note (private)');
  const note = phone.screen.getByRole('switch', { name: 'Note (private)' });
  const isBeside = async () => {
    const [sheet, toggle] = [await phone.screen.locator('iframe').boundingBox(), await note.boundingBox()];
    return sheet.x + sheet.width <= toggle.x;
  };
  expect(await isBeside()).toBe(false);
  for (const width of [720, 1280]) {
    await page.setViewportSize({ width, height: 800 });
    await expect.poll(isBeside).toBe(true);
  }
  await expect.poll(async () => (await phone.screen.locator('iframe').boundingBox()).width).toBeGreaterThan(794);
  await expect(note).toBeChecked();
});
