import { z } from 'zod';

/** The longest text of each field, in code points. */
export const TEXT_LIMITS = {
  clientName: 40,
  phone: 30,
  memo: 500,
  topic: 80,
  note: 20_000,
  clientTitle: 80,
  phraseName: 40,
  groupName: 30,
  displayName: 40,
  contactLine: 80,
} as const;

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Text as it is stored: NFC, without NUL (PostgreSQL refuses it) or half a surrogate pair (UTF-8 cannot hold it). */
export function toStoredText(text: string): string {
  return text
    .replace(/\0|[\uD800-\uDBFF][\uDC00-\uDFFF]?|[\uDC00-\uDFFF]/g, (found) =>
      found.length === 2 ? found : found === '\0' ? '' : '\uFFFD',
    )
    .normalize('NFC');
}

export function limitedText(limit: number) {
  return z
    .string()
    .refine((text) => text.length <= limit || countCodePoints(text) <= limit, `is longer than ${limit} characters`)
    .refine((text) => !text.includes('\0'), 'contains a NUL character');
}

/** The size of text in UTF-8, for batches that are limited by bytes. */
export function countUtf8Bytes(text: string): number {
  let bytes = text.length;
  for (let index = 0; index < text.length; index++) {
    const unit = text.charCodeAt(index);
    const isSurrogate = unit >= 0xd800 && unit <= 0xdfff;
    if (unit >= 0x80) bytes += unit < 0x800 || isSurrogate ? 1 : 2;
  }
  return bytes;
}
