import * as TABLE from './sections';
import type { Language } from './table';

export { type Language, LANGUAGES } from './table';

type Table = typeof TABLE;
type InOneLanguage<Section> = { [Key in keyof Section]: Section[Key] extends { ko: infer Entry } ? Entry : never };

/** Every word of the app in one language. */
export type Words = { [Name in keyof Table]: InOneLanguage<Table[Name]> } & { language: Language };

function pick(language: Language): Words {
  const sections = Object.entries(TABLE).map(([name, section]) => [
    name,
    Object.fromEntries(Object.entries(section).map(([key, entry]) => [key, entry[language]])),
  ]);
  return { ...Object.fromEntries(sections), language };
}

const picked: Partial<Record<Language, Words>> = {};

export const wordsIn = (language: Language): Words => (picked[language] ??= pick(language));
