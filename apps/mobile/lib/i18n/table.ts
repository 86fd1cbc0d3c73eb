export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One entry of the table. Both languages must have the same shape: text, a list, or a function of the same values. */
export function both<Entry>(ko: Entry, en: NoInfer<Entry>): Record<Language, Entry> {
  return { ko, en };
}

export const withCommas = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count: number, noun: string) => `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;
