import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from '@/components/ui/theme';
import { matchHost } from '@/lib/platform/host';
import { COLUMN_WIDTH } from '@/lib/tokens';
import { useFollowSystemLanguage, usePreferences, useWords } from '@/store/preferences';
import { queryClient } from '@/store/data/queries';

function Column({ children }: { children: ReactNode }) {
  const t = useWords();
  const { scheme, colors } = useTheme();
  const chosen = usePreferences((preferences) => preferences.scheme);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  useEffect(() => matchHost(t, chosen), [t, chosen]);
  return (
    <View style={[styles.window, { backgroundColor: colors.page }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** What every screen stands in: the theme, the query cache, and a centred column on wide screens. */
export function Frame({ children }: { children: ReactNode }) {
  useFollowSystemLanguage();
  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <Column>{children}</Column>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
