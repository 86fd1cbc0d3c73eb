// Exporting a chart sheet. Each file is made from what the app hands over, and left in the test's results folder.
import { readFileSync } from 'node:fs';
import { extractText, getDocumentProxy } from 'unpdf';
import { expect, test } from './test';

const SENTENCE = '3월쯤 분당으로 이사를 생각 중이며, 아이 전학 문제로 배우자와 의견이 다르다고 하셨습니다. ';
export const prose = (length) => SENTENCE.repeat(Math.ceil(length / SENTENCE.length)).slice(0, length);
export const squeezed = (text) => text.replace(/\s/g, '');

/** Keeps what goes to the print dialog, and the document that last painted a picture. */
export const watchExports = ({ context }) =>
  context.addInitScript(() => {
    window.print = () => (window.top.printed = { html: window.frameElement.srcdoc, name: window.top.document.title });
    window.addEventListener('message', () => (window.painter = document.querySelector('iframe[aria-hidden]')?.srcdoc));
  });

export const shown = (phone) => phone.screen.locator('iframe[title]').contentFrame().locator('body');

/** Picks one of the client's sessions, of which 0 is the latest. */
export async function pickSession(phone, index = 0) {
  await phone.row(/^Session: /);
  await phone.drawer.getByTestId('session').nth(index).click();
  await expect(phone.button(/^Session: \d/)).toBeVisible();
}

/** Opens the preview of a client, with the latest of these sessions on it. */
export async function preview(phone, of, ...sessions) {
  await phone.signIn(of, ...sessions);
  await phone.screen.getByTestId('client').click();
  await phone.tap('Export PDF');
  if (sessions.length > 0) await pickSession(phone);
}

export async function exportedPdf(phone, button = 'Share') {
  await phone.page.evaluate(() => delete window.printed);
  await phone.tap(button);
  const { html, name } = await (await phone.page.waitForFunction(() => window.printed)).jsonValue();
  expect(html).toBe(await phone.screen.locator('iframe').getAttribute('srcdoc'));

  const printer = await phone.page.context().newPage();
  await printer.setContent(html);
  const path = test.info().outputPath(`${/lang="(\w+)"/.exec(html)[1]}.pdf`);
  const pdf = await getDocumentProxy(new Uint8Array(await printer.pdf({ path, preferCSSPageSize: true })));
  await printer.close();
  const pages = (await extractText(pdf)).text.map(squeezed);
  return { html, name, pages, text: pages.join(''), size: (await pdf.getPage(1)).view.slice(2).map(Math.round) };
}

/** The PDF in English, then in Korean. */
export async function inBothLanguages(phone) {
  const english = await exportedPdf(phone);
  await phone.choose('한국어');
  await expect(shown(phone)).toContainText('사주 명식');
  return [english, await exportedPdf(phone, 'Print')];
}

/** Stands in for a phone's web view, and notes each text that is painted, in the picture's pixels. */
function watchPainting() {
  const [pictures, labels] = [[], []];
  window.ReactNativeWebView = { postMessage: () => (window.painted = pictures) };
  const { fillText } = CanvasRenderingContext2D.prototype;
  CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
    const { actualBoundingBoxLeft: left, actualBoundingBoxRight: right } = this.measureText(text);
    const { a: scale } = this.getTransform();
    const size = parseFloat(/[\d.]+px/.exec(this.font)) * scale;
    labels.push({ text, size, left: (x - left) * scale, right: (x + right) * scale, y: y * scale });
    fillText.call(this, text, x, y);
  };
  const { toDataURL } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toDataURL = function (type) {
    const url = toDataURL.call(this, type);
    pictures.push({ png: url.split(',')[1], labels: labels.splice(0) });
    return url;
  };
}

/** The pictures that were last painted, painted again under watch. */
async function repainted(phone) {
  const easel = await phone.page.context().newPage();
  await easel.evaluate(watchPainting);
  await easel.setContent(await phone.page.evaluate(() => window.painter));
  const pictures = await (await easel.waitForFunction(() => window.painted)).jsonValue();
  await easel.close();
  return pictures;
}

/** Every picture that one tap downloads, each with the texts that were painted on it. */
export async function exportedPictures(phone) {
  await phone.choose('Picture');
  await expect(phone.screen.getByRole('heading', { name: 'Picture preview' })).toBeVisible();
  await shown(phone).locator('svg').first().waitFor();
  const count = await shown(phone).locator('svg').count();
  const downloads = [];
  const all = phone.page.waitForEvent('download', {
    predicate: (one) => downloads.push(one) === count,
    timeout: 60_000,
  });
  await phone.tap(count === 1 ? 'Share as a picture' : `Share all ${count}`);
  await all;
  const again = await repainted(phone);
  return Promise.all(
    downloads.map(async (download, index) => {
      const name = download.suggestedFilename();
      const path = test.info().outputPath(name);
      await download.saveAs(path);
      const png = readFileSync(path);
      const { labels } = again[index];
      expect(png.toString('latin1', 1, 4)).toBe('PNG');
      expect(png.equals(Buffer.from(again[index].png, 'base64')), 'the same PNG').toBe(true);
      const text = squeezed(labels.map((label) => label.text).join(''));
      return { name, png, width: png.readUInt32BE(16), height: png.readUInt32BE(20), labels, text };
    }),
  );
}

/** Portrait, no taller than a phone's screen, with nothing cut off, and no text under 11 points on a phone 360 wide. */
export function expectReadable({ width, height, labels }) {
  expect(width).toBe(1080);
  expect(height).toBeGreaterThan(width);
  expect(height / width).toBeLessThanOrEqual(19.5 / 9);
  expect(labels.filter(({ size, left, right, y }) => size < 33 || left < 0 || right > width || y > height)).toEqual([]);
}
