const BIRTH = /(?:(?<!\d)|(?<=(?<!\d)(?:19|20)))\d\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])/.source;
const WIDE_DIGIT = /[０-９]/g;

/** The birth date, and the digit that gives the century and gender. The rest may be masked, cut short or left off. */
export const RESIDENT_NUMBER = new RegExp(
  `(${BIRTH})(?: ?[-‐-―−－] ?(?=[1-8](?:\\d{5,6}|(?![\\d시]|[:.]\\d)))|[\\s./_]{0,3}(?=[1-8][\\d*]{6}(?!\\d)))([1-8])([\\d*●x]{0,6})`,
  'g',
);

/** Masks the last six digits of each resident number. The length is kept, so offsets into the text still hold. */
export function maskResidentNumbers(text: string): string {
  const narrow = text.replace(WIDE_DIGIT, (digit) => digit.normalize('NFKC'));
  const units = text.split('');
  for (const { index, 0: whole, 3: rest = '' } of narrow.matchAll(RESIDENT_NUMBER)) {
    units.fill('*', index + whole.length - rest.length, index + whole.length);
  }
  return units.join('');
}
