import { parseDate } from '../time/civil';

export interface Ages {
  /** 만 나이: completed years. A 29 February birthday turns on 1 March in common years. */
  international: number;
  /** 세는나이: one at birth, and one more each 1 January. */
  korean: number;
}

/** Both dates are solar, `YYYY-MM-DD`. A birth after `today` has no age. */
export function ages(solarBirthDate: string, today: string): Ages | null {
  if (parseDate(solarBirthDate) > parseDate(today)) return null;
  const years = Number(today.slice(0, 4)) - Number(solarBirthDate.slice(0, 4));
  const birthdayToCome = today.slice(5) < solarBirthDate.slice(5);
  return { international: birthdayToCome ? years - 1 : years, korean: years + 1 };
}
