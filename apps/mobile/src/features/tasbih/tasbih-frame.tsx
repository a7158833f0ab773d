import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useDevice } from '../../device/device-context';
import { Screen } from '../../ui/screen';
import { DeepThemeProvider } from '../../ui/theme';
import { ReadingSettingsButton } from '../dhikr/reading-settings-button';

/** The deep green screen of the tasbih, which stays awake while it is focused. */
export function TasbihFrame(props: ComponentProps<typeof Screen>): ReactNode {
  const { system } = useDevice();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? system.keepScreenAwake() : undefined), [isFocused, system]);
  return (
    <DeepThemeProvider hue="worship">
      {isFocused && <StatusBar style="light" />}
      <Screen isScrollable={false} actions={<ReadingSettingsButton />} {...props} />
    </DeepThemeProvider>
  );
}
