import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '../../ui/status-badge';
import type { CheckInStatus } from './check-in-repository';

type AttendanceStatus = CheckInStatus | 'none' | 'cancelled';

export const STATUS_APPEARANCES: Record<AttendanceStatus, StatusAppearance> = {
  none: { icon: CircleDashed, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
  pending_upload: { icon: CloudUpload, tone: 'warning' },
  accepted: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  refused: { icon: X, tone: 'danger' },
};

export function AttendanceStatusBadge({ status }: { status: AttendanceStatus }): ReactNode {
  const { t } = useTranslation('attendance');
  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />;
}
