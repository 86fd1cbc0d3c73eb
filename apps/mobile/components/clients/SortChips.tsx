import { SORT_PREFS } from '@saju/records';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useSaveProfile } from '@/components/account/use-save-profile';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/lib/tokens';
import { useProfile } from '@/store/practice';
import { useWords } from '@/store/preferences';

export function SortChips() {
  const t = useWords();
  const { width } = useTheme();
  const chosen = useProfile().sortPref;
  const saveProfile = useSaveProfile();
  const row = useRef<ScrollView>(null);
  const widths = useRef<Record<string, number>>({});

  // From widths, since a browser reports a chip's change of size but not of place.
  function showChosen() {
    const upToChosen = SORT_PREFS.slice(0, SORT_PREFS.indexOf(chosen) + 1);
    const overhang = upToChosen.reduce((end, sort) => end + space.sm + (widths.current[sort] ?? 0), -space.sm - width);
    row.current?.scrollTo({ x: Math.max(0, overhang), animated: false });
  }
  useEffect(showChosen, [chosen, width]);

  return (
    <ChipRow ref={row} role="radiogroup" aria-label={t.clients.sortBy}>
      {SORT_PREFS.map((sort) => (
        <Chip
          key={sort}
          label={t.clients.sorts[sort]}
          selected={sort === chosen}
          onPress={() => saveProfile({ sortPref: sort })}
          onLayout={({ nativeEvent: { layout } }) => {
            widths.current[sort] = layout.width;
            showChosen();
          }}
        />
      ))}
    </ChipRow>
  );
}
