// The part of expo-file-system that the export uses, and expo-print's way of naming its file, on a temporary folder.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

class Entry {
  constructor(base, ...names) {
    this.path = join(base.path ?? fileURLToPath(base), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return existsSync(this.path);
  }
  get parentDirectory() {
    return new Entry({ path: dirname(this.path) });
  }
  get name() {
    return basename(this.path);
  }
  create() {
    mkdirSync(this.path, { recursive: true });
  }
  write(content, { encoding } = {}) {
    writeFileSync(this.path, content, encoding);
  }
  async bytes() {
    // As in Expo Go, whose cache is not the one that these two libraries write to.
    if (Platform.OS === 'android' && /\/(Print|DocumentPicker)\//.test(this.path))
      throw new Error('Missing permission');
    return new Uint8Array(readFileSync(this.path));
  }
  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export { Entry as Directory, Entry as File };
export const Paths = { cache: new Entry({ path: tmpdir() }, `saju-cache-${randomUUID()}`) };

export async function printToFile({ html, base64 }) {
  const file = new Entry(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  mkdirSync(dirname(file.path), { recursive: true });
  writeFileSync(file.path, html);
  return { uri: file.uri, numberOfPages: 1, base64: base64 ? readFileSync(file.path, 'base64') : undefined };
}
