import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/runtime-context';
import { useTheme } from '../ui/theme';
import { ToastHost } from '../ui/toast';

export function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const { user, scope } = useStore(useRuntime().accounts.store);
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationThemeProvider
      value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={scope !== null} redirectTo="sign-in">
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={user === null} redirectTo="(app)">
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </NavigationThemeProvider>
  );
}
