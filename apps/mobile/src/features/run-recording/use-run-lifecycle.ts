import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRunRecorder } from './active-run-queries';

/** Opens an interrupted run at launch, so that the user can resume or finish it. */
export function useRunLifecycle(): void {
  const recorder = useRunRecorder();
  useEffect(() => {
    void recorder.recoverRun().then((isInterrupted) => {
      if (isInterrupted) router.navigate('/run/record');
    });
  }, [recorder]);
}
