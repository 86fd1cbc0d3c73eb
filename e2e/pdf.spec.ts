// Each PDF is rendered from the HTML that the app hands to the print dialog, and left in the test's results folder.
import { extractText, getDocumentProxy } from 'unpdf';
import { client, session } from './support/records';
import { expect, test } from './support/test';

const SENTENCE = '3월쯤 분당으로 이사를 생각 중이며, 아이 전학 문제로 배우자와 의견이 다르다고 하셨습니다. ';
const chunhyang = client('성춘향', '1987-07-15', '10:00', {
  memo: 'MEMOMARK',
  standingNote: 'STANDINGMARK',
  phone: '010-0000-7777',
});
const squeezed = (text) => text.replace(/\s/g, '');

test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    window.print = () => (window.top.printed = { html: window.frameElement.srcdoc, name: window.top.document.title });
  }),
);

const shown = (phone) => phone.screen.locator('iframe').contentFrame().locator('body');

async function preview(phone, of, ...sessions) {
  await phone.signIn(of, ...sessions);
  await phone.screen.getByTestId('client').click();
  await phone.tap('Export PDF');
  if (sessions.length === 0) return;
  await phone.tap('Session: No session');
  await phone.drawer.getByTestId('session').filter({ hasText: sessions[0].record.topic }).click();
  await phone.toggle('Topic (private)');
  await phone.toggle('Note (private)');
  await expect(shown(phone)).toContainText(sessions[0].record.topic);
}

async function exported(phone, button = 'Share') {
  await phone.page.evaluate(() => delete window.printed);
  await phone.tap(button);
  const { html, name } = await (await phone.page.waitForFunction(() => window.printed)).jsonValue();
  expect(html).toBe(await phone.screen.locator('iframe').getAttribute('srcdoc'));

  const printer = await phone.page.context().newPage();
  await printer.setContent(html);
  const path = test.info().outputPath(`${/lang="(\w+)"/.exec(html)[1]}.pdf`);
  const pdf = await getDocumentProxy(new Uint8Array(await printer.pdf({ path, preferCSSPageSize: true })));
  await printer.close();
  const { text: pages } = await extractText(pdf);
  return {
    html,
    name,
    pages,
    text: squeezed(pages.join('')),
    size: (await pdf.getPage(1)).view.slice(2).map(Math.round),
  };
}

/** The sheet in English, then in Korean. */
async function inBothLanguages(phone) {
  const english = await exported(phone);
  await phone.choose('한국어');
  await expect(shown(phone)).toContainText('사주 명식');
  return [english, await exported(phone, 'Print')];
}

test('check 12: Export PDF gives one A4 page with the name and the four pillars', async ({ phone }) => {
  await preview(phone, chunhyang);
  await phone.goOffline();
  const sheets = await inBothLanguages(phone);
  for (const { pages, size, text, name } of sheets) {
    expect(pages).toHaveLength(1);
    expect(size).toEqual([595, 842]);
    expect(text).toMatch(/성춘향.*丁卯.*丁未.*乙丑.*庚辰/);
    expect(name).toMatch(/^성춘향_\d{4}-\d\d-\d\d$/);
  }
  expect(sheets[1].text).toMatch(/음력1987-06-20·진태양시08:22\(−98분\)/);
});

test('pdf: 500 characters, twelve stages, the ledger and a new display name fit one page', async ({ phone }) => {
  await preview(phone, chunhyang, session(chunhyang, '이사 시기', SENTENCE.repeat(10).slice(0, 500)));
  await expect(shown(phone)).not.toContainText('Capping');
  await phone.toggle('Twelve stages');
  await phone.toggle('Verification ledger');
  await phone.tap('Set the display name for the sheet');
  await phone.field('Display name').fill('광한루 명리 상담소');
  await phone.tap('Save');
  await expect(shown(phone)).toContainText(/Capping.*08:22:05.*광한루 명리 상담소/s);
  for (const { pages } of await inBothLanguages(phone)) expect(pages).toHaveLength(1);
});

for (const [name, of, expected] of [
  ['an unknown time', client('심청', '1998-09-09', null), /timeunknown.*unknown/],
  ['a named hour', client('배비장', '1954-12-25', null, { namedHour: 2 }), /寅hour.*namedhour,notcorrected/],
  ['an uncertain month', client('장화', '2024-02-04', null), /monthpillaruncertain.*乙丑癸卯.*丙寅甲辰/],
  [
    'a 40-character name',
    client('김수한무거북이와두루미'.repeat(4).slice(0, 40)),
    /(김수한무거북이와두루미){3}김수한무거북이/,
  ],
]) {
  test(`pdf: ${name} with 500 characters is one page`, async ({ phone }) => {
    await preview(phone, of, session(of, '첫 상담', SENTENCE.repeat(10).slice(0, 500)));
    const [english, korean] = await inBothLanguages(phone);
    expect(english.text).toMatch(expected);
    expect([english.pages.length, korean.pages.length]).toEqual([1, 1]);
  });
}

test('pdf: 20,000 characters flow on whole, with their line breaks and no blank last page', async ({ phone }) => {
  const lines = Array.from({ length: 400 }, (_, index) => `${index}번 ${SENTENCE.repeat(index % 3)}`).join('\n');
  const note = `${lines.slice(0, 19_798)}마침${'\n'.repeat(200)}`;
  await preview(phone, chunhyang, session(chunhyang, '긴 상담', note));
  const { pages, text } = await exported(phone);
  expect(text).toContain(squeezed(note));
  expect(pages[0]).toMatch(/\n0번\n1번 /);
  expect(pages.at(-1)).toContain('마침');
});

test('pdf: text that just fills a page never leaves the footer alone on the next', async ({ phone }) => {
  await preview(phone, chunhyang, session(chunhyang, '경계', 'LINES'));
  const { html } = await exported(phone);
  const printer = await phone.page.context().newPage();
  for (let count = 14; count <= 22; count++) {
    await printer.setContent(html.replace('LINES', `${'줄\n'.repeat(count)}마침`));
    const { text } = await extractText(new Uint8Array(await printer.pdf({ preferCSSPageSize: true })));
    expect(text.at(-1), `${count} lines`).toContain('마침');
  }
});

test('pdf: markup, quotes and emoji print as typed', async ({ phone }) => {
  const odd = client('<script>"A&B"</script>');
  const note = `</style><img src=x onerror="alert(1)"> 'it' &amp; 😀`;
  await preview(phone, odd, session(odd, '<b>주제</b>', note));
  const { text, name } = await exported(phone);
  for (const typed of [odd.record.name, '<b>주제</b>', note]) expect(text).toContain(squeezed(typed));
  expect(name).toMatch(/^script_A_B_script_[\d-]+$/);
});

test('private: only what was chosen is in the file', async ({ phone }) => {
  await phone.signIn(
    chunhyang,
    session(chunhyang, 'TOPICMARK', 'NOTEMARK', { clientText: 'CLIENTMARK' }),
    session(chunhyang, 'OTHERMARK', 'OTHERMARK', { at: '2020-01-01T00:00:00.000Z' }),
  );
  const marks = async () => {
    const { html } = await exported(phone);
    return html.match(/(TOPIC|STANDING|NOTE|CLIENT|OTHER|MEMO)MARK|0000-7777/g) ?? [];
  };
  await phone.openClient('성춘향');
  await phone.tap('Export PDF');
  expect(await marks()).toEqual([]);
  await phone.tap('Back');

  await phone.screen.getByTestId('session').click();
  await phone.tap('Session actions');
  await phone.tap('Export PDF');
  await expect(shown(phone)).toContainText('CLIENTMARK');
  expect(await marks()).toEqual(['CLIENTMARK']);
  await phone.toggle('Note (private)');
  expect(await marks()).toEqual(['CLIENTMARK', 'NOTEMARK']);
  await phone.toggle('Text for the client');
  expect(await marks()).toEqual(['NOTEMARK']);
});
