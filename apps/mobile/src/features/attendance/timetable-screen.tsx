import type { AttendanceSession } from '@campus/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { OfflineBanner } from '../../ui/offline-banner';
import { Screen } from '../../ui/screen';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { AttendanceStatusBadge } from './attendance-status-badge';
import { getSessionTitle } from './session-labels';
import { useCampusTime, useUpcomingSessions } from './upcoming-session-queries';

function TimetableRow({ session }: { session: AttendanceSession }): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <ListRow
      leading={
        <Card
          color="accentTint"
          gap={0}
          align="center"
          style={{ minWidth: 64, padding: 8, borderRadius: RADII.input }}
        >
          <Text variant="secondaryStrong" color="accent">
            {session.startTime}
          </Text>
          <Text variant="caption">{session.endTime}</Text>
        </Card>
      }
      title={getSessionTitle(session)}
      subtitle={session.courseId ? session.area.name : t('timetable.openToAll')}
      badge={session.isCancelled && <AttendanceStatusBadge status="cancelled" />}
    />
  );
}

export function TimetableScreen(): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatRelativeDate } = useFormatters();
  const { today } = useCampusTime();
  const sessions = useUpcomingSessions();
  return (
    <Screen title={t('shortcuts.timetable')} isScrollable={false} banner={<OfflineBanner query={sessions} />}>
      <GroupedList
        query={{ ...sessions, data: sessions.data?.items.filter((session) => session.date >= today) }}
        getKey={(session) => session.id}
        getGroupTitle={(session) => formatRelativeDate(session.date, today)}
        renderItem={(session) => <TimetableRow session={session} />}
        emptyState={
          <StateMessage
            graphic={<IconEmblem icon={CalendarDays} />}
            title={t('timetable.emptyTitle')}
            message={t('timetable.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
