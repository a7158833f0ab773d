import type { ActiveRun } from '@campus/domain';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { StatusAppearance } from '../../ui/status-badge';

export const RUN_STATUS_APPEARANCES: Record<ActiveRun['status'], StatusAppearance> = {
  recording: { icon: CircleDot, tone: 'accent' },
  paused: { icon: Pause, tone: 'warning' },
  interrupted: { icon: TriangleAlert, tone: 'warning' },
};
