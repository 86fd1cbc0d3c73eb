import { SORT_PREFS } from '@saju/records';
import { Fragment, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { useSaveProfile } from '@/components/account/use-save-profile';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/lib/tokens';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';

/** The orders of Clients, scrolled so that the chosen one is in view. */
export function SortChips() {
  const t = useWords();
  const { width, scale } = useTheme();
  const chosen = useProfile().sortPref;
  const saveProfile = useSaveProfile();
  const row = useRef<ScrollView>(null);
  const showUpTo = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    row.current?.scrollTo({ x: Math.max(0, layout.x - space.gutter - width), animated: false });

  return (
    <ChipRow ref={row} role="radiogroup" aria-label={t.clients.sortBy}>
      {SORT_PREFS.map((sort) => (
        <Fragment key={sort}>
          <Chip
            label={t.clients.sorts[sort]}
            selected={sort === chosen}
            onPress={() => saveProfile({ sortPref: sort })}
          />
          {/* Marks the chip's end. It is made anew when that moves, since a browser reports no change of place. */}
          {sort === chosen && <View key={`${t.language} ${scale} ${width}`} onLayout={showUpTo} style={styles.end} />}
        </Fragment>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ end: { height: 1, marginLeft: -space.sm } });
