import { getWindowPhase, type AttendanceSession, type WindowPhase } from '@campus/domain';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '../../ui/status-badge';
import { useCampusTime } from '../attendance/upcoming-session-queries';

const PHASE_APPEARANCES: Record<WindowPhase | 'cancelled', StatusAppearance> = {
  upcoming: { icon: Clock, tone: 'accent' },
  open: { icon: Radio, tone: 'success' },
  closed: { icon: Lock, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'danger' },
};

export function SessionPhaseBadge({ session }: { session: AttendanceSession }): ReactNode {
  const { t } = useTranslation('sessions');
  const { nowMs } = useCampusTime();
  const phase = session.isCancelled ? 'cancelled' : getWindowPhase(session, nowMs);
  return <StatusBadge {...PHASE_APPEARANCES[phase]} label={t(`phase.${phase}`)} />;
}
