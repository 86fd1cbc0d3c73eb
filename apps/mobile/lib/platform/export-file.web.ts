import { FILE_TYPES, type FileType } from './export-types';

const releases: (() => void)[] = [];

/** Lets go of what the page still holds of its exports. What was downloaded is the practitioner's. */
export function clearExports(): void {
  for (const release of releases.splice(0)) release();
}

export const onClearExports = (release: () => void) => void releases.push(release);

/** A browser downloads what a phone would share. */
export async function shareFile(bytes: Uint8Array, name: string, type: FileType): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: FILE_TYPES[type].mimeType }));
  onClearExports(() => URL.revokeObjectURL(href));
  Object.assign(document.createElement('a'), { href, download: `${name}.${type}` }).click();
}
