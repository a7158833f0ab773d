import { MINUTE_MS, SECOND_MS } from '@campus/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from '../../device/device-context';

/** Returns the start of the current minute. Prayer times are whole minutes, so screens need no render in between. */
export function useCurrentMinuteMs(): number {
  const { clock, system } = useDevice();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, SECOND_MS);
      const unsubscribe = system.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [system],
  );
  return useSyncExternalStore(subscribeToClock, () => Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS);
}
