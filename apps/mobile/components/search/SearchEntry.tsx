import { router } from 'expo-router';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { startNewSearch } from '@/store/search/search-start';

function openSearch() {
  startNewSearch();
  if (router.canDismiss()) router.dismissTo('/search');
  else router.navigate('/search');
}

/** Looks like a search field, and opens Search with an empty one. */
export function SearchEntry() {
  const t = useWords();
  const styles = useStyles();
  const { narrow, large, desk } = useTheme();
  return (
    <Touchable aria-label={t.search.entry} onPress={openSearch} style={styles.entry}>
      <Icon name="search-outline" size={18} tone="muted" />
      {(desk || (!narrow && !large)) && (
        <Text tone="muted" numberOfLines={1}>
          {t.search.entry}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));
