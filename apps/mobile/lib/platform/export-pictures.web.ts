import { shareFile } from './export-file.web';
import type { Picture } from './export-pictures';
import { FILE_TYPES } from './export-types';

/** Chromium drops what follows the tenth download of a second. */
const BETWEEN_DOWNLOADS_MS = 150;

export const sharesSeveral = () => true;

/** Downloads them where the browser has no share panel, or refuses it: Chromium's takes ten files at most. */
export async function sharePictures(pictures: Picture[]): Promise<void> {
  const type = FILE_TYPES.png.mimeType;
  const files = pictures.map(({ bytes, name }) => new File([bytes.slice()], `${name}.png`, { type }));
  const isCancel = (error: Error) => error.name === 'AbortError';
  if (navigator.canShare?.({ files }) && (await navigator.share({ files }).then(() => true, isCancel))) return;
  for (const { bytes, name } of pictures) {
    await shareFile(bytes, name, 'png');
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
  }
}
