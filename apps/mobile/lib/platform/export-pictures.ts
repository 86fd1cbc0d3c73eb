import { TurboModuleRegistry } from 'react-native';
import { runErrand } from './errand';
import { exportedFile } from './export-file';
import { FILE_TYPES } from './export-types';

/** `name` has no extension, and is safe as a file's name. */
export type Picture = { bytes: Uint8Array; name: string };

/** expo-sharing takes one file. react-native-share takes several, but Expo Go lacks it, and there it throws as it loads. */
export const sharesSeveral = () => Boolean(TurboModuleRegistry.get('RNShare'));

export async function sharePictures(pictures: Picture[]): Promise<void> {
  const urls = pictures.map(({ bytes, name }) => {
    const file = exportedFile(name, 'png');
    file.write(bytes);
    return file.uri;
  });
  const { default: Share } = await import('react-native-share');
  await runErrand(() => Share.open({ urls, type: FILE_TYPES.png.mimeType, failOnCancel: false }));
}
