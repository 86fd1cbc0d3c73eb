import { v5 } from 'uuid';

/** The same name within the same UUID gives the same id on every device, so that nothing is made twice. */
export const derivedId = (within: string, name: string): string => v5(name, within);

/** A few characters that tell texts apart. It is cheap, for thousands of notes at a time, and no secret. */
export function digestOf(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  return (hash >>> 0).toString(36);
}
