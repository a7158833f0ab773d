import { computeDistanceM, type AttendanceSession, type LocationFix } from '@campus/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { Photo } from '../../ui/photo';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { StatusBadge } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { useCampusTime } from '../attendance/upcoming-session-queries';
import type { CapturedPhoto } from './check-in-flow';
import { PositionGraphic } from './position-graphic';
import type { CheckInEvidence } from './save-check-in';
import { StepFrame } from './step-frame';

interface StepProps {
  session: AttendanceSession;
  fix: LocationFix;
}

export function InsideAreaMessage({
  session,
  fix,
  textKey,
}: StepProps & { textKey: 'inside' | 'cameraCancelled' }): ReactNode {
  const { t } = useTranslation('checkIn');
  const radius = useFormatters().formatDistance(session.area.radiusM);
  return (
    <StateMessage
      graphic={<PositionGraphic area={session.area} fix={fix} />}
      title={t(`${textKey}.title`, { radius })}
      message={t(`${textKey}.message`, { radius })}
    />
  );
}

interface CameraFailureStepProps extends StepProps {
  failure: 'cancelled' | 'denied' | 'unavailable';
  onOpenCamera: () => void;
}

export function CameraFailureStep({
  session,
  fix,
  failure,
  onOpenCamera,
}: CameraFailureStepProps): ReactNode {
  const { t } = useTranslation(['checkIn', 'common']);
  const { system } = useDevice();
  return (
    <StepFrame
      session={session}
      stage="photo"
      hasFailed={failure !== 'cancelled'}
      footer={failure !== 'denied' && <Button label={t('openCamera')} icon={Camera} onPress={onOpenCamera} />}
    >
      {failure === 'cancelled' && <InsideAreaMessage session={session} fix={fix} textKey="cameraCancelled" />}
      {failure === 'unavailable' && (
        <StateMessage
          graphic={<IconEmblem icon={CameraOff} tone="warning" />}
          title={t('cameraUnavailable.title')}
          message={t('cameraUnavailable.message')}
        />
      )}
      {failure === 'denied' && (
        <StateMessage
          graphic={<IconEmblem icon={CameraOff} />}
          title={t('cameraDenied.title')}
          message={t('cameraDenied.message')}
          action={{
            label: t('common:openSettings'),
            variant: 'primary',
            onPress: () => void system.openAppSettings(),
          }}
        />
      )}
    </StepFrame>
  );
}

interface PreviewStepProps extends StepProps {
  photo: CapturedPhoto;
  submission: UseMutationResult<string, Error, CheckInEvidence>;
  onRetake: () => void;
}

export function PreviewStep({ session, fix, photo, submission, onRetake }: PreviewStepProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { formatDistance } = useFormatters();
  const { toCampusInstant } = useCampusTime();
  const submitCheckIn = (): void =>
    submission.mutate({ session, fix, photo, estimatedTakenAt: toCampusInstant(photo.takenAtMs) });
  return (
    <StepFrame
      session={session}
      stage="photo"
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Row gap={8} isWrapping>
            <Button
              label={t('preview.retake')}
              variant="secondary"
              isDisabled={submission.isPending}
              onPress={onRetake}
              style={{ flexGrow: 1 }}
            />
            <Button
              label={t('preview.submit')}
              isBusy={submission.isPending}
              onPress={submitCheckIn}
              style={{ flexGrow: 3 }}
            />
          </Row>
        </>
      }
    >
      <Photo
        uri={photo.uri}
        label={t('preview.photo')}
        style={{ flexGrow: 1, minHeight: 240, borderRadius: RADII.sheet }}
      />
      <Column gap={8} align="center">
        <StatusBadge
          icon={MapPinCheck}
          tone="success"
          label={t('preview.distance', { distance: formatDistance(computeDistanceM(session.area, fix)) })}
        />
        <Text variant="secondary" align="center">
          {t('preview.hint')}
        </Text>
      </Column>
    </StepFrame>
  );
}
