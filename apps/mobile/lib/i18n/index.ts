import * as TABLE from './sections';
import type { Language } from './table';

export { type Language, LANGUAGES } from './table';

type Table = typeof TABLE;
type InOneLanguage<Section> = { [Key in keyof Section]: Section[Key] extends { ko: infer Entry } ? Entry : never };

/** Every word of the app in one language. */
export type Words = { [Name in keyof Table]: InOneLanguage<Table[Name]> } & { language: Language };

const sectionIn = (language: Language, name: keyof Table) =>
  Object.fromEntries(Object.entries(TABLE[name]).map(([key, entry]) => [key, entry[language]]));

function pick(language: Language): Words {
  const words = { language } as Words;
  for (const name of Object.keys(TABLE) as (keyof Table)[]) {
    let section: object | undefined;
    Object.defineProperty(words, name, { enumerable: true, get: () => (section ??= sectionIn(language, name)) });
  }
  return words;
}

const picked: Partial<Record<Language, Words>> = {};

export const wordsIn = (language: Language): Words => (picked[language] ??= pick(language));
