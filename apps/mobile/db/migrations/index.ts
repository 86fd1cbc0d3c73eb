import type { Sql } from '../connection/connection';
import { FIRST } from './first';
import { addEarlierTexts } from './second-earlier-texts';
import { addImports } from './second-imports';
import { addListKeys } from './second-lists';
import { addRecordFields } from './second-records';
import { addStamps } from './second-stamps';
import { addDraftVersions } from './third-drafts';
import { addLunarCheck } from './third-lunar-check';
import { addImportMemory } from './third-imports';
import { addReadingFields } from './third-records';
import { addSessionIndexes } from './third-session-indexes';

/** Migration n takes `user_version` from n - 1 to n, through its steps. A released one is never edited: add the next. */
export const MIGRATIONS: ((sql: Sql) => Promise<void>)[][] = [
  [(sql) => sql.exec(FIRST)],
  [addRecordFields, addStamps, addListKeys, addEarlierTexts, addImports],
  [addLunarCheck, addReadingFields, addDraftVersions, addSessionIndexes, addImportMemory],
];
