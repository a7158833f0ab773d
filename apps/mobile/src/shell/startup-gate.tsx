import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useRuntime } from '../runtime/runtime-context';
import { FONT_ASSETS } from '../ui/fonts';
import { CrashScreen } from './crash-screen';

/** Keeps the splash screen up until the fonts and the stored account are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => Promise.all([runtime.ensureStarted(), loadAsync(FONT_ASSETS)]),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!isPending) runtime.device.system.hideSplashScreen();
  }, [isPending, runtime]);

  if (isPending) return null;
  return isError ? <CrashScreen retry={refetch} /> : children;
}
