import { useEffect, useState } from 'react';
import { useDevice } from '../../device/device-context';
import type { LocationAccess } from '../../device/location-service';
import { useForegroundEffect } from '../../device/use-foreground-effect';

interface LocationAccessState {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  /** Resolves to true if access is granted. */
  requestAccess: () => Promise<boolean>;
}

/** Requests location access on mount, and reads it again when the user returns from Settings. */
export function useLocationAccess(): LocationAccessState {
  const { location } = useDevice();
  const [access, setAccess] = useState<LocationAccess | null>(null);

  useEffect(() => void location.requestAccess().then(setAccess), [location]);
  useForegroundEffect(() => void location.getAccess().then(setAccess));

  return {
    access,
    async requestAccess() {
      const currentAccess = await location.requestAccess();
      setAccess(currentAccess);
      return currentAccess === 'granted';
    },
  };
}
