import type { AttendanceSession } from '@campus/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useForegroundEffect } from '../../device/use-foreground-effect';
import { Button } from '../../ui/button';
import { LocationRestrictionMessage } from '../../ui/location-restriction-message';
import type { CheckInFlow } from './check-in-flow';
import { LocatingMessage, LocationFailureMessage } from './location-steps';
import { CameraFailureStep, InsideAreaMessage, PreviewStep } from './photo-steps';
import type { CheckInEvidence } from './save-check-in';
import { StepFrame } from './step-frame';

interface CaptureStepsProps {
  session: AttendanceSession;
  flow: CheckInFlow;
  submission: UseMutationResult<string, Error, CheckInEvidence>;
}

/** Runs `flow` for as long as it is mounted, and renders its current step. */
export function CaptureSteps({ session, flow, submission }: CaptureStepsProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const state = useStore(flow.store);

  useForegroundEffect(() => void flow.resumeAfterSettings());
  useEffect(() => {
    void flow.locateUser();
    return () => flow.abort();
  }, [flow]);

  switch (state.step) {
    case 'requestingAccess':
    case 'locating':
      return (
        <StepFrame session={session} stage="location">
          <LocatingMessage {...(state.step === 'locating' && state)} />
        </StepFrame>
      );
    case 'locationRestricted':
      return (
        <StepFrame session={session} stage="location" hasFailed>
          <LocationRestrictionMessage restriction={state.restriction} purpose={t('locationPurpose')} />
        </StepFrame>
      );
    case 'locationFailed':
      return (
        <StepFrame
          session={session}
          stage="location"
          hasFailed
          footer={<Button label={t('tryAgain')} onPress={() => void flow.locateUser()} />}
        >
          <LocationFailureMessage area={session.area} failure={state.failure} fix={state.fix} />
        </StepFrame>
      );
    case 'insideArea':
      return (
        <StepFrame session={session} stage="location">
          <InsideAreaMessage session={session} fix={state.fix} textKey="inside" />
        </StepFrame>
      );
    case 'cameraFailed':
      return (
        <CameraFailureStep
          session={session}
          fix={state.fix}
          failure={state.failure}
          onOpenCamera={() => void flow.takePhoto(state.fix)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          session={session}
          fix={state.fix}
          photo={state.photo}
          submission={submission}
          onRetake={() => void flow.takePhoto(state.fix)}
        />
      );
  }
}
