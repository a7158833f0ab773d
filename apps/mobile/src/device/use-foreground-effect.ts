import { useEffect, useEffectEvent } from 'react';
import { useDevice } from './device-context';

/** Calls `listener` each time the app returns to the foreground, for example from Settings. */
export function useForegroundEffect(listener: () => void): void {
  const { system } = useDevice();
  const handleForeground = useEffectEvent(listener);
  useEffect(() => system.subscribeToForeground(() => handleForeground()), [system]);
}
