import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDevice } from './device-context';
import { useForegroundEffect } from './use-foreground-effect';

/** Returns the phone's time, updated when the screen becomes visible and every `intervalMs` while it is. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useDevice();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useForegroundEffect(() => setNowMs(clock.getNowMs()));
  useFocusEffect(
    useCallback(() => {
      setNowMs(clock.getNowMs());
      const timer = setInterval(() => {
        const isAppVisible = focusManager.isFocused();
        if (isAppVisible) setNowMs(clock.getNowMs());
      }, intervalMs);
      return () => clearInterval(timer);
    }, [clock, intervalMs]),
  );

  return nowMs;
}
