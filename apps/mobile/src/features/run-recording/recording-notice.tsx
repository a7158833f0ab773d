import type { ActiveRun } from '@campus/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { GPS_APPEARANCES } from './gps-badge';
import { RUN_STATUS_APPEARANCES } from './run-status-appearances';
import type { GpsStatus } from './use-gps-signal';

interface RecordingNoticeProps {
  run: ActiveRun | null;
  gpsStatus: GpsStatus;
  hasStartFailed: boolean;
}

/** Explains the most important problem, if there is one. */
export function RecordingNotice({ run, gpsStatus, hasStartFailed }: RecordingNoticeProps): ReactNode {
  const { t } = useTranslation('runRecording');
  const { formatLocalDateTime } = useFormatters();
  useAnnouncement(hasStartFailed ? t('notice.startFailed') : null);

  if (hasStartFailed) return <Notice icon={CircleAlert} tone="danger" message={t('notice.startFailed')} />;
  if (run?.status === 'interrupted') {
    const message = t('notice.interrupted', { time: formatLocalDateTime(run.recordedUntilMs) });
    return <Notice {...RUN_STATUS_APPEARANCES.interrupted} message={message} />;
  }
  if (gpsStatus === 'weak' || gpsStatus === 'lost') {
    return <Notice {...GPS_APPEARANCES[gpsStatus]} message={t(`notice.${gpsStatus}`)} />;
  }
  return null;
}
