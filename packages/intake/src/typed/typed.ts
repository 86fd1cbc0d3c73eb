/** What a parser makes of typed text: a value, or the reason why there is none. */
export type Parsed<Value, Problem> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

/** No date or time is this long, so longer text is refused before any pattern runs on it. */
export const LONGEST_TYPED_VALUE = 60;

/** Full-width characters as plain ones, lower case, single spaces, nothing invisible. */
export function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** In Hangul and then in Hanja. */
export const STEMS = '갑을병정무기경신임계甲乙丙丁戊己庚辛壬癸';
export const BRANCHES = '자축인묘진사오미신유술해子丑寅卯辰巳午未申酉戌亥';
