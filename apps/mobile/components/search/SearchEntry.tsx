import { router } from 'expo-router';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { startNewSearch } from '@/store/search-start';

function openSearch() {
  startNewSearch();
  router.navigate('/search');
}

/** Looks like a search field, and opens Search with an empty one. */
export function SearchEntry() {
  const t = useWords();
  const styles = useStyles();
  return (
    <Touchable onPress={openSearch} style={styles.entry}>
      <Icon name="search-outline" size={18} tone="muted" />
      <Text dense tone="muted" numberOfLines={1}>
        {t.search.entry}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));
