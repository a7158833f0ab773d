import { useEffect, useState } from 'react';
import { useDevice } from './device-context';
import { useForegroundEffect } from './use-foreground-effect';

/** Returns the phone's time, updated every `intervalMs` and on return to the foreground. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useDevice();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useForegroundEffect(() => setNowMs(clock.getNowMs()));
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return nowMs;
}
