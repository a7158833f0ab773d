import { getWindowPhase, type AttendanceSession } from '@campus/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';
import { AttendanceStatusBadge } from './attendance-status-badge';
import { useSessionCheckIn } from './check-in-queries';
import { getSessionSubtitle, getSessionTitle } from './session-labels';

interface SessionRowProps {
  session: AttendanceSession;
  nowMs: number;
}

function SessionBadge({ session, nowMs }: SessionRowProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  const { data: checkIn } = useSessionCheckIn(session.id);
  if (session.isCancelled) return <AttendanceStatusBadge status="cancelled" />;
  if (getWindowPhase(session, nowMs) !== 'upcoming')
    return <AttendanceStatusBadge status={checkIn?.status ?? 'none'} />;
  return (
    <StatusBadge
      icon={Clock}
      tone="accent"
      label={t('opensIn', { duration: formatDuration(Date.parse(session.startsAt) - nowMs) })}
    />
  );
}

export function SessionRow({ session, nowMs }: SessionRowProps): ReactNode {
  return (
    <ListRow title={getSessionTitle(session)} subtitle={getSessionSubtitle(session)}>
      <Row style={{ paddingTop: 8 }}>
        <SessionBadge session={session} nowMs={nowMs} />
      </Row>
    </ListRow>
  );
}
