import { getTimeOfDay, type AttendanceSession } from '@campus/domain';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '../../device/device-context';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useCheckIn } from '../attendance/check-in-queries';
import type { LocalCheckIn } from '../attendance/check-in-repository';
import { formatWindow } from '../attendance/session-labels';
import { useStatusExplanation } from '../attendance/use-status-explanation';
import { ResultGraphic } from './result-graphic';
import { StepFrame } from './step-frame';

const UNAVAILABLE_ICONS = { closed: TimerOff, upcoming: Clock, cancelled: Ban };

const NO_EXCUSE_ERROR_CODES: (string | null)[] = ['already_checked_in', 'session_cancelled'];

function DoneButton(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t('done')} onPress={navigateBack} />;
}

function StatusMessage({ checkIn }: { checkIn: LocalCheckIn }): ReactNode {
  const { t } = useTranslation(['checkIn', 'attendance']);
  const { formatDistance } = useFormatters();
  const explainStatus = useStatusExplanation();
  const graphic = <ResultGraphic checkIn={checkIn} />;
  if (checkIn.status !== 'accepted')
    return (
      <StateMessage
        graphic={graphic}
        title={t(`attendance:status.${checkIn.status}`)}
        message={explainStatus(checkIn)}
      />
    );
  const facts = {
    area: checkIn.areaName,
    time: getTimeOfDay(checkIn.takenAt),
    distance: formatDistance(checkIn.distanceM),
  };
  return (
    <StateMessage graphic={graphic} title={t('accepted.title')} message={t('accepted.message', facts)} />
  );
}

/** Shows a toast each time the upload's status changes. `checkIn` is null until the first attempt has ended. */
function useResultToast(checkIn: LocalCheckIn | null): void {
  const { t } = useTranslation('checkIn');
  const { haptics } = useDevice();
  const explainStatus = useStatusExplanation();
  const reportResult = useEffectEvent(() => {
    if (!checkIn) return;
    if (checkIn.status === 'pending_upload') return showToast('info', t('waiting.toast'));
    const result = checkIn.status === 'accepted' ? 'success' : 'error';
    haptics.playHaptic(result);
    showToast(
      result,
      result === 'success' ? t('accepted.toast', { area: checkIn.areaName }) : explainStatus(checkIn),
    );
  });
  useEffect(() => reportResult(), [checkIn?.status]);
}

export function UploadStep({
  session,
  checkInId,
}: {
  session: AttendanceSession;
  checkInId: string;
}): ReactNode {
  const { t } = useTranslation('checkIn');
  const { colors } = useTheme();
  const { data: checkIn } = useCheckIn(checkInId);
  const attemptedCheckIn = checkIn && checkIn.uploadAttemptCount !== 0 ? checkIn : null;
  useResultToast(attemptedCheckIn);
  return (
    <StepFrame
      session={session}
      stage="upload"
      hasFailed={checkIn?.status === 'refused' && !NO_EXCUSE_ERROR_CODES.includes(checkIn.errorCode)}
      footer={<DoneButton />}
    >
      {attemptedCheckIn ? (
        <StatusMessage checkIn={attemptedCheckIn} />
      ) : (
        <StateMessage
          graphic={
            <Column gap={20}>
              <IconEmblem icon={CloudUpload} />
              <ActivityIndicator color={colors.accent} />
            </Column>
          }
          title={t('uploading.title')}
          message={t('uploading.message')}
        />
      )}
    </StepFrame>
  );
}

export function AlreadyCheckedInStep({
  session,
  checkIn,
}: {
  session: AttendanceSession;
  checkIn: LocalCheckIn;
}): ReactNode {
  const { t } = useTranslation('checkIn');
  return (
    <StepFrame session={session} footer={<DoneButton />}>
      {checkIn.status === 'accepted' ? (
        <StateMessage
          graphic={<IconEmblem icon={CheckCheck} tone="success" />}
          title={t('alreadyCheckedIn.title')}
          message={t('alreadyCheckedIn.message', { time: getTimeOfDay(checkIn.takenAt) })}
        />
      ) : (
        <StatusMessage checkIn={checkIn} />
      )}
    </StepFrame>
  );
}

export function UnavailableStep({
  session,
  reason,
}: {
  session: AttendanceSession;
  reason: keyof typeof UNAVAILABLE_ICONS;
}): ReactNode {
  const { t } = useTranslation('checkIn');
  const { formatDate } = useFormatters();
  return (
    <StepFrame session={session} hasFailed={reason === 'closed'} footer={<DoneButton />}>
      <StateMessage
        graphic={<IconEmblem icon={UNAVAILABLE_ICONS[reason]} tone="neutral" />}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`, {
          window: formatWindow(session),
          date: formatDate(session.date, 'long'),
        })}
      />
    </StepFrame>
  );
}
