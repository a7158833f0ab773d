import type { AttendanceOutcome, Meeting } from '@campus/domain';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { StatusAppearance } from '../../ui/status-badge';

export type MeetingState = AttendanceOutcome | 'planned';

export const MEETING_APPEARANCES: Record<MeetingState, StatusAppearance> = {
  present: { icon: Check, tone: 'success' },
  late: { icon: Clock, tone: 'warning' },
  excused: { icon: FileText, tone: 'accent' },
  absent: { icon: X, tone: 'danger' },
  planned: { icon: CircleDashed, tone: 'neutral' },
};

/** A future meeting with an approved excuse is already shown as excused. */
export function getMeetingState({ outcome, excuseKind }: Meeting): MeetingState {
  return outcome ?? (excuseKind ? 'excused' : 'planned');
}
