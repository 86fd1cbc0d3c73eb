import type { Storage } from './connection';
import { expoFiles } from './expo-files';

export const storage: Storage = { ...expoFiles, hasFts5: false };
