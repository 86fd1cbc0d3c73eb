import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { runErrand } from './errand';
import type { OnDroppedFile, PickFile } from './picked-file';

/** Expo Go on Android may not read the picker's copy, so there the user's own file is read, and must never be deleted. */
const IS_COPY = Platform.OS === 'ios';

/** Any kind can be picked: phones give a CSV file half a dozen types, and the reader goes by the content. */
export const pickFile: PickFile = async (checkSize) => {
  const [asset] = (await runErrand(() => getDocumentAsync({ copyToCacheDirectory: IS_COPY }))).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  try {
    checkSize(asset.size ?? 0);
    return { name: asset.name, bytes: await file.bytes() };
  } finally {
    if (IS_COPY) file.delete();
  }
};

/** Only a browser takes a dropped file. */
export const onDroppedFile = null as OnDroppedFile | null;
