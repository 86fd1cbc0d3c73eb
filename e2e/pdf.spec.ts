import { client, session } from './support/records';
import {
  exportedPdf,
  exportedPictures,
  inBothLanguages,
  pickSession,
  preview,
  prose,
  shown,
  squeezed,
  watchExports,
} from './support/sheet';
import { expect, test } from './support/test';

const chunhyang = client('성춘향', '1987-07-15', '10:00', {
  memo: 'TAGMARK',
  standingNote: 'STANDINGMARK',
  phone: '010-0000-7777',
});
const forClient = (of, clientText) => session(of, '첫 상담', '', { clientText });

test.beforeEach(watchExports);

test('check 12: Export PDF gives one A4 page with the name and the four pillars', async ({ phone }) => {
  await preview(phone, chunhyang);
  await phone.goOffline();
  for (const { pages, size, text, name } of await inBothLanguages(phone)) {
    expect(pages).toHaveLength(1);
    expect(size).toEqual([595, 842]);
    expect(text).toMatch(/성춘향.*丁卯.*丁未.*乙丑.*庚辰/);
    expect(name).toMatch(/^성춘향_\d{4}-\d\d-\d\d$/);
  }
});

test('pdf: 500 characters, twelve stages and the ledger fit one page', async ({ phone }) => {
  await preview(phone, chunhyang, forClient(chunhyang, prose(500)));
  await expect(shown(phone)).toContainText('True solar time 08:22');
  await expect(shown(phone)).not.toContainText(/Capping|08:22:05|−32m/);
  await phone.toggle('Twelve stages');
  await phone.toggle('Verification ledger');
  await expect(shown(phone)).toContainText(/Capping.*08:22:05/s);
  for (const { pages } of await inBothLanguages(phone)) expect(pages).toHaveLength(1);
});

test('pdf: 20,000 characters flow on whole, and every page has the name and its number', async ({ phone }) => {
  const lines = Array.from({ length: 400 }, (_, index) => `${index}번 ${prose(52 * (index % 3))}`).join('\n');
  const text = `${lines.slice(0, 19_798)}마침${'\n'.repeat(200)}`;
  await preview(phone, chunhyang, forClient(chunhyang, text));
  const { pages } = await exportedPdf(phone);
  await expect(phone.screen.getByRole('status')).toHaveText(`${pages.length} pages in all`);
  const bodies = pages.map((page, index) => {
    const foot = `성춘향·${index + 1}/${pages.length}`;
    expect(page.slice(-foot.length)).toBe(foot);
    return page.slice(0, -foot.length);
  });
  expect(bodies.join('')).toContain(squeezed(text));
  expect(bodies.at(-1)).toMatch(/.마침$/);
});

test('pdf: markup, quotes and emoji print and paint as typed', async ({ phone }) => {
  const odd = client('<script>"A&B"</script>');
  const note = `</style></script><img src=x onerror="alert(1)"> 'it' &amp; 😀`;
  await preview(phone, odd, session(odd, '<b>주제</b>', '', { clientText: note }));
  await phone.toggle('Topic (private)');
  const { text, name } = await exportedPdf(phone);
  const painted = (await exportedPictures(phone)).map((picture) => picture.text).join('');
  for (const typed of [odd.record.name, '<b>주제</b>', note]) {
    expect(text).toContain(squeezed(typed));
    expect(painted).toContain(squeezed(typed));
  }
  expect(name).toMatch(/^script_A_B_script_[\d-]+$/);
});

const MARKS = /(TOPIC|NOTE|STANDING|TAG|CLIENT|OTHER)MARK|0000-7777/g;
const marked = (fields) => session(chunhyang, 'TOPICMARK', 'NOTEMARK', fields);
const other = () => session(chunhyang, 'OTHERMARK', 'OTHERMARK', { at: '2020-01-01T00:00:00.000Z' });

/** The markers in the PDF, which must be those in the pictures too. */
async function exportedMarks(phone) {
  const { html, name } = await exportedPdf(phone);
  const found = (html + name).match(MARKS) ?? [];
  const pictures = await exportedPictures(phone);
  expect(pictures[0].text).toContain('성춘향');
  expect(pictures.flatMap((picture) => (picture.text + picture.name).match(MARKS) ?? [])).toEqual(found);
  await phone.choose('PDF');
  return found;
}

test('private: a default PDF and picture hold no topic, note, standing note, tag or phone', async ({ phone }) => {
  await phone.signIn(chunhyang, marked(), other());
  await phone.openClient('성춘향');
  await phone.tap('Export PDF');
  expect(await exportedMarks(phone)).toEqual([]);
  await pickSession(phone);
  expect(await exportedMarks(phone)).toEqual([]);
  await expect(phone.screen).not.toContainText(MARKS);
});

test('private: the topic and the note go only on the one export for which they are switched on', async ({ phone }) => {
  test.slow();
  await phone.signIn(chunhyang, marked({ clientText: 'CLIENTMARK' }), other());
  await phone.openSessions('성춘향');
  await phone.screen.getByTestId('session').first().click();
  await phone.tap('Session actions');
  await phone.tap('Export PDF');
  await expect(shown(phone)).toContainText('CLIENTMARK');
  expect(await exportedMarks(phone)).toEqual(['CLIENTMARK']);
  await phone.toggle('Note (private)');
  expect(await exportedMarks(phone)).toEqual(['CLIENTMARK', 'NOTEMARK']);
  await phone.toggle('Topic (private)');
  await phone.toggle('Text for the client');
  expect(await exportedMarks(phone)).toEqual(['TOPICMARK', 'NOTEMARK']);

  await pickSession(phone, 1);
  expect(await exportedMarks(phone)).toEqual([]);
  await phone.toggle('Note (private)');
  await phone.page.reload();
  await expect(shown(phone)).toContainText('CLIENTMARK');
  expect(await exportedMarks(phone)).toEqual(['CLIENTMARK']);
});
