import { getMovingSeconds, SECOND_MS, type ActiveRun } from '@campus/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { useNowMs } from '../../device/use-now';
import { LocationRestrictionMessage } from '../../ui/location-restriction-message';
import { Notice } from '../../ui/notice';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { StatusBadge } from '../../ui/status-badge';
import { RunStatistics } from '../runs/run-statistics';
import { useRunFormatters } from '../runs/use-run-formatters';
import { useActiveRun, useLiveRoute, useRunRecorder } from './active-run-queries';
import { GpsBadge } from './gps-badge';
import { RecordingControls } from './recording-controls';
import { RecordingFrame } from './recording-frame';
import { RecordingNotice } from './recording-notice';
import { RUN_STATUS_APPEARANCES } from './run-status-appearances';
import { useGpsSignal } from './use-gps-signal';
import { useLocationAccess } from './use-location-access';

function RunRecording({ run }: { run: ActiveRun | null }): ReactNode {
  const { t } = useTranslation('runRecording');
  const { formatTotals } = useRunFormatters();
  const { haptics } = useDevice();
  const recorder = useRunRecorder();
  const nowMs = useNowMs(SECOND_MS);
  const segments = useLiveRoute(run?.id);
  const { access, requestAccess } = useLocationAccess();
  const signal = useGpsSignal(run, access === 'granted', nowMs);
  const start = useMutation({
    async mutationFn() {
      if (!(await requestAccess())) return;
      await recorder.startRecording({ title: t('notification.title'), body: t('notification.body') });
      haptics.playHaptic('strong');
    },
  });

  const totals = { distanceM: run?.distanceM ?? 0, movingSeconds: run ? getMovingSeconds(run, nowMs) : 0 };
  const controls = <RecordingControls run={run} isStarting={start.isPending} onStart={start.mutate} />;

  if (access && access !== 'granted') {
    return (
      <Screen title={t('title')} footer={run && controls}>
        {run && (
          <Notice
            {...RUN_STATUS_APPEARANCES[run.status]}
            title={t(`status.${run.status}`)}
            message={formatTotals(totals)}
          />
        )}
        <LocationRestrictionMessage restriction={access} purpose={t('locationPurpose')} />
      </Screen>
    );
  }

  const isFollowing = run?.status === 'recording' || segments.length === 0;
  return (
    <RecordingFrame
      segments={segments}
      position={isFollowing ? signal.position : undefined}
      badge={<GpsBadge status={signal.status} />}
      footer={controls}
    >
      <RecordingNotice run={run} gpsStatus={signal.status} hasStartFailed={start.isError} />
      <RunStatistics
        totals={totals}
        distanceVariant="numberHero"
        badge={
          run && <StatusBadge {...RUN_STATUS_APPEARANCES[run.status]} label={t(`status.${run.status}`)} />
        }
      />
    </RecordingFrame>
  );
}

export function RecordingScreen(): ReactNode {
  return <QueryScreen query={useActiveRun()}>{(run) => <RunRecording run={run} />}</QueryScreen>;
}
