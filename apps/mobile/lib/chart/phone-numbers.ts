const GAP = '[\\s.-]{0,3}';

// Korean shapes come first, since they know where a number ends even if another follows after a space.
const NUMBER = new RegExp(
  `(${[
    `\\+82${GAP}(?:\\(0\\)|0)?${GAP}\\d{1,2}${GAP}\\d{3,4}${GAP}\\d{4}(?!\\d)`,
    '\\+\\d(?:[\\s().-]{0,2}\\d){6,14}',
    `\\(?0\\d{1,3}\\)?${GAP}\\d{3,4}${GAP}\\d{4}(?!\\d)`,
    `\\(?\\d{2,4}\\)?${GAP}\\d{3,4}${GAP}\\d{4}(?!\\d)`,
    '\\d{3,4}[\\s.-]\\d{4}(?!\\d)',
    '\\d{7,15}',
  ].join('|')})`,
);

export interface PhonePart {
  text: string;
  /** What to dial, if this part is a number and not a remark. */
  dial?: string;
}

/** The numbers and remarks of a phone field, in their order: "010-1234-5678 (딸) / 02-123-4567". */
export function phoneParts(phone: string): PhonePart[] {
  return phone
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .split(NUMBER)
    .map((text, index): PhonePart =>
      index % 2
        ? { text, dial: text.replace(/^\+82\D*0/, '+82').replace(/[^\d+]/g, '') }
        : { text: text.replace(/^[\s,;/·]+|[\s,;/·]+$/g, '') },
    )
    .filter(({ text }) => text !== '');
}
