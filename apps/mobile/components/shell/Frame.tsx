import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from '@/components/ui/theme';
import { matchHost } from '@/lib/platform/host';
import { useFollowSystemLanguage, usePreferences, useWords } from '@/store/preferences';
import { queryClient } from '@/store/data/queries';

function Page({ children }: { children: ReactNode }) {
  const t = useWords();
  const { scheme, colors } = useTheme();
  const chosen = usePreferences((preferences) => preferences.scheme);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  useEffect(() => matchHost(t, chosen), [t, chosen]);
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

/** What every screen stands in: the theme and the query cache. */
export function Frame({ children }: { children: ReactNode }) {
  useFollowSystemLanguage();
  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <Page>{children}</Page>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
