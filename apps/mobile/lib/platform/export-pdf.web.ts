import { clearExports, onClearExports } from './export-file.web';
import type { Sheet } from './paper';

/** Prints the sheet from a frame of its own. The dialog also saves it as a PDF, named after the page's title. */
export async function printPdf({ html, fileName }: Sheet): Promise<void> {
  clearExports();
  const sheet = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    sandbox: 'allow-same-origin allow-modals',
  });
  sheet.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  onClearExports(() => sheet.remove());
  await new Promise((loaded) => document.body.appendChild(sheet).addEventListener('load', loaded));
  await sheet.contentDocument?.fonts.ready;

  const { title } = document;
  sheet.contentWindow?.addEventListener('afterprint', () => (document.title = title));
  document.title = fileName;
  sheet.contentWindow?.print();
}

export const sharePdf = printPdf;
