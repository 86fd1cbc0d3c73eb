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

/** Picks the session whose card holds this text. */
export async function pickSession(phone, text) {
  await phone.row(/^Session: /);
  await phone.drawer.getByTestId('session').filter({ hasText: text }).click();
  await expect(phone.button(/^Session: \d/)).toBeVisible();
}

/** Opens the preview of a client, with the first of these sessions on it. */
export async function preview(phone, of, ...sessions) {
  await phone.signIn(of, ...sessions);
  await phone.screen.getByTestId('client').click();
  await phone.tap('Export PDF');
  if (sessions.length > 0) await pickSession(phone, sessions[0].record.topic);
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
  const labels = [];
  window.ReactNativeWebView = { postMessage: (png) => (window.painted = { png, labels }) };
  const { fillText } = CanvasRenderingContext2D.prototype;
  CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
    const { actualBoundingBoxLeft: left, actualBoundingBoxRight: right } = this.measureText(text);
    const { a: scale } = this.getTransform();
    const size = parseFloat(/[\d.]+px/.exec(this.font)) * scale;
    labels.push({ text, size, left: (x - left) * scale, right: (x + right) * scale, y: y * scale });
    fillText.call(this, text, x, y);
  };
}

/** The texts on a downloaded picture, from painting it again under watch and getting the same bytes. */
async function labelsOn(phone, png) {
  const easel = await phone.page.context().newPage();
  await easel.evaluate(watchPainting);
  await easel.setContent(await phone.page.evaluate(() => window.painter));
  const again = await (await easel.waitForFunction(() => window.painted)).jsonValue();
  await easel.close();
  expect(png.equals(Buffer.from(again.png, 'base64')), 'the same PNG').toBe(true);
  return again.labels;
}

async function downloaded(phone, tap) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), tap()]);
  const name = download.suggestedFilename();
  const path = test.info().outputPath(name);
  await download.saveAs(path);
  const png = readFileSync(path);
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  const labels = await labelsOn(phone, png);
  const text = squeezed(labels.map((label) => label.text).join(''));
  return { name, png, width: png.readUInt32BE(16), height: png.readUInt32BE(20), labels, text };
}

/** Every picture, each with the texts that were painted on it. */
export async function exportedPictures(phone) {
  await phone.choose('Picture');
  await expect(phone.screen.getByRole('heading', { name: 'Picture preview' })).toBeVisible();
  await shown(phone).locator('svg').first().waitFor();
  const count = await shown(phone).locator('svg').count();
  if (count === 1) return [await downloaded(phone, () => phone.tap('Share as a picture'))];

  await phone.tap('Share as a picture');
  const pictures = [];
  for (let number = 1; number <= count; number++)
    pictures.push(await downloaded(phone, () => phone.row(`Picture ${number} / ${count}`)));
  await phone.tap('Close');
  return pictures;
}
