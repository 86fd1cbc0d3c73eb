import { client, session } from './support/records';
import {
  expectReadable,
  exportedPdf,
  exportedPictures,
  preview,
  prose,
  shown,
  squeezed,
  watchExports,
} from './support/sheet';
import { expect, test } from './support/test';

const chunhyang = client('성춘향');
const forClient = (clientText) => session(chunhyang, '첫 상담', 'NOTEMARK', { clientText });

test.beforeEach(watchExports);

/** How many pixels of a PNG have each of these colours. */
const countColours = async ([base64, colours]) => {
  const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
  const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
  pen.drawImage(image, 0, 0);
  const pixels = new DataView(pen.getImageData(0, 0, image.width, image.height).data.buffer);
  const counts = colours.map(() => 0);
  for (let at = 0; at < pixels.byteLength; at += 4) counts[colours.indexOf(pixels.getUint32(at))]++;
  return counts;
};

test('picture: the chart is one portrait PNG of what was previewed, made offline', async ({ phone }) => {
  await preview(phone, chunhyang);
  await phone.goOffline();
  await phone.choose('한국어');
  const [picture, ...more] = await exportedPictures(phone);
  expect(more).toEqual([]);
  expectReadable(picture);
  expect(picture.name).toMatch(/^성춘향_\d{4}-\d\d-\d\d\.png$/);
  expect(picture.text).toMatch(/성춘향丁卯년丁未월乙丑일庚辰시곤명·토끼띠.*대운.*세운.*성춘향·1\/1$/);
  expect(picture.text).toBe(squeezed(await shown(phone).textContent()));

  // Opaque white paper, and tiles of wood, fire and earth.
  const colours = [0xffffffff, 0x15803dff, 0xc81e1eff, 0xfacc15ff];
  const [paper, ...tiles] = await phone.page.evaluate(countColours, [picture.png.toString('base64'), colours]);
  expect(paper).toBeGreaterThan((picture.width * picture.height) / 2);
  expect(Math.min(...tiles)).toBeGreaterThan(30_000);
});

for (const language of ['English', '한국어']) {
  test(`picture: with everything switched on, it holds what the PDF does, in ${language}`, async ({ phone }) => {
    await preview(phone, chunhyang, forClient(prose(250)));
    for (const name of ['Twelve months', 'Twelve stages', 'Spirit stars', 'Relations', 'Verification ledger'])
      await phone.toggle(name);
    await phone.choose(language);
    const { text } = await exportedPdf(phone);
    const pictures = await exportedPictures(phone);
    pictures.forEach(expectReadable);
    // Lines break and columns wrap differently, so the characters are compared, not their order.
    const characters = (all) =>
      [...all.replace(/성춘향·\d\/\d|Verificationledger|시간보정내역/g, '').replace(/[·‒–]/g, '')].sort().join('');
    expect(characters(pictures.map((picture) => picture.text).join(''))).toBe(characters(text));
  });
}

test('picture: long text goes on whole to further pictures, each with the name and its number', async ({ phone }) => {
  const text = `${prose(1500)}\n\n${'W'.repeat(90)} https://example.com/${'m'.repeat(80)} ${'😀'.repeat(30)} 마침`;
  await preview(phone, chunhyang, forClient(text));
  const pictures = await exportedPictures(phone);
  expect(pictures.length).toBeGreaterThan(3);
  await expect(phone.screen.getByRole('status')).toHaveText(`${pictures.length} pictures in all`);
  const bodies = pictures.map((picture, index) => {
    expectReadable(picture);
    expect(picture.name).toMatch(new RegExp(`_${index + 1}\\.png$`));
    const foot = `성춘향·${index + 1}/${pictures.length}`;
    expect(picture.text.slice(-foot.length)).toBe(foot);
    return picture.text.slice(0, -foot.length);
  });
  expect(bodies.join('')).toContain(squeezed(text));
});

test('picture: the preview turns to what a switch has added', async ({ phone }) => {
  await preview(phone, chunhyang, forClient('봄을 기다리세요.'));
  await phone.choose('Picture');
  await phone.toggle('Note (private)');
  await expect(shown(phone).getByText('NOTEMARK')).toBeInViewport();
  await phone.toggle('Twelve stages');
  await expect(shown(phone).getByText('Capping')).toBeInViewport();
});

test('picture: Copy puts the text for the client on the clipboard, and never the note', async ({ phone, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await preview(phone, chunhyang, forClient('3월과 4월입니다.\n계약 전에 연락 주세요.'));
  await phone.toggle('Note (private)');
  await phone.tap('Copy');
  await expect(phone.page.getByText('The text for the client was copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    '3월과 4월입니다.\n계약 전에 연락 주세요.',
  );
});
