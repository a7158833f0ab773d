import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { createQueryClient } from '../api/create-query-client';
import { DeviceContext } from '../device/device-context';
import { LanguageProvider } from '../i18n/language-provider';
import type { AppRuntime } from '../runtime/app-runtime';
import { RuntimeContext } from '../runtime/runtime-context';
import { ThemeProvider } from '../ui/theme';
import { StartupGate } from './startup-gate';

export function AppProviders({ runtime, children }: PropsWithChildren<{ runtime: AppRuntime }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const systemTheme = useColorScheme();
  const { theme } = useStore(runtime.preferences.store);
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';

  return (
    <RuntimeContext value={runtime}>
      <DeviceContext value={runtime.device}>
        <QueryClientProvider client={queryClient}>
          <LanguageProvider>
            <ThemeProvider accent="attendance" isDark={isDark}>
              {/* Screens apply only the top and bottom insets, so the status bar must not move to a side. */}
              <StatusBar style={isDark ? 'light' : 'dark'} verticalBarBehaviorIOS="disabled" />
              <KeyboardProvider>
                <StartupGate>{children}</StartupGate>
              </KeyboardProvider>
            </ThemeProvider>
          </LanguageProvider>
        </QueryClientProvider>
      </DeviceContext>
    </RuntimeContext>
  );
}
