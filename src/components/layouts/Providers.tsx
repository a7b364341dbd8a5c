import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { missingSettings, useRuntime } from '@/config/runtime';
import { useStartUp } from '@/hooks/useStartUp';
import { queryClient } from '@/services/cache.service';
import { usePreferences } from '@/stores/preferences';
import { dayTheme, nightTheme } from '@/theme';
import '@/theme/page.css';
import { Icon, type IconName } from '../Icon';
import { Empty } from '../Loaded';
import { FlashOutlet } from './FlashOutlet';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

export function Themed({ children }: { children: ReactNode }) {
  const chosen = usePreferences(({ theme }) => theme);
  const system = useColorScheme();
  const dark = (chosen === 'auto' ? system : chosen) === 'dark';
  const [theme, navigation] = dark ? [nightTheme, DarkTheme] : [dayTheme, DefaultTheme];
  const { background } = theme.colors;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: background }]}>
      <PaperProvider theme={theme} settings={paperSettings}>
        <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background } }}>
          {children}
        </ThemeProvider>
        <StatusBar style={dark ? 'light' : 'dark'} />
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

function Started({ children }: { children: ReactNode }) {
  const ready = useStartUp();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    ready && (
      <QueryClientProvider client={queryClient}>
        {children}
        <FlashOutlet />
      </QueryClientProvider>
    )
  );
}

function NotSetUp({ names }: { names: string }) {
  const { t } = useTranslation();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Empty icon="cog-off-outline" tone="bad" title={t('setup.title')} text={t('setup.missing', { names })} />
  );
}

/** Everything that the app and the console both stand on. */
export function Providers({ children }: { children: ReactNode }) {
  const names = missingSettings(useRuntime()).join(', ');
  return <Themed>{names ? <NotSetUp names={names} /> : <Started>{children}</Started>}</Themed>;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
