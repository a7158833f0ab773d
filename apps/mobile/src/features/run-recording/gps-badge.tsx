import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '../../ui/status-badge';
import { useAnnouncement } from '../../ui/use-announcement';
import type { GpsStatus } from './use-gps-signal';

export const GPS_APPEARANCES: Record<GpsStatus, StatusAppearance> = {
  searching: { icon: Locate, tone: 'neutral' },
  weak: { icon: Locate, tone: 'warning' },
  ready: { icon: LocateFixed, tone: 'success' },
  tracking: { icon: LocateFixed, tone: 'success' },
  lost: { icon: LocateOff, tone: 'danger' },
};

export function GpsBadge({ status }: { status: GpsStatus }): ReactNode {
  const { t } = useTranslation('runRecording');
  const label = t(`gps.${status}`);
  useAnnouncement(label);
  return <StatusBadge {...GPS_APPEARANCES[status]} label={label} />;
}
