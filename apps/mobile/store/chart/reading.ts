// How a chart is being read: the periods set beside it, and the stars that show.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Chart, Gender } from '@saju/engine';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type PeriodChoice, periodsOf } from '@/lib/chart/periods';
import { type ShownStars, USUAL_STARS } from '@/lib/chart/stars';
import { useNow } from '../shell/clock';

/** By client. It is not kept: a chart opens at today. */
const useChoices = create<Record<string, PeriodChoice | undefined>>(() => ({}));

export const usePeriodChoice = (clientId: string) => useChoices((choices) => choices[clientId]);

/** Without a choice, back to today. */
export const choosePeriods = (clientId: string, choice?: PeriodChoice) => useChoices.setState({ [clientId]: choice });

/** There is no luck without a chart and a gender. */
export function usePeriods(clientId: string, chart: Chart | null, gender: Gender | null) {
  const now = useNow();
  const choice = usePeriodChoice(clientId);
  return chart && gender ? periodsOf(chart, gender, now, choice) : undefined;
}

export const useShownStars = create<ShownStars>()(
  persist(() => USUAL_STARS, { name: 'stars', storage: createJSONStorage(() => AsyncStorage) }),
);
