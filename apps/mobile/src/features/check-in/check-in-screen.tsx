import { getWindowPhase, type AttendanceSession } from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { sendAnalyticsEvent } from '../../api/analytics';
import { useRuntime, useUserScope } from '../../runtime/runtime-context';
import { saveSetting } from '../../runtime/use-local-setting';
import { QueryItemScreen, QueryScreen } from '../../ui/query-screen';
import { isActiveCheckIn, useCheckInHistory, useSessionCheckIn } from '../attendance/check-in-queries';
import type { LocalCheckIn } from '../attendance/check-in-repository';
import { INTERRUPTED_SESSION_ID } from '../attendance/interrupted-check-in';
import { useCampusTime, useUpcomingSessions } from '../attendance/upcoming-session-queries';
import { CaptureSteps } from './capture-steps';
import { createCheckInFlow } from './check-in-flow';
import { AlreadyCheckedInStep, UnavailableStep, UploadStep } from './result-steps';
import { saveCheckIn, type CheckInEvidence } from './save-check-in';

interface SessionCheckInProps {
  session: AttendanceSession;
  existingCheckIn: LocalCheckIn | null;
}

function SessionCheckIn({ session, existingCheckIn }: SessionCheckInProps): ReactNode {
  const { device, publicApi } = useRuntime();
  const scope = useUserScope();
  const { nowMs, clockOffsetMs } = useCampusTime();
  const submission = useMutation({
    mutationFn: (evidence: CheckInEvidence) => saveCheckIn(device, scope, evidence),
  });
  const [flow] = useState(() =>
    createCheckInFlow({
      device,
      area: session.area,
      onLocationFailure: (reason) => sendAnalyticsEvent(publicApi, { name: 'checkin_rejected', reason }),
      recordCameraState: (isOpen) => saveSetting(scope, INTERRUPTED_SESSION_ID, isOpen ? session.id : null),
    }),
  );
  const state = useStore(flow.store);

  if (submission.isSuccess) return <UploadStep session={session} checkInId={submission.data} />;
  if (session.isCancelled) return <UnavailableStep session={session} reason="cancelled" />;
  if (existingCheckIn && isActiveCheckIn(existingCheckIn) && !submission.isPending) {
    return <AlreadyCheckedInStep session={session} checkIn={existingCheckIn} />;
  }

  // A photo taken inside the window can still be submitted after the window has closed.
  const phase = getWindowPhase(
    session,
    state.step === 'preview' ? state.photo.takenAtMs + clockOffsetMs : nowMs,
  );
  if (phase !== 'open') return <UnavailableStep session={session} reason={phase} />;
  return <CaptureSteps session={session} flow={flow} submission={submission} />;
}

export function CheckInScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessions = useUpcomingSessions();
  const checkIn = useSessionCheckIn(sessionId);
  // Staff may have rejected the stored check-in since the history was last downloaded.
  useCheckInHistory();
  return (
    <QueryItemScreen query={{ ...sessions, data: sessions.data?.items }} id={sessionId}>
      {(session) => (
        <QueryScreen query={checkIn}>
          {(existingCheckIn) => (
            <SessionCheckIn key={session.id} session={session} existingCheckIn={existingCheckIn} />
          )}
        </QueryScreen>
      )}
    </QueryItemScreen>
  );
}
