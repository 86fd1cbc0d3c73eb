import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFile } from './picked-file';

/** Any kind can be picked: phones give a CSV file half a dozen types, and the reader goes by the content. */
export const pickFile: PickFile = async (checkSize) => {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  try {
    checkSize(asset.size ?? 0);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
};
