import type { School } from '@saju/engine';
import type { Client } from '@saju/records';
import { getClient, saveClient } from '@/db/clients';
import { effectOfSchool } from '@/db/school';
import { useDb } from './practice';

export type { SchoolChange, SchoolEffect } from '@/db/school';

/** What a reading lets the practitioner settle. */
export type Settled = Partial<Pick<Client, 'school' | 'termChoice'>>;

export function useSettleChart() {
  const db = useDb();
  return async (id: string, fields: Settled) => saveClient(db, { ...(await getClient(db, id))!, ...fields });
}

/** Putting the existing clients on a school: first what it would do, then doing it. */
export function useSchoolForAll() {
  const db = useDb();
  const settle = useSettleChart();
  return {
    effectOf: (school: School | null) => effectOfSchool(db, school),
    apply: (ids: string[], school: School | null) => Promise.all(ids.map((id) => settle(id, { school }))),
  };
}
