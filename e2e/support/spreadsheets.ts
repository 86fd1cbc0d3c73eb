import { join } from 'node:path';

export const sampleFile = (name) => join(__dirname, '../../packages/intake/test/samples', name);

export const csv = (...lines) => ({
  name: '고객명부.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

export async function openImport(phone) {
  await phone.tab('More');
  await phone.row(/Import a spreadsheet/);
}

/** `file` is a path, or a name with its bytes. */
export async function chooseFile(phone, file, button = 'Choose a file') {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles(file);
}
