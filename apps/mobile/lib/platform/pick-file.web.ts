import { getDocumentAsync } from 'expo-document-picker';
import type { OnDroppedFile, PickFile } from './picked-file';

const readerOf =
  (file: File): PickFile =>
  async (checkSize) => {
    checkSize(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  };

export const pickFile: PickFile = async (checkSize) => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  // The picker's address for the file would keep it in memory.
  URL.revokeObjectURL(asset.uri);
  return readerOf(asset.file)(checkSize);
};

export const onDroppedFile: OnDroppedFile = (handler) => {
  function take(event: DragEvent) {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // The browser would otherwise leave the app, to show the file.
    event.preventDefault();
    const file = event.dataTransfer.files[0];
    if (event.type === 'drop' && file) handler(readerOf(file));
  }
  const listening = new AbortController();
  for (const type of ['dragover', 'drop'] as const) addEventListener(type, take, { signal: listening.signal });
  return () => listening.abort();
};
