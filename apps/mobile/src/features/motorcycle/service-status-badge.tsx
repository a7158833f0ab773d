import { TOPIC_IDS, type ServiceStatus } from '@campus/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '../../ui/status-badge';
import { useServiceLog } from './service-log-queries';

export const STATUS_APPEARANCES: Record<ServiceStatus, StatusAppearance> = {
  ok: { icon: Check, tone: 'success' },
  due_soon: { icon: Clock, tone: 'warning' },
  overdue: { icon: TriangleAlert, tone: 'danger' },
};

export function ServiceStatusBadge({ status }: { status: ServiceStatus }): ReactNode {
  const { t } = useTranslation('motorcycle');
  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />;
}

/** Counts the overdue topics or, if there are none, those due soon. */
export function DueServicesBadge(): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { data: log } = useServiceLog();
  const statuses = TOPIC_IDS.map((topicId) => log?.getSchedule(topicId)?.status);
  const worstStatus = statuses.includes('overdue') ? 'overdue' : 'due_soon';
  const topicCount = statuses.filter((status) => status === worstStatus).length;
  if (topicCount === 0) return null;
  return (
    <StatusBadge
      {...STATUS_APPEARANCES[worstStatus]}
      label={t(`statusCount.${worstStatus}`, { topicCount })}
    />
  );
}
