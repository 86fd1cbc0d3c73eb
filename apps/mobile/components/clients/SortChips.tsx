import { SORT_PREFS } from '@saju/records';
import { ScrollView, StyleSheet } from 'react-native';
import { useSaveProfile } from '@/components/account/use-save-profile';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useProfile } from '@/store/practice';

export function SortChips() {
  const t = useWords();
  const chosen = useProfile().sortPref;
  const saveProfile = useSaveProfile();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t.clients.sortBy}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {SORT_PREFS.map((sort) => (
        <Chip
          key={sort}
          label={t.clients.sorts[sort]}
          selected={sort === chosen}
          onPress={() => saveProfile({ sortPref: sort })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
