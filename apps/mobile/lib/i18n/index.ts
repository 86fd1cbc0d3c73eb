import { account, signIn, sync } from './account';
import { billing } from './billing';
import { calendar } from './calendar';
import { chart } from './chart';
import { clients } from './clients';
import { common, storage } from './common';
import { compare, groups } from './compare';
import { entry, form } from './form';
import { search, sessions } from './sessions';
import { sheet } from './sheet';
import type { Language } from './table';
import { verify } from './verify';
import { vocabulary } from './vocabulary';

export { type Language, LANGUAGES } from './table';

const TABLE = {
  account,
  billing,
  calendar,
  chart,
  clients,
  common,
  compare,
  entry,
  form,
  groups,
  search,
  sessions,
  sheet,
  signIn,
  storage,
  sync,
  verify,
  vocabulary,
};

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

const WORDS = { ko: pick('ko'), en: pick('en') };

export const wordsIn = (language: Language): Words => WORDS[language];
