// How a chart is being read: the periods set beside it, and the stars that show.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Chart, type Gender, sajuMonthAt } from '@saju/engine';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type PeriodChoice, periodsOf } from '@/lib/chart/periods';
import { type ShownStars, USUAL_STARS } from '@/lib/chart/stars';
import { useNow } from '../shell/clock';

const useYearAhead = create<{ year: number | null }>()(
  persist((): { year: number | null } => ({ year: null }), {
    name: 'coming year',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The year that begins at the next 입춘, and the switch that opens every chart on it. That lapses once it has begun. */
export function useComingYear() {
  const year = sajuMonthAt(useNow()).sajuYear + 1;
  const isOn = useYearAhead((ahead) => ahead.year === year);
  return { year, isOn, turn: (on: boolean) => useYearAhead.setState({ year: on ? year : null }) };
}

/** By client. It is not kept: a chart opens at today, or on the coming year. */
const useChoices = create<Record<string, PeriodChoice | undefined>>(() => ({}));

export function usePeriodChoice(clientId: string): PeriodChoice | undefined {
  const { year, isOn } = useComingYear();
  return useChoices((choices) => choices[clientId]) ?? (isOn ? { year } : undefined);
}

/** Gives the function that undoes every choice made from now on. */
export function borrowPeriods() {
  const before = useChoices.getState();
  return () => useChoices.setState(before, true);
}

/** Without a choice, back to how a chart opens. */
export const choosePeriods = (clientId: string, choice?: PeriodChoice) => useChoices.setState({ [clientId]: choice });

/** There is no luck without a chart and a gender. */
export function usePeriods(clientId: string, chart: Chart | null, gender: Gender | null) {
  const now = useNow();
  const choice = usePeriodChoice(clientId);
  return chart && gender ? periodsOf(chart, gender, now, choice) : undefined;
}

export const useShownStars = create<ShownStars>()(
  persist(() => USUAL_STARS, { name: 'stars', storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
);

/** At launch, so that the first chart does not open on another year or with other stars, and then change. */
export const restoreReading = () => Promise.all([useYearAhead.persist.rehydrate(), useShownStars.persist.rehydrate()]);
