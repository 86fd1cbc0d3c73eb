import type { School } from '@saju/engine';
import type { Client } from '@saju/records';
import { changeClient, changeClients } from '@/db/clients/clients';
import { effectOfSchool } from '@/db/school/school';
import { useDb } from '../shell/practice';

export type { SchoolChange, SchoolEffect } from '@/db/school/school';

/** What a reading lets the practitioner settle. */
export type Settled = Partial<Pick<Client, 'school' | 'termChoice'>>;

export function useSettleChart() {
  const db = useDb();
  return (id: string, fields: Settled) => changeClient(db, id, fields);
}

/** Putting the existing clients on a school: first what it would do, then doing it. */
export function useSchoolForAll() {
  const db = useDb();
  return {
    effectOf: (school: School | null) => effectOfSchool(db, school),
    apply: (ids: string[], school: School | null) => changeClients(db, ids, { school }),
  };
}
