// The year that a session is read for, and the year that the charts beside it show.
import { sajuMonthAt, yearMonths } from '@saju/engine';
import { useLayoutEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { type MonthLine, readingParts } from '@/lib/chart/reading-text';
import { type SessionFormValues, yearOfForm, yearReadFor } from '@/lib/forms/session-form';
import { borrowPeriods, choosePeriods, usePeriodChoice } from '../chart/reading';
import { useNow } from '../shell/clock';

const hasMonths = (text: string) => readingParts(text).some(({ kind }) => kind === 'month');

/** Months' pillars repeat every five years. */
const yearOfMonth = ({ monthIndex, pillar }: MonthLine, near: number) =>
  [0, 1, -1, 2, -2]
    .map((step) => near + step)
    .find((year) => yearMonths(year, 0)[monthIndex]?.pillar.stem === pillar.stem);

interface Options {
  clientId: string;
  form: UseFormReturn<SessionFormValues>;
  /** The session has no year of its own yet, and takes the chart's. */
  yearIsOpen: boolean;
  /** The client whose chart is shown. */
  pinnedId: string;
}

/**
 * A reading under way follows the chart between its own year and the next, until its months are written. Any other
 * year is only being looked at, until `adopt` is called.
 */
export function useSessionYear({ clientId, form, yearIsOpen, pinnedId }: Options) {
  const { control, getValues, setValue } = form;
  const year = useWatch({ control, compute: yearOfForm });
  const choice = usePeriodChoice(pinnedId);
  const chosen = choice?.year;
  const thisYear = sajuMonthAt(useNow()).sajuYear;
  const shown = chosen ?? thisYear;

  useLayoutEffect(() => {
    const giveBack = borrowPeriods();
    const own = yearOfForm(getValues());
    const isLaterYear = !getValues('readForYear') && own > sajuMonthAt(Date.now()).sajuYear;
    if (!yearIsOpen || isLaterYear) choosePeriods(clientId, { year: own });
    return giveBack;
  }, [clientId, yearIsOpen, getValues]);

  useLayoutEffect(() => {
    if (!yearIsOpen || chosen === undefined) return;
    const { at, note, clientText } = getValues();
    const ahead = chosen - yearReadFor({ at, readForYear: null });
    if ((ahead === 0 || ahead === 1) && !hasMonths(`${note}\n${clientText}`)) setValue('readForYear', String(chosen));
  }, [chosen, yearIsOpen, getValues, setValue]);

  return {
    year,
    /** The chart's year, if that is another. */
    other: shown === year ? undefined : shown,
    adopt: (adopted: number) => setValue('readForYear', String(adopted)),
    /** Sets a month of the text beside the chart or, given none, the session's year alone. */
    show: (month?: MonthLine) =>
      choosePeriods(pinnedId, { year: (month && yearOfMonth(month, year)) ?? year, month: month?.monthIndex }),
    /** Another client's chart opens on the same year and month. */
    carryTo: (otherId: string) => choosePeriods(otherId, { year: shown, month: choice?.month }),
  };
}

export type SessionYear = ReturnType<typeof useSessionYear>;
