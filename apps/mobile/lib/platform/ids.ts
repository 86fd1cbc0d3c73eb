import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** A UUID that begins with the time, so that new records land side by side in every index. */
export const newRecordId = (): string => v7({ random: getRandomValues(new Uint8Array(16)) });
