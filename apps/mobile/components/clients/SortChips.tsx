import { SORT_PREFS } from '@saju/records';
import { useEffect, useRef, useState } from 'react';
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
  const [widths, setWidths] = useState<Record<string, number>>({});

  // From widths, since a browser reports a chip's change of size but not of place.
  const upToChosen = SORT_PREFS.slice(0, SORT_PREFS.indexOf(chosen) + 1);
  const overhang = upToChosen.reduce((end, sort) => end + space.sm + (widths[sort] ?? 0), -space.sm - width);
  useEffect(() => void row.current?.scrollTo({ x: Math.max(0, overhang), animated: false }), [overhang]);

  return (
    <ChipRow ref={row} role="radiogroup" aria-label={t.clients.sortBy}>
      {SORT_PREFS.map((sort) => (
        <Chip
          key={sort}
          label={t.clients.sorts[sort]}
          selected={sort === chosen}
          onPress={() => saveProfile({ sortPref: sort })}
          onLayout={({ nativeEvent: { layout } }) => setWidths((known) => ({ ...known, [sort]: layout.width }))}
        />
      ))}
    </ChipRow>
  );
}
