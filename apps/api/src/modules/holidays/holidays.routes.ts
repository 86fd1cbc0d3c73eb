import * as presets from '@hyunbinseo/holidays-kr/all';
import { holidaysQuerySchema, type HolidaysResponse } from '@saju/records';
import { parseRequest } from '@saju/records/server';
import { Elysia } from 'elysia';

const HOLIDAYS = Object.values<Record<string, readonly string[]>>({ ...presets })
  .flatMap((year) => Object.entries(year))
  .map(([date, names]) => ({ date, names: [...names] }));

export const holidayRoutes = () =>
  new Elysia().get('/holidays', ({ query }): HolidaysResponse => {
    const { year } = parseRequest(holidaysQuerySchema, query);
    return { holidays: HOLIDAYS.filter(({ date }) => date.startsWith(`${year}-`)) };
  });
