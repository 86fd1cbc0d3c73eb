import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './picked-file';

export const pickFile: PickFile = async (checkSize) => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  // The picker's address for the file would keep it in memory.
  URL.revokeObjectURL(asset.uri);
  checkSize(asset.file.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
};
